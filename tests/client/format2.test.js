import { readConflictLog } from '../../db/conflicts';
import { readDocument } from '../../db/documents';
import { searchJobCards } from '../../db/jobCards';
import { readBacklog } from '../../db/outbox';
import { readThread } from '../../db/thread';
import { quote } from '../../rules/form/quote';
import { balanceOf } from '../../rules/job/payments';
import { app, launch } from '../support/launch';
import { TINY_PNG } from '../support/records';
import { installPhone, shownLines, startStoredServer } from '../support/releases';
import { call, NO_FORECASTS } from '../support/server';
import { until } from '../support/waiting';

const read = (...query) => app.currentAccount().db.read(...query);
const threadOf = async (words) =>
  read(readThread, (await read(searchJobCards, words, 'all', 10))[0].id);

afterEach(() => app.signOut());

test("format 2 of the phone's records opens whole, with all that was waiting", async () => {
  installPhone(2, NO_FORECASTS);
  await launch();
  expect(await read(readBacklog)).toEqual({
    changes: 1,
    uploads: 0,
    sends: 1,
    refused: 0,
    unreadable: 0,
    unreadConflicts: 1,
  });
  expect(app.useSettings.getState()).toMatchObject({
    business: { setupHours: 1.5, minimumCharge: 450, invoiceTerms: 'Due in 14 days.' },
    mediaType: { 'corn-cob': { name: 'Corn cob', pricePerLb: 0.45, boughtBy: 'bag' } },
    keptRate: { 'consumption-corn-cob-medium': { value: 2.04 } },
  });

  const trailer = await threadOf('fenders');
  expect(shownLines(trailer.job)).toEqual([
    ['Crushed glass', '$192.00', '960 lb × $0.20 · 20 bags of 50 lb'],
    ['Corn cob', '$40.50', '90 lb × $0.45 · 2 bags of 50 lb'],
    ['Labor', '$240.00', '3 h × $80.00 · with 1.5 h of setup'],
    ['Travel', '$50.00', ''],
    ['Subtotal', '$522.50', ''],
    ['Markup 20%', '$104.50', ''],
    ['Blasting price', '$627.00', ''],
    ['Disposal', '$192.00', '0.48 ton × $400.00 · not taxed'],
    ['Repeat customer', '−$50.00', ''],
    ['Primer', '$400.00', 'added work'],
    ['Containment', 'Not included', ''],
    ['Tax 8.25%', '$80.60', ''],
    ['Total', '$1,249.60', ''],
  ]);
  expect(trailer).toMatchObject({
    job: {
      number: 1042,
      revision: 2,
      blastHours: 2,
      surfaces: [{}, { shapes: [{ sizes: { lengthIn: '6' } }] }],
    },
    invoice: { number: 1, total: 1249.6 },
    timeEntries: [{ crewId: trailer.crew[0].id }],
    photos: [{ phase: 'before' }],
  });
  expect(balanceOf(trailer)).toBe(949.6);
  const { document } = await read(readDocument, trailer.job.id, 'invoice');
  expect(document).toMatchObject({
    business: { terms: 'Due in 14 days.' },
    customer: { billingAddress: 'PO Box 9' },
  });
  expect(
    Buffer.from(await app.currentAccount().files.bytes(`${document.business.logoId}.png`)),
  ).toEqual(TINY_PNG);

  expect(shownLines((await threadOf('baldwin')).job).slice(-4)).toEqual([
    ['Markup 14.3%', '$75.00', 'what the set price leaves'],
    ['Blasting price', '$600.00', 'set by you'],
    ['Tax exempt', '$0.00', ''],
    ['Total', '$600.00', '$2.35 per sq ft before tax'],
  ]);
  expect(await read(readConflictLog, 10)).toMatchObject([
    { differences: [{ kept: '555-0100', lost: '555-0199' }] },
  ]);

  const estimate = require('../../store/estimate');
  await estimate.openEstimate({});
  expect(quote(estimate.currentForm(), app.useSettings.getState()).price.total).toBe(1203.74);
  expect(await require('../../store/drafts').readDraft(`payment:${trailer.job.id}`)).toEqual({
    amount: '12',
  });
});

test("format 2 of the server's records opens whole, and merges what the phone had waiting", async () => {
  const server = await startStoredServer(2);
  installPhone(2, server.url);
  await launch();
  try {
    await until(async () => (await read(readBacklog)).sends === 0);
    expect(await threadOf('baldwin')).toMatchObject({
      job: { number: 1043, estimateStatus: 'sent', notes: 'From the office\nGate code 4411' },
      sends: [{ state: 'saved' }],
    });
    const { changes } = await server.sync();
    const stored = (wanted) =>
      changes.filter(({ entity, deleted }) => entity === wanted && !deleted);
    expect([stored('payment'), stored('conflict')]).toMatchObject([
      [{ payload: { amount: 300 } }],
      [{}],
    ]);
    const photo = await call(server.url, 'GET', `/photos/${stored('photo')[0].id}`, {
      token: server.token,
    });
    expect(photo.body).toEqual(TINY_PNG);
  } finally {
    await server.stop();
  }
});
