import { readConflictLog } from '../../db/conflicts';
import { readDocument } from '../../db/documents';
import { readForecasts } from '../../db/forecasts';
import { searchJobCards } from '../../db/jobCards';
import { readBacklog } from '../../db/outbox';
import { selectRows, toRecord } from '../../db/rows';
import { readThread } from '../../db/thread';
import { resumeSession, signOut } from '../../services/session';
import { readDraft } from '../../store/drafts';
import { openEstimate, useEstimate } from '../../store/estimate';
import { currentAccount } from '../../store/session';
import { useReminderSwitch, useSettings } from '../../store/settings';
import { app, launch } from '../support/launch';
import { customer, editOf, job, TINY_PNG } from '../support/records';
import { installPhone, shownLines, startStoredServer } from '../support/releases';
import { call, NO_FORECASTS } from '../support/server';
import { until } from '../support/waiting';

function countByEntity(records) {
  const counts = {};
  for (const { entity } of records) counts[entity] = (counts[entity] ?? 0) + 1;
  return counts;
}

const SYNCED = {
  business: 1,
  mediaType: 2,
  rateTable: 1,
  preset: 1,
  crew: 1,
  customer: 2,
  job: 1,
  timeEntry: 1,
  photo: 1,
  invoice: 1,
  // The one that Mark paid stands for.
  payment: 1,
  conflict: 1,
};

// Both stored jobs are this boat bottom, and 1.0.0 showed these lines for it.
const BOAT_LINES = [
  ['Crushed glass', '$255.00', '1,275 lb × $0.20 · 26 bags of 50 lb'],
  ['Labor', '$220.00', '2.75 h × $80.00'],
  ['Travel', '$50.00', ''],
  ['Subtotal', '$525.00', ''],
  ['Markup 20%', '$105.00', ''],
  ['Tax 8.25%', '$51.98', ''],
  ['Total', '$681.98', '$2.47 per sq ft before tax'],
];

test("format 1 of the phone's records opens whole, with all that was waiting", async () => {
  installPhone(1, NO_FORECASTS);
  await resumeSession();
  const { db, files } = currentAccount();
  try {
    const rows = await db.read(selectRows, 'record');
    expect(countByEntity(rows.filter(toRecord))).toEqual({
      ...SYNCED,
      customer: 3,
      job: 2,
      photo: 2,
    });
    expect(await db.read(readBacklog)).toEqual({
      changes: 3,
      uploads: 1,
      sends: 1,
      refused: 0,
      unreadable: 0,
      unreadConflicts: 1,
    });
    expect(useSettings.getState()).toMatchObject({
      business: { laborRate: 80, terms: 'Good for 30 days.', invoiceTerms: 'Good for 30 days.' },
      rateTable: { 'consumption-heavy': { value: 7.5 } },
      preset: { auto: { mediaTypeId: 'coal-slag' } },
    });

    const [card] = await db.read(searchJobCards, 'pena', 'paid', 10);
    const thread = await db.read(readThread, card.id);
    expect(thread).toMatchObject({
      job: { number: 1, total: 681.98, surfaces: [{ areaSqft: 255, shapes: [{ kind: 'boat' }] }] },
      invoice: { number: 1, status: 'paid', method: 'check' },
      payments: [{ amount: 681.98, settledBill: 681.98, method: 'check', paidDate: '2027-01-06' }],
      timeEntries: [{ crewId: thread.crew[0].id }],
      sends: [{ state: 'saved' }],
    });
    expect(shownLines(thread.job)).toEqual(BOAT_LINES);
    const [unsynced] = await db.read(searchJobCards, 'harbor', 'sent', 10);
    expect(shownLines((await db.read(readThread, unsynced.id)).job)).toEqual(BOAT_LINES);
    const { document } = await db.read(readDocument, card.id, 'invoice');
    for (const name of [`${thread.photos[0].id}.jpg`, `${document.business.logoId}.png`]) {
      expect(Buffer.from(await files.bytes(name))).toEqual(TINY_PNG);
    }
    expect(await db.read(readConflictLog, 10)).toMatchObject([
      { differences: [{ kept: '555-0100', lost: '555-0199' }] },
    ]);
    expect(Object.keys(await db.read(readForecasts))).toEqual(['33.2110,-87.5660']);

    await openEstimate({});
    expect(useEstimate.getState().draft.form).toMatchObject({
      jobType: 'industrial',
      surfaces: [{ area: '1,20' }],
    });
    expect(await readDraft('customer:new')).toEqual({ name: 'Classic A' });
    expect(useReminderSwitch.getState().on).toBe(true);
  } finally {
    await signOut();
  }
});

test("format 1 of the server's records opens whole, and carries on", async () => {
  const server = await startStoredServer(1);
  const { token, sync } = server;
  try {
    const { changes } = await sync([]);
    const stored = (wanted) => changes.find(({ entity }) => entity === wanted);
    expect(countByEntity(changes)).toEqual(SYNCED);
    expect(stored('invoice')).toMatchObject({
      number: 1,
      payload: { total: 681.98, status: 'paid' },
    });
    expect(
      (await call(server.url, 'GET', `/photos/${stored('photo').id}`, { token })).body,
    ).toEqual(TINY_PNG);
    expect((await sync([job(customer())])).results[0].record.number).toBe(2);
  } finally {
    await server.stop();
  }
});

test('once both are upgraded, what was waiting goes, and edits to an old record merge by parts', async () => {
  const server = await startStoredServer(1);
  const stored = async (wanted) =>
    (await server.sync()).changes.filter(({ entity }) => entity === wanted);
  const [paid] = await stored('job');
  const office = await server.signIn('owner@example.com');
  await server.post('/sync', { cursor: 0, changes: [editOf(paid, { outdoor: false })] }, office);
  installPhone(1, server.url);
  await launch();
  try {
    await app.editJob(paid.id, { notes: 'Typed after the update' });
    await until(async () => {
      const { changes, uploads, sends } = await app.currentAccount().db.read(readBacklog);
      return changes + uploads + sends === 0;
    });
    const jobs = (await stored('job')).sort((a, b) => a.number - b.number);
    expect(jobs).toMatchObject([
      { number: 1, payload: { outdoor: false, notes: 'Typed after the update', total: 681.98 } },
      { number: 2, payload: { estimateStatus: 'sent' } },
    ]);
    expect((await app.currentAccount().db.read(readThread, jobs[1].id)).sends).toMatchObject([
      { state: 'saved' },
    ]);
    expect(await stored('conflict')).toHaveLength(1);
    expect(await stored('payment')).toMatchObject([{ payload: { amount: 681.98 } }]);
  } finally {
    await app.signOut();
    await server.stop();
  }
});

test('a half-typed edit opens whole, with a corrected media price that Settings never got', async () => {
  const jobId = '14d3001d-b336-4897-841d-323072310262';
  const wall = { quantity: '1', length: '60', height: '10' };
  const typed = { lat: 33, lon: -87, outdoor: false, description: 'Hull to ba' };
  const choices = { mediaTypeId: 'crushed-glass', condition: 'heavy', complexity: 'flat' };
  installPhone(1, NO_FORECASTS, (phone) => {
    const { payload } = phone.set('job', jobId, { estimateStatus: 'draft' });
    phone.keepDraft(`estimate:edit:${jobId}`, {
      jobId,
      before: { ...payload, id: jobId },
      form: {
        ...typed,
        ...choices,
        customerId: payload.customerId,
        newCustomer: null,
        siteAddress: '12 Dock Road',
        siteSource: null,
        jobType: 'marine',
        area: '700',
        shapes: [{ kind: 'wall', sizes: wall, ends: 0, takeAway: false }],
        adjusted: { productionRate: '70', laborRate: '95' },
        mediaPrices: { 'crushed-glass': '0.50' },
      },
    });
    phone.keepDraft(`notes:${jobId}`, 'Gate code');
  });
  await launch();
  try {
    const estimate = require('../../store/estimate');
    await estimate.openEstimate({ editId: jobId });
    await estimate.saveEstimate();
    expect((await app.currentAccount().db.read(readThread, jobId)).job).toMatchObject({
      ...typed,
      laborRate: 95,
      surfaces: [
        {
          ...choices,
          areaSqft: 700,
          pricePerLb: 0.5,
          productionRate: 70,
          shapes: [{ sizes: wall }],
        },
      ],
    });
    expect(await require('../../store/drafts').readDraft(`notes:${jobId}`)).toEqual({
      notes: 'Gate code',
    });
  } finally {
    await app.signOut();
  }
});
