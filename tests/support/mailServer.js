// A real SMTP server on loopback. It refuses any address that starts with "nobody".
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { pause } from './waiting.js';

const refusal = (reply) =>
  reply && Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });

/**
 * With a `password` it wants a login, and with `startTls` it offers that under a self-signed
 * certificate. Set `down`, `delayMs`, or `reply` to what it should say to every recipient.
 */
export async function startMailServer({ password, startTls } = {}) {
  const mail = { messages: [], logins: [] };
  const holds = new Map();
  const smtp = new SMTPServer({
    authOptional: !password,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: startTls ? [] : ['STARTTLS'],
    closeTimeout: 100,
    onConnect: (_session, done) => done(refusal(mail.down && '421 Try later')),
    onAuth(login, { secure }, done) {
      mail.logins.push({ password: login.password, secure });
      done(refusal(login.password !== password && '535 Bad login'), { user: login.username });
    },
    onRcptTo: ({ address }, _session, done) =>
      done(refusal(address.startsWith('nobody') ? '550 No such user' : mail.reply)),
    async onData(stream, { envelope }, done) {
      const message = await simpleParser(stream);
      const recipients = envelope.rcptTo.map(({ address }) => address);
      await pause(mail.delayMs);
      mail.messages.push({ ...message, recipients });
      await holds.get(recipients[0])?.released;
      done();
    },
  });
  smtp.on('error', () => {});
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));

  /** Takes mail for this address, but does not say so until `reset`. */
  function hold(address) {
    const held = {};
    held.released = new Promise((resolve) => (held.release = resolve));
    holds.set(address, held);
  }

  function reset() {
    for (const { release } of holds.values()) release();
    holds.clear();
    return Object.assign(mail, { down: false, delayMs: 0, reply: null });
  }

  return Object.assign(reset(), {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    to: (address) => mail.messages.filter(({ recipients }) => recipients.includes(address)),
    hold,
    reset,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
