import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { scratchFolder } from '../support/folders.js';
import { startMailServer } from '../support/mailServer.js';
import { business, customer, invoice, job } from '../support/records.js';
import { startServer } from '../support/server.js';

const PDF = Buffer.from('%PDF-1.4 made up');

let mail, server;
beforeAll(async () => {
  mail = await startMailServer();
  server = await startServer({ SMTP_URL: mail.url, MAIL_FROM: 'estimates@example.com' });
});
afterAll(() => Promise.all([server.stop(), mail.stop()]));

async function senderOn(anyServer, name = 'Gulf Coast Blasting', fields = {}) {
  const owner = await anyServer.signIn();
  const quoted = job(customer(), fields);
  await owner.push([business({ name }), quoted, invoice(quoted)]);
  const to = `${randomUUID()}@example.com`;
  const send = (more) =>
    owner.send('POST', `/jobs/${quoted.id}/send-pdf`, {
      sendId: 'one',
      kind: 'estimate',
      to,
      pdf: PDF.toString('base64'),
      ...more,
    });
  return { owner, to, send };
}

test('the business sends it, and replies go to the owner', async () => {
  const { owner, to, send } = await senderOn(server, 'Peña & Sons <Yard>', { revision: 2 });
  expect(await send()).toEqual({ status: 200, body: { delivered: true } });
  await send({ sendId: 'two', kind: 'invoice' });
  const [estimate, bill] = mail.to(to);
  expect(estimate.from.value).toEqual([
    { name: 'Peña & Sons <Yard>', address: 'estimates@example.com' },
  ]);
  expect(estimate.replyTo.text).toBe(owner.email);
  expect([estimate.subject, bill.subject]).toEqual([
    'Estimate 1, revision 2 from Peña & Sons <Yard>',
    'Invoice 1 from Peña & Sons <Yard>',
  ]);
  expect(estimate.attachments).toMatchObject([
    { filename: 'Estimate-1-revision-2.pdf', contentType: 'application/pdf', content: PDF },
  ]);
});

test('a line break in a name cannot add a header', async () => {
  const { to, send } = await senderOn(server, 'Acme\r\nBcc: other@example.com');
  await send();
  expect(mail.to(to)[0].recipients).toEqual([to]);
  expect(mail.to(to)[0].headers.has('bcc')).toBe(false);
});

test('a sendId mails once, even when its retry overtakes it', async () => {
  const { to, send } = await senderOn(server);
  mail.delayMs = 200;
  const answers = [...(await Promise.all([send(), send()])), await send()];
  mail.delayMs = 0;
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(mail.to(to)).toHaveLength(1);
});

test('a sendId is spent only when the mail server accepts the message', async () => {
  const { to, send } = await senderOn(server);
  mail.down = true;
  expect((await send()).status).toBe(503);
  mail.down = false;
  expect(await send({ to: 'nobody@example.com' })).toEqual({
    status: 422,
    body: { error: expect.stringContaining('No such user'), fault: 'address' },
  });
  await send();
  expect(mail.to(to)).toHaveLength(1);
});

test.each([
  ['two recipients', { to: 'a@example.com,b@example.com' }, 422],
  ['what is not a PDF', { pdf: 'aGVsbG8=' }, 422],
  ['an unknown kind', { kind: 'memo' }, 400],
  [
    'a PDF over 10 MB',
    { pdf: Buffer.concat([PDF, Buffer.alloc(10 * 1024 * 1024)]).toString('base64') },
    413,
  ],
])('refuses %s', async (_name, fields, status) => {
  expect((await (await senderOn(server)).send(fields)).status).toBe(status);
});

test('with no mail server it is saved, not delivered, a hundred times a day', async () => {
  const DATA_DIR = scratchFolder();
  const local = await startServer({ DATA_DIR });
  const { send } = await senderOn(local);
  const answers = await Promise.all(
    Array.from({ length: 101 }, (_, n) => send({ sendId: `send-${n}` })),
  );
  await local.stop();
  expect(answers.filter(({ body }) => body.delivered === false)).toHaveLength(100);
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(1);
  // The sign-in code is the other one.
  expect(readdirSync(`${DATA_DIR}/mail`).filter((name) => name.endsWith('.eml'))).toHaveLength(101);
});
