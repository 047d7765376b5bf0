// Every control on every screen is tapped twice, offline. The sweep finds them by itself, so a new
// one needs a line here only if it takes typing or a new kind of record to appear.
import { FORMAT } from '../../rules/records/format.js';
import { addDays, dayOf } from '../../rules/text/days.js';
import { PHONE_CONTEXT, SCREEN_NAMES } from '../support/browser.js';
import {
  acceptedJob,
  business,
  change,
  crew,
  customer,
  editOf,
  extra,
  invoice,
  job,
  payment,
  pricedBusiness,
  repriced,
  surface,
} from '../support/records.js';
import { beamsBid } from '../support/sampleJobs.js';
import { sweep } from '../support/sweep.js';
import { sharedWorld } from '../support/world.js';

const world = sharedWorld();
const today = dayOf(Date.now());
const daysAgo = (days, hour = 15) => `${addDays(today, -days)}T${hour}:00:00Z`;

const REPEATS = /> (Back|(Less|More) markup)$|^Camera > Take photo$/;

const harbor = customer('Harbor Boatyard', { email: 'yard@example.com', phone: '251-555-0142' });
const [sam, lee] = [crew('Sam'), crew('Lee')];
const working = acceptedJob(harbor, 'in_progress', {
  scheduledDate: today,
  lat: 33,
  lon: -87,
  crewIds: [sam.id, lee.id],
});
const calledOff = acceptedJob(harbor, 'none', { calledOffDate: today });
const billed = acceptedJob(harbor, 'completed');
const RECORDS = [
  ...pricedBusiness(),
  harbor,
  sam,
  lee,
  repriced(job(harbor), {
    surfaces: [
      surface({ name: 'Hull' }),
      surface({ name: 'Deck', consumptionRate: 6, adjustedRates: ['consumptionRate'] }),
    ],
    extras: [extra('Primer', 1, 100), extra('Masking', 1, 50)],
  }),
  {
    ...beamsBid(job(harbor, { estimateStatus: 'sent', sentDate: addDays(today, -10) })),
    format: FORMAT,
  },
  working,
  change('timeEntry', {
    jobId: working.id,
    crewId: sam.id,
    start: daysAgo(2),
  }),
  ...Array.from({ length: 10 }, (_, n) => [
    change('photo', { jobId: working.id, phase: 'before', takenAt: daysAgo(n + 3) }),
    change('timeEntry', { jobId: working.id, start: daysAgo(n + 3), end: daysAgo(n + 3, 16) }),
  ]).flat(),
  payment(working, 100),
  calledOff,
  payment(calledOff, 100),
  billed,
  invoice(billed),
  payment(billed, 200),
];

let device;
beforeAll(async () => {
  const account = await world.server.signIn();
  await account.push([...RECORDS, editOf(lee, { phone: '555-0101' })]);
  await (await world.server.signIn(account.email)).push([editOf(lee, { phone: '555-0102' })]);
  device = await world.server.signIn(account.email);
});

/** Gives a way to open a phone at the same start each time. A reload is quicker than a new phone. */
function rehearsing(openPhone) {
  const stored = ({ page }) => page.evaluate(() => JSON.stringify({ ...localStorage }));
  let phone, atFirst;
  return async () => {
    if (!phone || (await stored(phone)) !== atFirst) {
      phone = await openPhone({ spied: true, permissions: ['camera'] });
      phone.page.on('filechooser', () => {});
      await phone.cutServer(true);
      await phone.page.evaluate(() => sessionStorage.setItem('rehearsal', 'yes'));
      atFirst = await stored(phone);
    }
    await phone.page.reload();
    await phone.page
      .getByTestId(/^screen:(?!Waiting)/)
      .first()
      .waitFor();
    return phone;
  };
}

async function openOn(words, account, options) {
  const phone = await world.openPhone(account, options);
  await phone.sees(words);
  return phone;
}

async function openWithSync(answer, words, options) {
  const context = await world.browser.newContext(PHONE_CONTEXT);
  await context.route('**/sync', answer);
  return openOn(words, await world.server.signIn(), { ...options, context });
}

async function withNewerBusiness(route) {
  const json = await (await route.fetch()).json();
  await route.fulfill({ json: { ...json, changes: [business({ currency: 'CAD' })] } });
}

const STARTS = {
  Today: (options) => openOn('New estimate', device, options),
  setup: async (options) => openOn('Save and start', await world.server.signIn(), options),
  'the first pull': (options) => openWithSync((route) => route.abort(), 'Getting your', options),
  'records of a newer app': (options) => openWithSync(withNewerBusiness, 'Update the app', options),
};

const progress = {
  repeats: (name) => REPEATS.test(name),
  seen: new Set(),
  swept: new Set(),
  routes: new Set(),
};

test.each(Object.keys(STARTS))(
  'from %s on, two taps on any control leave the same records and screen as one',
  async (start) => expect(await sweep(rehearsing(STARTS[start]), progress)).toEqual([]),
  900_000,
);

// Its way depends a little on timing, so now and then a control that it saw is not found again.
test('the sweep missed next to nothing', () => {
  const { seen, swept, routes, repeats } = progress;
  const missed = [...seen].filter((name) => !swept.has(name) && !repeats(name));
  const unvisited = SCREEN_NAMES.filter((name) => name !== 'Waiting' && !routes.has(name));
  if (process.env.SHOTS) console.log(swept.size, missed, unvisited);
  expect(swept.size).toBeGreaterThan(200);
  expect(missed.slice(swept.size / 10)).toEqual([]);
  expect(unvisited.slice(2)).toEqual([]);
});
