import { readConflictLog } from '../../db/conflicts';
import { readDocument } from '../../db/documents';
import { searchJobCards } from '../../db/jobCards';
import { readBacklog } from '../../db/outbox';
import { countPresetUses, readLikeJobs } from '../../db/pastWork';
import { selectRows } from '../../db/rows';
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
const amountsOf = (job) => shownLines(job).map(([, amount]) => amount);

afterEach(() => app.signOut());

describe("format 3 of the phone's records opens whole", () => {
  beforeEach(async () => {
    installPhone(3, NO_FORECASTS);
    await launch();
    await until(() => app.useSettings.getState().business);
  });

  test('with the rig, the rates and an own preset', async () => {
    const { preset, keptRate, ...settings } = app.useSettings.getState();
    expect(settings).toMatchObject({
      business: {
        hoursPerDay: 7,
        nozzle: 4,
        nozzlePsi: 125,
        validDays: 30,
        deposit: { by: 'percent', value: 25 },
        daysToPay: 21,
      },
      mediaType: { garnet: { pricePerLb: 0.144975, boughtBy: 'ton', usePct: 60 } },
      rateTable: { 'effort-sp10': { value: 160 } },
    });
    const [[presetId, uses]] = Object.entries(await read(countPresetUses));
    expect([uses, preset[presetId], ...Object.values(keptRate)]).toMatchObject([
      1,
      {
        name: 'Log home',
        surfaces: [{ areaSqft: null, mediaTypeId: 'corn-cob' }],
        extras: [{ leadItems: ['containment', 'disposal'] }],
        rates: { chargesEachDay: true },
      },
      { presetId, value: 68 },
    ]);
  });

  test('with a bid that was won, added to, billed as used and paid', async () => {
    const bid = await threadOf('PO 4471');
    // Slag, labor, travel, subtotal, markup, blasting; SP 10, primer, lift, added work; tax and total.
    expect(amountsOf(bid.job).join(' ')).toBe(
      '$480.00 $860.00 $50.00 $1,390.00 $278.00 $1,668.00 $969.60 $960.00 $860.00 $400.00 $359.78 $5,217.38',
    );
    expect(bid).toMatchObject({
      job: {
        number: 1,
        revision: 3,
        title: 'Mezzanine beams',
        validDays: 30,
        deposit: { by: 'percent', value: 25 },
        terms: 'Power and water by others.',
        surfaces: [{ finish: 'sp6' }, { finish: 'sp10', optional: true, insteadOf: 'first' }],
      },
      invoice: {
        number: 1,
        total: 5217.38,
        status: 'paid',
        method: 'zelle',
        dueDate: '2027-01-27',
      },
      payments: [{ amount: 1000 }, { amount: 4217.38, settledBill: 5217.38 }],
      timeEntries: [{ crewId: bid.crew[0].id }],
      sends: [{ state: 'emailed' }, { state: 'emailed' }],
    });
    const taught = await read(readLikeJobs, { ...bid.job.surfaces[1], presetId: 'industrial' });
    expect(taught.jobs.productionRate).toMatchObject([{ areaSqft: 640, blastHours: 16 }]);

    const { document } = await read(readDocument, bid.job.id, 'invoice');
    expect(document).toMatchObject({ total: 5217.38, balance: 0, isRevised: false });
    const [photo] = await read(selectRows, "record WHERE entity = 'photo'");
    for (const name of [`${photo.id}.jpg`, `${document.business.logoId}.png`])
      expect(Buffer.from(await app.currentAccount().files.bytes(name))).toEqual(TINY_PNG);
  });

  test('with a job of four days, one that was called off, and a withdrawn invoice', async () => {
    const { job: cabin } = await threadOf('cabin');
    expect(cabin).toMatchObject({
      scheduledDate: '2027-01-11',
      lastDate: '2027-01-14',
      total: 12405.45,
    });
    expect(shownLines(cabin)).toContainEqual(['Travel', '$200.00', '4 days × $50.00']);
    const ramp = await threadOf('ramp');
    expect(ramp).toMatchObject({
      job: { calledOffDate: '2027-01-06' },
      payments: [{ amount: 200 }, { amount: -150 }],
    });
    expect(balanceOf(ramp)).toBe(0);
    expect(await threadOf('patrol')).toMatchObject({ invoice: null, withdrawn: { number: 2 } });
  });

  test('with all that was waiting or half typed', async () => {
    expect(await read(readBacklog)).toMatchObject({
      changes: 1,
      sends: 1,
      refused: 0,
      unreadable: 0,
    });
    expect(await read(readConflictLog, 10)).toMatchObject([
      { differences: [{ kept: '555-0100', lost: '555-0199' }] },
    ]);
    const estimate = require('../../store/estimate');
    await estimate.openEstimate({});
    expect(quote(estimate.currentForm(), app.useSettings.getState()).price.total).toBe(3611.22);
    expect(estimate.currentForm().removed).toMatchObject([{ item: { description: 'Deck' } }]);
    const { readDraft } = require('../../store/drafts');
    expect(await readDraft(`payment:${(await threadOf('cabin')).job.id}`)).toEqual({
      amount: '12',
    });
    expect(await readDraft('mediaType')).toEqual({ 'garnet.usePct': '6' });
  });
});

test("format 3 of the server's records opens whole, and merges what the phone had waiting", async () => {
  const server = await startStoredServer(3);
  installPhone(3, server.url);
  await launch();
  try {
    await until(async () => (await read(readBacklog)).sends === 0);
    expect(await threadOf('barge')).toMatchObject({
      job: {
        number: 5,
        pricesEachSurface: true,
        estimateStatus: 'sent',
        notes: 'From the office\nGate code 4411',
      },
      sends: [{ state: 'saved', message: 'As we discussed.' }],
    });
    const { changes } = await server.sync();
    const held = (records) =>
      Object.fromEntries(
        records
          .filter(({ deleted }) => !deleted)
          .map(({ entity, id, payload }) => [`${entity}/${id}`, payload]),
      );
    expect(held(changes)).toEqual(held(await read(selectRows, 'record')));
    expect(changes.filter(({ entity }) => entity === 'conflict')).toHaveLength(1);
    const { id } = changes.find(({ entity }) => entity === 'photo');
    const photo = await call(server.url, 'GET', `/photos/${id}`, { token: server.token });
    expect(photo.body).toEqual(TINY_PNG);
  } finally {
    await server.stop();
  }
});
