// A proxy on loopback that stands for the signal between a phone and one test server.
import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { pause } from './waiting.js';

const PACKET_BYTES = 1400;
const API_ROUTES = /^\/(sync|account|auth\/|photos\/|jobs\/)/;

/** One direction of the link, which all calls share. It hands on `bytes` a packet at a time. */
function createPipe(relay) {
  let freeAt = 0;
  return async function carry(bytes, isDropped, deliver) {
    for (let at = 0; at < bytes.length && !isDropped(); at += PACKET_BYTES) {
      const packet = bytes.subarray(at, at + PACKET_BYTES);
      freeAt = Math.max(freeAt, performance.now()) + (packet.length * 8) / relay.kbitPerSecond;
      if (relay.kbitPerSecond < Infinity) await pause(freeAt - performance.now());
      deliver?.(packet);
    }
  };
}

/**
 * Set `kbitPerSecond` and `latencyMs` to weaken it. An upload is taken at once and carried slowly, as
 * by a socket's buffer. `calls` lists `{ route, body, status, answerBytes, isDropped }` for each API call.
 */
export async function startRelay(serverUrl) {
  const relay = { kbitPerSecond: Infinity, latencyMs: 0, calls: [] };
  const [up, down] = [createPipe(relay), createPipe(relay)];
  const rules = new Set();

  async function ask({ method, headers }, path, body) {
    const { hostname, port } = new URL(serverUrl);
    const sent = forward({ hostname, port, path, method, headers, agent: false }).end(body);
    const [answer] = await once(sent, 'response');
    return { status: answer.statusCode, headers: answer.headers, bytes: await buffer(answer) };
  }

  async function pass(request, response) {
    const { pathname, search } = new URL(request.url, serverUrl);
    const body = await buffer(request);
    const fromServer = () => ask(request, pathname + search, body);
    if (!API_ROUTES.test(pathname)) {
      const { status, headers, bytes } = await fromServer();
      return response.writeHead(status, headers).end(bytes);
    }
    const call = { route: `${request.method} ${pathname}`, body, isDropped: false };
    relay.calls.push(call);
    response.on('close', () => (call.isDropped = !response.writableEnded));
    const rule = [...rules].find(({ pattern }) => pattern.test(call.route));
    await up(body, () => call.isDropped);
    if (call.isDropped) return null;
    const { status, headers, bytes } = await (rule ? rule.answer(fromServer, call) : fromServer());
    Object.assign(call, { status, answerBytes: bytes.length });
    await pause(relay.latencyMs);
    response.writeHead(status, headers);
    await down(
      bytes,
      () => call.isDropped,
      (packet) => response.write(packet),
    );
    return response.end();
  }

  function intercept(pattern, answer) {
    const rule = { pattern, answer };
    rules.add(rule);
    return () => rules.delete(rule);
  }

  const proxy = createServer((request, response) =>
    pass(request, response).catch(() => response.destroy()),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(relay, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    callsTo: (pattern) => relay.calls.filter(({ route }) => pattern.test(route)),

    /** Answers these routes in the server's place, until the returned function is called. */
    refuse: (pattern, status, error) =>
      intercept(pattern, () => ({
        status,
        headers: { 'content-type': 'application/json' },
        bytes: Buffer.from(JSON.stringify({ error })),
      })),

    /**
     * Holds the next such call, on its way 'up' to the server or on its way 'down' again, until
     * `release()` or `cut()`. `reached` resolves to the call once it is held.
     */
    hold(pattern, way = 'up') {
      const held = {};
      const freed = new Promise((release, cut) => Object.assign(held, { release, cut }));
      held.reached = new Promise((resolve) => {
        const stop = intercept(pattern, async (fromServer, call) => {
          stop();
          const answer = way === 'down' && (await fromServer());
          resolve(call);
          await freed;
          return answer || fromServer();
        });
      });
      return held;
    },

    stop() {
      proxy.closeAllConnections();
      proxy.close();
    },
  });
}
