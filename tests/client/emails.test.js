// The email queue on real SQLite, through the real server, to a real mail server.
import { randomUUID } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import { AxiosError } from 'axios';
import { http, setTokenKeeper } from '../../api/http';
import { addWork } from '../../db/billChanges';
import { readConflictLog } from '../../db/conflicts';
import { openDatabase } from '../../db/database';
import {
  readDocument,
  readEmailTrouble,
  readPreview,
  recordCopySent,
  sendDocument,
  unsendEstimate,
} from '../../db/documents';
import { correctInvoice, createInvoice, setDueDate } from '../../db/invoices';
import { markPaid, markUnpaid } from '../../db/payments';
import { callOffJob, stepJob } from '../../db/jobs';
import { cancelSend, dismissSend, queuedSends, sendsOfJob } from '../../db/sends';
import { isNotSent, isUndelivered } from '../../rules/document/delivery';
import { noteOn } from '../../rules/document/sendNotes';
import { pick } from '../../rules/objects';
import { PRICE_FIELDS } from '../../rules/pricing/storedPrice';
import { addDays, dayOf, formatDay } from '../../rules/text/days';
import { deliverSends } from '../../services/background/deliverSends';
import { barePhone } from '../support/barePhone';
import { startMailServer } from '../support/mailServer';
import {
  acceptedJob,
  customer,
  extra,
  job,
  payment,
  pricedBusiness,
  repriced,
} from '../support/records';
import { startServer } from '../support/server';
import { newDevice } from '../support/standIns/device';
import { until } from '../support/waiting';

const harbor = customer();
const draft = job(harbor);
const done = acceptedJob(harbor, 'completed');

const files = { pngDataUri: async () => 'data:image/png;base64,' };

let mail, server, device, account, truck, office, to, interceptor;
beforeAll(async () => {
  mail = await startMailServer();
  server = await startServer({ SMTP_URL: mail.url });
  http.defaults.baseURL = server.url;
  setTokenKeeper({ token: () => account.token });
});
afterAll(() => Promise.all([server.stop(), mail.stop()]));
beforeEach(async () => {
  device = newDevice(server.url);
  to = `${randomUUID()}@example.com`;
  account = await server.signIn();
  await account.push([...pricedBusiness(), harbor, draft, done]);
  truck = await barePhone(await server.signIn(account.email));
  office = await barePhone(await server.signIn(account.email));
  await settle();
});
afterEach(() => {
  mail.reset();
  http.interceptors.request.eject(interceptor);
});

async function settle() {
  for (const phone of [office, truck, office]) await phone.sync();
}

const lane = () => deliverSends({ db: truck.db, files }, new AbortController().signal);
const deliver = () => Promise.all([lane(), lane()]);
const goOnline = () => settle().then(deliver);
const queue = (address = to, choices) =>
  truck.db.write(sendDocument, draft.id, 'estimate', address, choices);
const sends = (forJob = draft) => truck.db.read(sendsOfJob, forJob.id);
const states = async (forJob) => (await sends(forJob)).map(({ state }) => state);
const cancel = async () => truck.db.write(cancelSend, (await sends()).at(-1).sendId);
const pdfs = (address = to) =>
  mail.to(address).map(({ attachments }) => attachments[0].content.toString());
const told = (send) => toldWith({})(send);
const toldWith = (now) => (send) => noteOn(send, now).lines.filter(Boolean).join(' | ');
const onToday = async () => (await truck.db.read(readEmailTrouble)).map(told);
const skipWaits = () => truck.db.write((sql) => sql.run('UPDATE send SET retryAt = 0'));

/** Holds up each call that `matches`, as a dead signal does, until it is cut off or let go. */
function stall(matches) {
  const stalled = {};
  interceptor = http.interceptors.request.use(async (config) => {
    if (!matches(config)) return config;
    await new Promise((resolve) => {
      stalled.letGo = resolve;
      config.signal.addEventListener('abort', resolve);
    });
    return config;
  });
  return stalled;
}

async function queueInvoice() {
  await truck.db.write(createInvoice, done.id);
  await settle();
  await truck.db.write(sendDocument, done.id, 'invoice', to);
}

test('a bounced email is on Today until it is sent again or dismissed', async () => {
  await queue('nobody@example.com');
  await goOnline();
  expect(await onToday()).toEqual([
    'Not sent to nobody@example.com | The mail server refused this address: 550 No such user',
  ]);
  await queue('nobody.else@example.com');
  expect(await onToday()).toEqual([]);
  await goOnline();
  expect(await onToday()).toHaveLength(1);
  await truck.db.write(dismissSend, (await sends())[0].sendId);
  expect([await onToday(), await states()]).toEqual([[], ['refused']]);
});

test('a queued invoice says what is true when it goes: paid, unpaid, a new due date', async () => {
  const today = dayOf(Date.now());
  await queueInvoice();
  await truck.db.write(markPaid, done.id, { method: 'cash', paidDate: today });
  await goOnline();
  await truck.db.write(sendDocument, done.id, 'invoice', to);
  await truck.db.write(markUnpaid, done.id);
  await truck.db.write(setDueDate, done.id, addDays(today, 40));
  await goOnline();
  const [paid, unpaid] = pdfs();
  expect(paid).toContain('Paid in full');
  expect(unpaid).not.toContain('Paid in full');
  expect(unpaid).toContain(formatDay(addDays(today, 40)));
});

test('a payment that this phone has not heard of is on the invoice that goes', async () => {
  await queueInvoice();
  await account.push([payment(done, 200)]);
  await deliver();
  await skipWaits();
  await goOnline();
  expect(pdfs()).toEqual([expect.stringContaining('$481.98')]);
});

test('a note typed on another phone while the email waits leaves one email', async () => {
  await queue();
  await office.edit('job', draft.id, { notes: 'Gate code 4411' });
  await goOnline();
  await goOnline();
  expect(pdfs()).toHaveLength(1);
});

describe('an email goes at the total that its sender last saw, or is held', () => {
  const setPrice = (phone, price) =>
    phone.edit('job', draft.id, pick(repriced(draft, { setPrice: price }).payload, PRICE_FIELDS));
  const addPrimer = (phone) => phone.db.write(addWork, done.id, extra('Primer', 1, 400));
  const loggedTotals = async (phone) =>
    (await phone.db.read(readConflictLog, 20))
      .flatMap(({ differences }) => differences)
      .filter(({ label }) => label === 'Total')
      .map(({ kept, lost }) => [kept, lost]);

  test('A reprices a Draft and marks it sent; B emails its own copy: held, and both prices are logged', async () => {
    await setPrice(office, 2004);
    await office.db.write(stepJob, draft.id, 'send');
    await queue();
    await goOnline();
    expect([await states(), pdfs()]).toEqual([['held'], []]);
    expect(await onToday()).toEqual([
      expect.stringContaining('held | The total went from $681.98 to $2,169.33 on another phone.'),
    ]);
    expect(await loggedTotals(truck)).toEqual([['$2,169.33', '$681.98']]);

    await queue();
    await goOnline();
    expect([await states(), await onToday()]).toEqual([['emailed'], []]);
    expect(pdfs()).toEqual([expect.stringContaining('$2,169.33')]);
  });

  test('A emails a Draft; B reprices it, then marks it sent and accepted: Emailed names its amount', async () => {
    await queue();
    await truck.sync();
    await deliver();
    await setPrice(office, 2004);
    for (const step of ['send', 'accept']) await office.db.write(stepJob, draft.id, step);
    await goOnline();
    expect(await truck.find('job', draft.id)).toMatchObject({ total: 2169.33 });
    expect(await loggedTotals(truck)).toEqual([['$2,169.33', '$681.98']]);
    expect((await sends()).map(told)).toEqual([expect.stringMatching(/^Emailed at \$681\.98/)]);
    expect(pdfs()).toEqual([expect.stringContaining('$681.98')]);
  });

  describe.each([
    ['estimate', () => truck.db.write(sendDocument, done.id, 'estimate', to)],
    ['invoice', queueInvoice],
  ])('while an %s waits', (_kind, queueIt) => {
    test('work that its sender adds is on it', async () => {
      await queueIt();
      await addPrimer(truck);
      await goOnline();
      expect(pdfs()).toEqual([expect.stringContaining('$1,114.98')]);
      expect(told((await sends(done))[0])).toMatch(/^Emailed at \$1,114\.98/);
    });

    test('work that another phone adds holds it', async () => {
      await queueIt();
      await addPrimer(office);
      await goOnline();
      expect([await states(done), pdfs()]).toEqual([['held'], []]);
    });

    test('work that reaches the server just before it does holds it too', async () => {
      await queueIt();
      await addPrimer(office);
      await office.sync();
      await deliver();
      await skipWaits();
      await goOnline();
      expect([await states(done), pdfs()]).toEqual([['held'], []]);
    });

    test('work added after its reply was lost does not change the amount that it went at', async () => {
      await queueIt();
      const losing = http.interceptors.response.use(() => Promise.reject(new AxiosError('Lost')));
      await expect(deliver()).rejects.toThrow('Lost');
      http.interceptors.response.eject(losing);
      await addPrimer(truck);
      await goOnline();
      expect(await onToday()).toEqual([expect.stringContaining('It went at $681.98')]);
      expect(pdfs()).toHaveLength(1);
    });
  });
});

test('a queued email does not go to the previous customer', async () => {
  const ridge = customer('Ridge Farms');
  await account.push([ridge]);
  await queue();
  await settle();
  await office.db.write(stepJob, draft.id, 'backToDraft');
  await office.edit('job', draft.id, { customerId: ridge.id });
  for (const step of ['send', 'accept']) await office.db.write(stepJob, draft.id, step);
  await goOnline();
  expect(pdfs()).toEqual([]);
  expect(await onToday()).toEqual([expect.stringContaining('given to another customer')]);
});

test.each([
  ['backToDraft', 'The estimate went back to Draft'],
  ['decline', 'The estimate was marked declined'],
  ['remove', 'The job was deleted'],
])('an email that lapses by %s on another phone is told of on Today', async (step, reason) => {
  await queue();
  await settle();
  await office.db.write(stepJob, draft.id, step);
  await goOnline();
  expect(await onToday()).toEqual([`Email to ${to} cancelled | ${reason} on another phone.`]);
  expect(pdfs()).toEqual([]);
});

test('an invoice that another phone withdrew is not mailed, and Today says so', async () => {
  await queueInvoice();
  await office.edit('invoice', done.id, { deleted: true });
  await goOnline();
  expect(await onToday()).toEqual([expect.stringContaining('withdrawn on another phone')]);
  expect(pdfs()).toEqual([]);
});

describe.each([
  ['Cancel', cancel],
  ['Back to Draft', () => truck.db.write(stepJob, draft.id, 'backToDraft')],
])('%s while the email is in flight', (_name, callOff) => {
  test('stops it, if it has not reached the server', async () => {
    const stalled = stall(({ data }) => data.pdf);
    await queue();
    const delivering = goOnline();
    await until(() => stalled.letGo);
    await callOff();
    await delivering;
    expect([await states(), pdfs(), await onToday()]).toEqual([['cancelled'], [], []]);
  });

  test('says "already sent", if it has', async () => {
    mail.hold(to);
    await queue();
    const delivering = goOnline();
    await until(() => pdfs().length);
    await callOff();
    expect(await states()).toEqual(['stopping']);
    mail.reset();
    await delivering;
    expect(await onToday()).toEqual([expect.stringContaining(`Already sent to ${to}`)]);
    await expect(truck.db.write(unsendEstimate, draft.id)).rejects.toThrow('may have');
  });
});

test("cancelling an estimate's only email offers Draft at the same revision", async () => {
  await queue();
  await expect(truck.db.write(unsendEstimate, draft.id)).rejects.toThrow('may have');
  await cancel();
  await settle();
  await truck.db.write(unsendEstimate, draft.id);
  await goOnline();
  expect(await office.find('job', draft.id)).toMatchObject({
    estimateStatus: 'draft',
    revision: 1,
    sentDate: null,
    sentAs: null,
  });
  expect([await states(), pdfs()]).toEqual([[], []]);
});

test.each([
  ['emailed', () => queue().then(goOnline)],
  ['marked as sent', () => truck.db.write(stepJob, draft.id, 'send')],
])('an estimate that was %s before needs a new revision', async (_name, sendFirst) => {
  await sendFirst();
  await queue();
  await cancel();
  await expect(truck.db.write(unsendEstimate, draft.id)).rejects.toThrow('may have');
});

test.each([
  [true, 0],
  [false, 1],
])('resent offline to a corrected address, with instead: %p', async (instead, toFirst) => {
  await queue(`typo.${to}`);
  await queue(to, { instead });
  await goOnline();
  expect([pdfs(`typo.${to}`).length, pdfs().length]).toEqual([toFirst, 1]);
});

test('an address is saved on the customer only if the owner says so', async () => {
  await queue(account.email);
  expect(await truck.find('customer', harbor.id)).toMatchObject({ email: null });
  await queue(to, { saveAddress: true });
  expect(await truck.find('customer', harbor.id)).toMatchObject({ email: to });
});

test.each([
  [{ down: true }, '421 Try later'],
  [{ reply: '450 4.2.0 Greylisted' }, '450 4.2.0 Greylisted'],
])('a mail server with %p gives the real reason, and retries end', async (trouble, reason) => {
  Object.assign(mail, trouble);
  await queue();
  await goOnline();
  expect(told((await sends())[0])).toMatch(new RegExp(`^Not sent yet.*${reason}$`));
  for (let retry = 0; retry < 7; retry += 1) {
    await skipWaits();
    await deliver();
  }
  expect(await onToday()).toEqual([expect.stringMatching(`^Not sent to.*${reason}$`)]);

  mail.reset();
  await queue();
  await goOnline();
  expect([await states(), pdfs().length]).toEqual([['emailed'], 1]);
});

describe('an invoice that has gone out', () => {
  const documentOn = async (phone) =>
    (await phone.db.read(readDocument, done.id, 'invoice')).document;
  const note = async () => toldWith({ document: await documentOn(truck) })((await sends(done))[0]);

  test.each([
    ['work is added', () => office.db.write(addWork, done.id, extra('Primer', 1, 400))],
    ['it is corrected', () => office.db.write(correctInvoice, done.id, { siteAddress: 'Slip 9' })],
    ['it gets a later due date', () => office.db.write(setDueDate, done.id, '2099-01-01')],
  ])('has changed since once %s, and the next copy says revised', async (_name, change) => {
    await queueInvoice();
    await goOnline();
    expect(await note()).toMatch(/^Emailed at \$681\.98 \|/);
    await change();
    await settle();
    expect(await note()).toMatch(/^Emailed at \$681\.98, changed since/);
    expect(await documentOn(office)).toMatchObject({ isRevised: true });
    expect(await office.db.read(readConflictLog, 20)).toEqual([]);

    await truck.db.write(sendDocument, done.id, 'invoice', to);
    await goOnline();
    expect(await note()).not.toContain('changed since');
    expect(await documentOn(truck)).toMatchObject({ isRevised: true });
    expect(mail.to(to).map(({ attachments }) => attachments[0].filename)).toEqual([
      'Invoice-1.pdf',
      'Invoice-1-revised.pdf',
    ]);
    expect(pdfs().map((pdf) => pdf.includes(', revised'))).toEqual([false, true]);
  });

  test('is not changed by a payment', async () => {
    await queueInvoice();
    await goOnline();
    await account.push([payment(done, 200)]);
    await settle();
    expect(await note()).not.toContain('changed since');
    expect(await documentOn(truck)).toMatchObject({ isRevised: false });
  });

  test('is Not sent on both phones until it is emailed or shared, and is not revised before then', async () => {
    await truck.db.write(createInvoice, done.id);
    await truck.db.write(sendDocument, done.id, 'invoice', 'nobody@example.com');
    await goOnline();
    await truck.db.write(addWork, done.id, extra('Primer', 1, 400));
    await settle();
    expect(isNotSent(await office.find('invoice', done.id))).toBe(true);
    await truck.db.write(recordCopySent, done.id, await documentOn(truck));
    await settle();
    expect(isNotSent(await office.find('invoice', done.id))).toBe(false);
    expect(await documentOn(office)).toMatchObject({ isRevised: false });
  });
});

test("an estimate's only email is refused: neither phone awaits an answer, until one goes", async () => {
  const undelivered = async () => {
    await settle();
    return Promise.all(
      [truck, office].map(async (phone) => isUndelivered(await phone.find('job', draft.id))),
    );
  };
  await queue('nobody@example.com');
  await goOnline();
  expect(await undelivered()).toEqual([true, true]);
  await queue();
  await goOnline();
  await queue('nobody@example.com');
  await goOnline();
  expect(await undelivered()).toEqual([false, false]);
});

describe.each([
  ['estimate', draft],
  ['invoice', done],
])('an %s whose address was refused', (kind, made) => {
  const send = (address, choices) => truck.db.write(sendDocument, made.id, kind, address, choices);
  beforeEach(async () => {
    await truck.edit('customer', harbor.id, { email: 'nobody@example.com' });
    await truck.db.write(createInvoice, done.id);
  });

  test.each([true, false])(
    'prints the corrected one, with saveAddress: %p',
    async (saveAddress) => {
      await send('nobody@example.com');
      await goOnline();
      await send(to, { saveAddress });
      await goOnline();
      expect(pdfs()).toEqual([expect.stringContaining(to)]);
      expect(pdfs()[0]).not.toMatch(/nobody@|revised/);
    },
  );

  test('keeps what it printed, if a copy had gone elsewhere', async () => {
    await send(`first.${to}`);
    await send('nobody@example.com');
    await goOnline();
    await send(to, { saveAddress: true });
    await goOnline();
    expect(pdfs()).toEqual([expect.stringContaining('nobody@example.com')]);
  });
});

test('an edited message is offered again after a bounce, and is the text of the email', async () => {
  await queue('nobody@example.com', { message: 'Pat, as promised.' });
  await goOnline();
  const { unsentMessage: message } = await truck.db.read(readPreview, draft.id, 'estimate');
  await queue(to, { message });
  await goOnline();
  expect(mail.to(to).map(({ text }) => text.trim())).toEqual(['Pat, as promised.']);
});

test('a call-off on another phone cancels a waiting estimate, and its receipt can then be sent', async () => {
  const send = () => truck.db.write(sendDocument, done.id, 'estimate', to);
  await send();
  await office.db.write(callOffJob, done.id);
  await office.sync();
  await deliver();
  await goOnline();
  expect([await onToday(), pdfs()]).toEqual([
    [expect.stringContaining('called off on another')],
    [],
  ]);
  await send();
  await goOnline();
  expect(pdfs()).toEqual([expect.stringContaining('Called off, nothing owed')]);
});

test.each([
  [{ standing: 'good', trouble: null }, /^Sending \|/],
  [{ standing: 'good', trouble: 'offline' }, /^Will send when online/],
  [{ standing: 'good', trouble: 'server' }, /^Not sent yet.*server is having trouble/],
  [{ standing: 'good', trouble: 'server', cause: 'No room.' }, /^Not sent yet.*No room/],
  [{ standing: 'expired', trouble: 'server' }, /when you sign in again/],
  [{ standing: 'gone', trouble: 'server' }, /^Cannot be sent.*account was deleted/],
])('with %p, a waiting email gives the real reason', async (now, words) => {
  await queue();
  expect(toldWith(now)((await sends())[0])).toMatch(words);
});

test('a slow email and a failing one hold up none that is queued after them', async () => {
  mail.hold(`slow.${to}`);
  await queue(`slow.${to}`);
  await queue('nobody@example.com');
  const delivering = goOnline();
  await until(async () => pdfs(`slow.${to}`).length && (await states())[1] === 'refused');
  await queue();
  await deliver();
  await until(async () => (await states()).join() === 'queued,emailed');
  mail.reset();
  await delivering;
  expect(await states()).toEqual(['emailed', 'emailed']);
});

test('a logo that is slow to come holds up only its own email, which goes if the server has none', async () => {
  await truck.db.write(stepJob, draft.id, 'send');
  await settle();
  await office.edit('business', 'business', { logoId: 'new-logo' });
  await settle();
  const stalled = stall(({ url }) => url.includes('new-logo'));
  await queueInvoice();
  await queue();
  const delivering = goOnline();
  await until(async () => stalled.letGo && (await states())[0] === 'emailed');
  expect(await states(done)).toEqual(['queued']);
  stalled.letGo();
  await delivering;
  expect(await states(done)).toEqual(['emailed']);
});

test('an email that 1.0.0 queued still prints, and goes once', async () => {
  const release = 'tests/releases/1';
  cpSync(`${release}/phone`, device.folder, { recursive: true });
  truck.db = await openDatabase('account-c8cd3c6427301eaf6665.db');
  const [{ recipient }] = await truck.db.read(queuedSends);

  const DATA_DIR = `${device.folder}/server`;
  cpSync(`${release}/server`, DATA_DIR, { recursive: true });
  const upgraded = await startServer({ DATA_DIR, SMTP_URL: mail.url });
  try {
    account = await upgraded.signIn(JSON.parse(readFileSync(`${release}/session.json`)).email);
    http.defaults.baseURL = upgraded.url;
    await truck.sync(async (request) => (await account.send('POST', '/sync', request)).body);
    await deliver();
  } finally {
    http.defaults.baseURL = server.url;
    await upgraded.stop();
  }
  expect(pdfs(recipient)).toEqual([
    expect.stringMatching(/Estimate 2[^]*255 sq ft · Crushed glass[^]*\$681\.98/),
  ]);
});
