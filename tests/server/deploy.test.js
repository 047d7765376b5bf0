// The files in deploy/ must agree with the server, and with each other.
import { readdirSync, readFileSync } from 'node:fs';
import { scratchFolder } from '../support/folders.js';
import { spawnServer, startServer } from '../support/server.js';

function readUnit(name) {
  const text = readFileSync(`deploy/${name}.service`, 'utf8');
  const words = (key) => new RegExp(`^${key}=(.*)$`, 'm').exec(text)[1].split(' ');
  const [script, ...args] = words('ExecStart').slice(2);
  return {
    script,
    args,
    env: Object.fromEntries(words('Environment').map((pair) => pair.split('='))),
  };
}

test("the service starts with the manual's three settings, and the backup service backs it up", async () => {
  const [service, backup] = [readUnit('blasting'), readUnit('blasting-backup')];
  expect(backup.env.DATA_DIR).toBe(service.env.DATA_DIR);
  expect(readFileSync('deploy/Caddyfile', 'utf8')).toContain(
    `reverse_proxy ${service.env.HOST}:${service.env.PORT}`,
  );

  const [DATA_DIR, shelf] = [scratchFolder(), scratchFolder()];
  const own = {
    SIGNUP: 'pat@example.com',
    MAIL_FROM: 'pat@example.com',
    SMTP_URL: 'smtp://127.0.0.1:9',
  };
  const env = { ...service.env, ...own, PORT: '0', WEB_DIR: '', DATA_DIR };
  const server = await startServer(env, service.args, service.script);
  const code = await spawnServer({ DATA_DIR }, [backup.args[0], shelf], backup.script).exited;
  await server.stop();
  expect([code, readdirSync(shelf)]).toEqual([0, [expect.stringMatching(/\.db$/)]]);
});
