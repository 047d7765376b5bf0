import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { startClockedServer } from '../support/clockedServer.js';
import { scratchFolder } from '../support/folders.js';
import { startMailServer } from '../support/mailServer.js';
import { business, customer, editOf, invoice, job, payment } from '../support/records.js';
import { call, startServer } from '../support/server.js';
import { until } from '../support/waiting.js';

const PDF = Buffer.from('%PDF-1.4 made up');

let mail, server;
beforeAll(async () => {
  mail = await startMailServer();
  server = await startServer({ SMTP_URL: mail.url, MAIL_FROM: 'estimates@example.com' });
});
afterEach(() => mail.reset());
afterAll(() => Promise.all([server.stop(), mail.stop()]));

async function senderOn(anyServer, name = 'Gulf Coast Blasting', fields = {}) {
  const owner = await anyServer.signIn();
  const harbor = customer();
  const quoted = job(harbor, { estimateStatus: 'accepted', jobStatus: 'completed', ...fields });
  await owner.push([business({ name }), harbor, quoted, invoice(quoted)]);
  const to = `${randomUUID()}@example.com`;
  const send = (more) =>
    owner.send('POST', `/jobs/${quoted.id}/send-pdf`, {
      sendId: 'one',
      kind: 'estimate',
      to,
      pdf: PDF.toString('base64'),
      ...more,
    });
  const stop = () =>
    owner.send('POST', `/jobs/${quoted.id}/send-pdf`, { sendId: 'one', stop: true });
  return { owner, quoted, to, send, stop };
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

test('the email names the customer and the amount', async () => {
  const { owner, quoted, to, send } = await senderOn(server);
  await send();
  await send({ sendId: 'two', kind: 'invoice' });
  await owner.push([payment(quoted, 200)]);
  await send({ sendId: 'three', kind: 'invoice' });
  expect(mail.to(to).map(({ text }) => text.split('\n\n', 2).join(' '))).toEqual([
    'Hello Harbor Boatyard, Estimate 1 is attached, for $681.98.',
    'Hello Harbor Boatyard, Invoice 1 is attached, for $681.98. It is overdue: it was due by Jan 15, 2020.',
    'Hello Harbor Boatyard, Invoice 1 is attached, for $681.98. The balance of $481.98 is overdue: it was due by Jan 15, 2020.',
  ]);
});

test('a PDF from a phone that is behind is not mailed, and may be sent again once it is true', async () => {
  const { owner, quoted, to, send } = await senderOn(server);
  const bill = (balance) =>
    send({ kind: 'invoice', figures: { total: 681.98, balance, dueDate: '2020-01-15' } });
  await owner.push([payment(quoted, 200)]);
  expect((await bill(681.98)).status).toBe(409);
  expect(mail.to(to)).toEqual([]);
  expect((await bill(481.98)).status).toBe(200);

  const offer = job(customer(), { estimateStatus: 'sent' });
  await owner.push([offer]);
  await owner.push([editOf(offer, { estimateStatus: 'declined' })]);
  const { status } = await owner.send('POST', `/jobs/${offer.id}/send-pdf`, {
    sendId: 'two',
    kind: 'estimate',
    to,
    pdf: PDF.toString('base64'),
    figures: { total: 681.98, revision: 1 },
  });
  expect(status).toBe(409);
});

test('a stop that arrives first holds the email back, and one that is too late says so', async () => {
  const early = await senderOn(server);
  const stopped = { status: 200, body: { delivered: false, stopped: true } };
  expect([await early.stop(), await early.send()]).toEqual([stopped, stopped]);
  expect(mail.to(early.to)).toEqual([]);

  const late = await senderOn(server);
  mail.hold(late.to);
  const sending = late.send();
  await until(() => mail.to(late.to).length);
  const stopping = late.stop();
  mail.reset();
  expect([(await stopping).body, (await sending).body]).toEqual([
    { delivered: true },
    { delivered: true },
  ]);
});

test('one email that keeps failing comes to an end, whoever is retrying it', async () => {
  const { send } = await senderOn(server);
  mail.reply = '450 4.2.0 Greylisted';
  const answers = [];
  while (answers.length < 10) answers.push(await send());
  expect(answers.map(({ status }) => status)).toEqual([...Array(9).fill(503), 422]);
  expect(answers[9].body.error).toContain('450 4.2.0 Greylisted');
});

describe('one Send gives one copy', () => {
  const UNKNOWN = {
    status: 422,
    body: { error: expect.stringContaining('may have gone'), fault: 'unknown' },
  };

  test('when the mail server answers too late, and the owner may then send it again', async () => {
    const hasty = await startServer({ SMTP_URL: `${mail.url}?socketTimeout=1500` });
    const { to, send, stop } = await senderOn(hasty);
    mail.hold(to);
    const answers = [await send(), await send(), await stop()];
    const copies = mail.to(to).length;
    mail.reset();
    const again = await send({ sendId: 'two' });
    await hasty.stop();
    expect(answers).toEqual([UNKNOWN, UNKNOWN, UNKNOWN]);
    expect([copies, again.body]).toEqual([1, { delivered: true }]);
  });

  test('when the server is killed before it hears the answer', async () => {
    const doomed = await startServer({ SMTP_URL: mail.url, DATA_DIR: scratchFolder() });
    const { to, send } = await senderOn(doomed);
    mail.hold(to);
    const lost = send().catch(() => {});
    await until(() => mail.to(to).length);
    await Promise.all([doomed.stop('SIGKILL'), lost]);
    mail.reset();
    const revived = await doomed.startAgain();
    const answer = await send();
    await revived.stop();
    expect([answer, mail.to(to).length]).toEqual([UNKNOWN, 1]);
  });

  test('when the disk is full before the try, or fills during it', async () => {
    const DATA_DIR = scratchFolder();
    const full = await startServer({ SMTP_URL: mail.url, DATA_DIR });
    const { to, send } = await senderOn(full);
    const db = new Database(`${DATA_DIR}/server.db`);
    const failEach = (write) =>
      db.exec(`DROP TRIGGER IF EXISTS noRoom; CREATE TRIGGER noRoom BEFORE ${write} ON send
        BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
    failEach('INSERT');
    const before = [(await send()).status, mail.to(to).length];
    failEach('UPDATE');
    const during = [(await send()).body, await send(), mail.to(to).length];
    db.close();
    await full.stop();
    expect(before).toEqual([500, 0]);
    expect(during).toEqual([{ delivered: true }, UNKNOWN, 1]);
  });
});

test('each try counts for a day, bounced or not, even if the account is deleted and made again', async () => {
  const DATA_DIR = scratchFolder();
  const clocked = await startClockedServer({ SMTP_URL: mail.url, DATA_DIR });
  const quoted = job(customer());
  let token;
  async function signUp() {
    ({ token } = await clocked.signIn('leaver@example.com'));
    await clocked.post('/sync', { cursor: 0, changes: [quoted] }, { token });
  }
  async function statusOf(to) {
    const body = { sendId: randomUUID(), kind: 'estimate', to, pdf: PDF.toString('base64') };
    return (await clocked.post(`/jobs/${quoted.id}/send-pdf`, body, { token })).status;
  }
  try {
    await signUp();
    const bounces = await Promise.all(
      Array.from({ length: 100 }, () => statusOf('nobody@example.com')),
    );
    expect(new Set(bounces)).toEqual(new Set([422]));
    await call(clocked.url, 'DELETE', '/account', { token });
    expect(readFileSync(`${DATA_DIR}/server.db`, 'latin1')).not.toMatch(/leaver@|nobody@/);
    clocked.clock.now += 23 * 3_600_000;
    await signUp();
    expect(await statusOf('yard@example.com')).toBe(429);
    clocked.clock.now += 3_600_001;
    await signUp();
    expect(await statusOf('yard@example.com')).toBe(200);
  } finally {
    await clocked.stop();
  }

  const db = new Database(`${DATA_DIR}/server.db`);
  db.exec('UPDATE sendTry SET triedAt = triedAt - 86400000');
  await (await startClockedServer({ DATA_DIR })).stop();
  expect(db.prepare('SELECT count(*) FROM sendTry').pluck().get()).toBe(1);
  db.close();
});
