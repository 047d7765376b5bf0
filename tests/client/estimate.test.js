// The estimate's store on the phone's real database, through kills and beside another phone.
import { readDocument } from '../../db/documents';
import { readLikeJobs, searchPastLines } from '../../db/pastWork';
import { findRecord } from '../../db/rows';
import { typeEffort, typeMediaPrice } from '../../rules/form/estimateForm';
import { withFields } from '../../rules/form/lists';
import { putBackSurface, removeSurface } from '../../rules/form/otherWays';
import { applyPreset } from '../../rules/form/presetChanges';
import { quote } from '../../rules/form/quote';
import { adjustRate, choose, typeArea } from '../../rules/form/surfaceForm';
import { suggestionsOn, takeSuggestions } from '../../rules/form/suggestions';
import { keptRateId } from '../../rules/pricing/settings';
import { barePhone } from '../support/barePhone';
import { app, launch, signInAs } from '../support/launch';
import {
  acceptedJob,
  change,
  customer,
  editOf,
  extra,
  job,
  mediaPrice,
  pricedBusiness,
  repriced,
  surface,
} from '../support/records';
import { startServer } from '../support/server';
import { newDevice } from '../support/standIns/device';
import { until } from '../support/waiting';

const harbor = customer();
const SODA = { mediaTypeId: 'baking-soda', condition: 'medium', complexity: 'moderate' };

let server, device, account, estimate;

async function start() {
  await launch();
  estimate = require('../../store/estimate');
}

async function signInWith(...records) {
  device = newDevice(server.url);
  account = await server.signIn();
  await account.push([...pricedBusiness(), harbor, ...records]);
  await start();
  await signInAs(server, account.email);
  await until(() => settings().business);
}

/** Only what had reached the disk is there when the app starts again. */
async function kill() {
  const session = device.storage.get('session');
  await app.currentAccount().db.read(() => {});
  const killed = { ...app };
  await start();
  await until(() => settings().business);
  stopped.push(killed);
  device.storage.set('session', session);
}

const stopped = [];
const settings = () => app.useSettings.getState();
const read = (...query) => app.currentAccount().db.read(...query);
const quoted = () => quote(estimate.currentForm(), settings());
const onSurface = (...how) => estimate.changeSurface('first', ...how);
const typeGarnetPrice = (text) =>
  estimate.changeForm(typeMediaPrice, 'garnet', { text, boughtBy: 'lb' });

async function typeEstimate(area, choices = {}) {
  await estimate.openEstimate({});
  await estimate.startOver();
  estimate.changeForm(applyPreset, settings().preset.marine, settings());
  onSurface(choose, choices);
  onSurface(typeArea, area);
}

beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());
afterEach(async () => {
  for (const each of [app, ...stopped.splice(0)]) await each.signOut();
});

test('a media price of 5, corrected to 0.50 and then killed, is 0.50 here and once saved', async () => {
  await signInWith();
  await typeEstimate('100', { mediaTypeId: 'garnet' });
  for (const text of ['5', '', '0.50']) typeGarnetPrice(text);
  await kill();
  await estimate.openEstimate({});
  expect(quoted().job).toMatchObject({ pricePerLb: 0.5, total: 493.62 });
  await estimate.chooseCustomer(harbor.id);
  await estimate.saveEstimate();
  await until(() => settings().mediaType.garnet.pricePerLb === 0.5);
});

test('Start over and Discard changes clear a typed media price, as their dialogs say', async () => {
  const draft = job(harbor);
  await signInWith(draft);
  for (const [purpose, clear] of [
    [{}, estimate.startOver],
    [{ editId: draft.id }, estimate.discardEstimate],
  ]) {
    await estimate.openEstimate(purpose);
    onSurface(choose, { mediaTypeId: 'garnet' });
    typeGarnetPrice('4');
    await clear();
    await typeEstimate('100', { mediaTypeId: 'garnet' });
    expect(quoted().needed).toBe('Enter the media price');
    expect(await read(findRecord, 'mediaType', 'garnet')).toBeNull();
  }
});

test('every new field survives a kill', async () => {
  await signInWith();
  await typeEstimate('100', { condition: 'lead_paint' });
  estimate.addSurface();
  estimate.addExtra();
  estimate.priceLeadItem('disposal');
  estimate.changeForm(adjustRate, 'setupHours', '1,');
  onSurface(choose, { finish: 'sp10' });
  estimate.changeForm(typeEffort, 'sp10', '16');
  estimate.offerAnotherWay('first');
  estimate.setFields({
    title: 'Hu',
    deposit: '2',
    pricesEachSurface: true,
    setPrice: '12',
    notIncluded: ['containment'],
  });
  const typed = estimate.currentForm();
  await kill();
  await estimate.openEstimate({});
  expect(estimate.currentForm()).toEqual(typed);
});

test('remove two surfaces, or restart: each can be put back until Save', async () => {
  await signInWith();
  await typeEstimate('255');
  for (const area of ['40', '50']) {
    estimate.addSurface();
    estimate.changeSurface(estimate.currentForm().surfaces.at(-1).id, typeArea, area);
  }
  const { surfaces } = estimate.currentForm();
  for (const { id } of surfaces.slice(0, 2)) estimate.changeForm(removeSurface, id);
  await kill();
  await estimate.openEstimate({});
  for (const { item } of estimate.currentForm().removed) estimate.changeForm(putBackSurface, item);
  expect(estimate.currentForm().surfaces).toEqual(surfaces);
});

test('a customer whose latest estimate has no address brings the last site that they had', async () => {
  await signInWith(
    job(harbor, { createdAt: '2025-01-01T00:00:00Z', siteAddress: '4 Mill Lane' }),
    job(harbor, { createdAt: '2025-02-01T00:00:00Z', siteAddress: '9 Pier', lat: 33, lon: -87 }),
    job(harbor, { createdAt: '2025-03-01T00:00:00Z', siteAddress: null }),
  );
  await typeEstimate('255');
  await estimate.chooseCustomer(harbor.id);
  expect(estimate.currentForm()).toMatchObject({ siteAddress: '9 Pier', lat: 33 });
});

test('an estimate whose customer has since been deleted asks for one, and does not bring them back', async () => {
  await signInWith();
  await typeEstimate('255');
  await estimate.chooseCustomer(harbor.id);
  await app.removeCustomer(harbor.id);
  await expect(estimate.saveEstimate()).rejects.toThrow('This customer was deleted.');
  await estimate.openEstimate({});
  expect(estimate.currentForm().customerId).toBeNull();
  expect(await estimate.saveEstimate()).toBeNull();
  expect((await read(app.findRecord, 'customer', harbor.id)).deleted).toBe(true);
});

test('Edit and Duplicate take the exemption that the customer has now', async () => {
  const county = customer('County', { taxExempt: true });
  const taxed = job(county);
  await signInWith(county, taxed);
  for (const purpose of [{ editId: taxed.id }, { copyId: taxed.id }]) {
    await estimate.openEstimate(purpose);
    expect(quoted().job).toMatchObject({ taxExempt: true, total: 630 });
    expect(estimate.hasUnsavedEdit(estimate.useEstimate.getState())).toBe(false);
  }
});

test('each extra and named surface is offered once, as it was last used, unless its job was deleted', async () => {
  const used = (year, lines, more) => ({
    ...repriced(job(harbor, { createdAt: `${year}-01-01T00:00:00Z` }), lines),
    ...more,
  });
  await signInWith(
    used(2025, { extras: [extra('Primer', 1, 450)], surfaces: [surface({ name: '67 Mustang' })] }),
    used(2024, { extras: [extra('primer', 1, 400), extra('Wheels', 4, 50)] }),
    used(2026, { extras: [extra('Primer', 1, 9)] }, { deleted: true }),
  );
  expect(await read(searchPastLines, 'extra', '')).toMatchObject([
    { description: 'Primer', unitPrice: 450 },
    { description: 'Wheels' },
  ]);
  expect(await read(searchPastLines, 'surface', 'must')).toEqual([
    { name: '67 Mustang', areaSqft: 255 },
  ]);
});

describe("the owner's own rates", () => {
  const done = (areaSqft, blastHours, mediaUsedLb, fields) =>
    acceptedJob(harbor, 'completed', {
      ...SODA,
      areaSqft,
      blastHours,
      mediaUsedLb,
      completedDate: '2026-05-01',
      ...fields,
    });
  const SODA_JOBS = [
    mediaPrice('baking-soda', 0.6),
    done(442, 6.5, 900),
    done(300, 5, 600),
    done(255, 3, 600),
  ];
  const suggestions = async () =>
    suggestionsOn(
      { ...estimate.currentSurface('first'), presetId: 'marine' },
      (await read(readLikeJobs, { ...SODA, presetId: 'marine' })).jobs,
      settings(),
    );
  const ratesInUse = () => [quoted().job.productionRate, quoted().job.consumptionRate];

  test('an unconfirmed 46-hour timer teaches nothing, nor does a job of several surfaces, a deleted one or an unlike one', async () => {
    const forgotten = done(100, null, null);
    await signInWith(
      ...SODA_JOBS,
      forgotten,
      change('timeEntry', {
        jobId: forgotten.id,
        start: '2026-04-28T08:00:00Z',
        end: '2026-04-30T06:00:00Z',
      }),
      repriced(done(100, 20, 50), { surfaces: [surface(SODA), surface(SODA)] }),
      { ...done(100, 20, 50), deleted: true },
      done(100, 20, 50, { jobStatus: 'in_progress', completedDate: null }),
      done(100, 20, 50, { condition: 'heavy' }),
    );
    await typeEstimate('340', SODA);
    expect(await suggestions()).toMatchObject([
      { value: 68, jobs: { length: 3 } },
      { value: 2.04, jobs: { length: 3 } },
    ]);
  });

  test('using a suggestion changes this estimate alone, and keeping it the next like one', async () => {
    const saved = job(harbor, SODA);
    await signInWith(...SODA_JOBS, saved);
    await typeEstimate('340', SODA);
    const offered = await suggestions();
    onSurface(takeSuggestions, offered);
    expect([ratesInUse(), await suggestions()]).toEqual([[68, 2.04], []]);
    await typeEstimate('340', SODA);
    expect(ratesInUse()).toEqual([100, 5]);

    onSurface(takeSuggestions, offered);
    for (const { key } of offered) await estimate.keepRate('first', key);
    for (const [choices, rates] of [
      [SODA, [68, 2.04]],
      [{ ...SODA, complexity: 'flat' }, [150, 2.04]],
      [{ ...SODA, condition: 'heavy' }, [100, 7]],
      [{}, [100, 5]],
    ]) {
      await typeEstimate('340', choices);
      expect(ratesInUse()).toEqual(rates);
    }
    expect((await read(app.findRecord, 'job', saved.id)).total).toBe(681.98);

    await app.removeKeptRate(keptRateId('consumption', { ...SODA, presetId: 'marine' }));
    await typeEstimate('340', SODA);
    expect(ratesInUse()).toEqual([68, 5]);
  });

  test('kept rates, added media and actual figures from two phones sync, and merge by parts', async () => {
    const finished = done(255, null, null);
    const cob = change('mediaType', { name: 'Corn cob', pricePerLb: 0.4 });
    await signInWith(finished, cob);
    const office = await barePhone(await server.signIn(account.email));
    await office.sync();
    await office.edit('job', finished.id, { blastHours: 3 });
    await office.edit('mediaType', cob.id, { name: 'Cob grit' });

    await typeEstimate('100', { mediaTypeId: cob.id });
    onSurface(adjustRate, 'productionRate', '80');
    await estimate.keepRate('first', 'productionRate');
    await app.editJob(finished.id, { mediaUsedLb: 600 });
    await app.editSettings('mediaType', { [cob.id]: { pricePerLb: 0.5 } });
    await until(async () =>
      (await account.records('mediaType')).some(({ payload }) => payload.pricePerLb === 0.5),
    );
    await office.sync();

    expect(await office.find('job', finished.id)).toMatchObject({
      blastHours: 3,
      mediaUsedLb: 600,
      total: 681.98,
    });
    expect(await office.find('mediaType', cob.id)).toMatchObject({
      name: 'Cob grit',
      pricePerLb: 0.5,
    });
    expect(
      await office.find(
        'keptRate',
        keptRateId('production', { ...SODA, mediaTypeId: cob.id, presetId: 'marine' }),
      ),
    ).toMatchObject({
      value: 80,
    });
    await office.db.close();
  });

  test("an added media's name is frozen on a sent document, and outlasts the media", async () => {
    const cob = change('mediaType', { name: 'Corn cob', pricePerLb: 0.4 });
    await signInWith(cob);
    await typeEstimate('100', { mediaTypeId: cob.id });
    await estimate.chooseCustomer(harbor.id);
    const jobId = await estimate.saveEstimate();
    await app.stepJob(jobId, 'send');
    await app.editSettings('mediaType', { [cob.id]: { name: 'Cob grit' } });
    expect((await read(readDocument, jobId, 'estimate')).document.work.surfaces[0].mediaName).toBe(
      'Corn cob',
    );

    await app.removeMedia(cob.id);
    await until(() => !settings().mediaType[cob.id]);
    await estimate.openEstimate({ copyId: jobId });
    expect(quoted().items.first.errors.mediaPrice).toMatch(/^Enter what corn cob costs/);
  });
});

test('editing a Draft keeps its GPS, and the fields that only a newer release knows', async () => {
  const draft = job(harbor, { lat: 33.2, lon: -87.5, permit: 'A-17' });
  await signInWith(draft);
  await estimate.openEstimate({ editId: draft.id });
  onSurface(typeArea, '300');
  estimate.setFields({ siteAddress: '12 Dock Road, Unit 2' });
  await estimate.saveEstimate();
  expect(await read(findRecord, 'job', draft.id)).toMatchObject({
    total: 766.41,
    lat: 33.2,
    lon: -87.5,
    permit: 'A-17',
  });
});

describe('B saves 900 sq ft while A has Edit open', () => {
  const draft = job(harbor);
  const savedSurface = async () => (await read(findRecord, 'job', draft.id)).surfaces[0];

  beforeEach(async () => {
    await signInWith(draft);
    await estimate.openEstimate({ editId: draft.id });
    await account.push([
      repriced(editOf(draft, {}), { surfaces: [surface({ id: 'first', areaSqft: 900 })] }),
    ]);
    app.syncNow();
    await until(async () => (await savedSurface()).areaSqft === 900);
  });

  test('A names the surface and saves: the name and 900', async () => {
    onSurface(withFields, { name: 'Hull' });
    await expect(estimate.saveEstimate()).rejects.toThrow('Check the total, then save.');
    await estimate.saveEstimate();
    expect(await savedSurface()).toMatchObject({ name: 'Hull', areaSqft: 900 });
  });

  test('A changes the area too, and is told before it is overwritten', async () => {
    onSurface(typeArea, '300');
    await expect(estimate.saveEstimate()).rejects.toThrow('the other phone has 900 sq ft.');
    await kill();
    await estimate.openEstimate({ editId: draft.id });
    expect(estimate.useEstimate.getState().draft.clashes).toHaveLength(1);
    await estimate.saveEstimate();
    expect((await savedSurface()).areaSqft).toBe(300);
  });
});

describe('a Draft that another phone adds primer to while its area is being edited', () => {
  const draft = job(harbor);
  const storedJob = async () => (await account.records('job'))[0].payload;

  beforeEach(async () => {
    await signInWith(draft);
    await estimate.openEstimate({ editId: draft.id });
    onSurface(typeArea, '300');
    await account.push([repriced(editOf(draft, {}), { extras: [extra('Primer', 1, 450)] })]);
    app.syncNow();
    await until(async () => (await read(findRecord, 'job', draft.id)).extras.length > 0);
  });

  test('shows the new total before it saves both', async () => {
    await expect(estimate.saveEstimate()).rejects.toThrow('Another phone changed this estimate');
    expect(quoted().price.total).toBe(1253.54);
    await estimate.saveEstimate();
    await until(async () => (await storedJob()).total === 1253.54);
    expect(await storedJob()).toMatchObject({
      surfaces: [{ areaSqft: 300 }],
      extras: [{ description: 'Primer' }],
    });
  });

  test('opens with both after a kill', async () => {
    await kill();
    await estimate.openEstimate({ editId: draft.id });
    expect(quoted().price.total).toBe(1253.54);
  });
});
