import { FORMAT } from '../../rules/records/format.js';
import { hourlyPeriods } from '../support/forecastSource.js';
import { drawPicture } from '../support/pictures.js';
import {
  acceptedJob,
  change,
  crew,
  customer,
  editOf,
  invoice,
  job,
  payment,
} from '../support/records.js';
import { until } from '../support/waiting.js';
import { sharedWorld } from '../support/world.js';

const world = sharedWorld();
const harbor = customer('Harbor Boatyard');
const time = Date.parse('2027-03-02T09:00:00-06:00');
const outdoorToday = () =>
  acceptedJob(harbor, 'scheduled', { scheduledDate: '2027-03-02', lat: 33.211, lon: -87.566 });
const storedJob = async (phone) => (await phone.account.records('job'))[0].payload;

test.each(['America/Los_Angeles', 'Australia/Sydney'])(
  'March 1 survives three saves in %s',
  async (timezoneId) => {
    const phone = await world.ownerWith([harbor, acceptedJob(harbor, 'none')], {
      timezoneId,
      time: Date.parse('2027-02-25T05:00:00Z'),
    });
    await phone.openJob('Harbor Boatyard');
    await phone.setDay('Job date', '2027-03-01');
    for (const notes of ['One', 'Two', 'Three']) {
      await phone.type('Notes', notes);
      await until(async () => (await storedJob(phone)).notes === notes);
    }
    await phone.page.reload();
    await phone.sees('Mon, Mar 1');
    expect((await storedJob(phone)).scheduledDate).toBe('2027-03-01');
  },
);

test('an invoice due today is not overdue at 23:30 in Chicago, and is at midnight', async () => {
  const done = acceptedJob(harbor, 'completed');
  const phone = await world.ownerWith([harbor, done, invoice(done, { dueDate: '2027-03-02' })], {
    time: Date.parse('2027-03-02T23:30:00-06:00'),
  });
  await phone.sees('Nothing overdue');
  await phone.page.clock.fastForward('31:00');
  expect(await phone.role('button', /^Harbor/).innerText()).toContain('1 day late');
});

test('a timer runs through midnight, a clock change and a restart, and warns after 12 hours', async () => {
  const phone = await world.ownerWith([harbor, acceptedJob(harbor, 'none')], {
    time: Date.parse('2027-03-13T20:00:00-06:00'),
  });
  await phone.cutServer(true);
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Start timer');
  await phone.sees('still running');
  await phone.page.clock.fastForward('12:30:00');
  await phone.page.reload();
  await phone.open('Harbor Boatyard');
  await phone.sees('has run for over 12 hours');
  await phone.tap('Stop timer for Me');
  await phone.answer('It stopped just now');
  await phone.seesNo('still running');
  expect(await phone.role('group', 'Me').innerText()).toMatch(
    /12 h 30 min\s+Mar 13, 8:00 PM to Mar 14, 9:30 AM/,
  );
});

test('notes typed fast and offline are all there after a restart', async () => {
  const phone = await world.ownerWith([harbor, job(harbor)]);
  const notes = 'Gate code 4411.\nDog is friendly, bring  water';
  await phone.cutServer(true);
  await phone.openJob('Harbor Boatyard');
  await phone.role('textbox', 'Notes').pressSequentially(notes);
  expect(await phone.typed('Notes')).toBe(notes);
  await phone.tap('Back');
  await phone.openJob('Harbor Boatyard');
  await phone.page.reload();
  await phone.openJob('Harbor Boatyard');
  // Notes that were still a draft are read just after the job.
  await until(() => phone.typed('Notes'));
  expect(await phone.typed('Notes')).toBe(notes);
});

test("another phone's notes show at once, even in a field that is being typed in", async () => {
  const phone = await world.ownerWith([harbor, job(harbor)]);
  await phone.openJob('Harbor Boatyard');
  await phone.type('Notes', 'Gate code');
  await until(async () => (await storedJob(phone)).notes);
  await phone.account.push([
    editOf(
      (await phone.account.records('job'))[0],
      { notes: 'Gate code 4411' },
      { format: FORMAT },
    ),
  ]);
  await phone.setOffline(true);
  await phone.setOffline(false);
  await until(async () => (await phone.typed('Notes')) === 'Gate code 4411');
  await phone.page.keyboard.type('!');
  expect(await phone.typed('Notes')).toContain('4411');
});

test('with the camera denied the picker still works, and its photo can be viewed and removed', async () => {
  const phone = await world.ownerWith([harbor, acceptedJob(harbor, 'in_progress')]);
  await phone.open('Harbor Boatyard');
  await phone.pick('After');
  await phone.tap('Take photo');
  await phone.sees('The camera is turned off for this app.');
  await phone.upload(
    'Choose from library',
    await drawPicture(phone.page, { width: 3000, height: 2000, type: 'jpeg' }),
  );
  await phone.tap('After photo 1');
  expect(
    await until(() => phone.role('img', 'Job photo').evaluate((image) => image.naturalWidth)),
  ).toBe(1600);
  await phone.tap('Remove photo');
  await phone.answer('Remove');
  await phone.role('radio', 'After 0').waitFor();
});

test('a deactivated worker leaves the filter and the pickers, and stays on their jobs', async () => {
  const sam = crew('Sam');
  const phone = await world.ownerWith([
    harbor,
    sam,
    acceptedJob(harbor, 'in_progress', { crewIds: [sam.id] }),
  ]);
  await phone.pick('Sam');
  await phone.tab('Settings');
  await phone.open(/^Crew/);
  await phone.open('Sam');
  await phone.flip('Active');
  await phone.tap('Save');
  await phone.sees('Inactive');
  await phone.tap('Back');
  await phone.tab('Today');
  await until(async () => (await phone.page.getByRole('radio').count()) === 0);
  expect(await phone.role('button', /^Harbor/).innerText()).toContain('Marine · Sam');
});

test.each([
  ['slow', ['hang']],
  ['failing', Array(99).fill(500)],
  ['empty', []],
])(
  'a forecast that is %s leaves Today working, and is never an all-clear',
  async (_name, failures) => {
    Object.assign(world.forecasts, { failures, periods: [], requests: [] });
    const phone = await world.ownerWith([harbor, outdoorToday()], { time });
    await until(() => world.forecasts.requests.length > 0);
    expect(await phone.role('button', /^Harbor/).innerText()).toContain('Forecast unavailable');
  },
);

test('offline, the cached forecast shows with its age', async () => {
  Object.assign(world.forecasts, { failures: [], periods: hourlyPeriods(time) });
  const phone = await world.ownerWith([harbor, outdoorToday()], { time });
  await phone.sees('62 °F');
  await phone.cutServer(true);
  await phone.page.clock.fastForward('04:00:30');
  await phone.page.reload();
  await phone.sees(/^Forecast 4 h \d min old$/);
  expect(await phone.role('button', /^Harbor/).innerText()).toContain('62 °F');
});

test('a new job asks for its date first, and a long one is checked for each of its days', async () => {
  const [humid, wet] = ['2027-03-04T10:00:00-06:00', '2027-03-02T14:00:00-06:00'].map(Date.parse);
  const changes = { [humid]: { rh: 90 }, [wet]: { shortForecast: 'Showers And Thunderstorms' } };
  Object.assign(world.forecasts, {
    failures: [],
    periods: hourlyPeriods(time, (start) => changes[start.getTime()]),
  });
  const quarry = customer('Quarry Works');
  const barge = acceptedJob(harbor, 'none', { areaSqft: 2000, lat: 33.211, lon: -87.566 });
  const other = acceptedJob(quarry, 'scheduled', { scheduledDate: '2027-03-03' });
  const phone = await world.ownerWith([harbor, quarry, crew('Sam'), barge, other], { time });
  await phone.openJob('Harbor Boatyard');
  expect(await phone.role('group', 'Crushed glass to load').innerText()).toContain('200 bags');
  const groundOf = (name) =>
    phone.role('button', name).evaluate((button) => getComputedStyle(button).backgroundColor);
  expect(await groundOf('Complete')).toBe(await groundOf('Add time'));
  expect(await groundOf('Set to today')).not.toBe(await groundOf('Add time'));

  await phone.setDay('Job date', '2026-03-02');
  await phone.sees('Mar 2, 2026 was 365 days ago.');
  await phone.answer('Change it');
  await phone.tap('Set to today');
  await phone.sees('Quarry Works · Wed, Mar 3');
  expect(await phone.page.getByLabel('Last day').inputValue()).toBe('2027-03-04');
  await phone.sees('Flash rust risk Thu, Mar 4');
  expect(await phone.faults()).toEqual([]);

  await phone.tap('Add crew member');
  await phone.type('Name', 'sam');
  await phone.sees('Sam is already on the crew.');
  await phone.page.reload();
  await phone.sees('62 °F · Rain');
  await phone.sees('day 1 of 3');
  await phone.sees('Flash rust risk Thu, Mar 4');
  expect(await phone.faults()).toEqual([]);
});

test('Complete with a timer 5 days old asks when work stopped, and so does an odd answer', async () => {
  const started = acceptedJob(harbor, 'in_progress');
  const timer = change('timeEntry', { jobId: started.id, start: '2027-02-25T14:00:00.000Z' });
  const phone = await world.ownerWith([harbor, started, timer], { time });
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Complete');
  await phone.answer('Say when work stopped');
  await phone.choose('Stopped at', '23:00');
  await phone.tap('Save');
  await phone.sees('That is 15 h 0 min of work in one stretch.');
  await phone.answer('Change it');
  await phone.choose('Stopped at', '16:00');
  await phone.tap('Save');
  await phone.sees('8 h 0 min');
  await phone.tap('Complete');
  await until(async () => (await storedJob(phone)).jobStatus === 'completed');
});

test('the line for what is owed opens the unpaid invoices, with their balances', async () => {
  const done = acceptedJob(harbor, 'completed');
  const billed = [done, invoice(done, { dueDate: '2027-03-09' }), payment(done, 200)];
  const phone = await world.ownerWith([harbor, job(harbor), ...billed], { time });
  await phone.open('$481.98 unpaid, on 1 invoice');
  await phone.sees('$481.98 left of $681.98');
  expect(await phone.role('button', /^Harbor/).count()).toBe(1);
});

test('a job with 500 photos and 300 time entries draws and fetches only those in sight', async () => {
  const long = acceptedJob(harbor, 'in_progress');
  const many = (count, entity, fieldsAt) =>
    Array.from({ length: count }, (_, n) => {
      const at = (hours) => new Date(Date.UTC(2026, 0, 1, n * 2 + hours)).toISOString();
      return change(entity, { jobId: long.id, ...fieldsAt(at) });
    });
  const photos = many(500, 'photo', (at) => ({ phase: 'before', takenAt: at(0) }));
  const entries = many(300, 'timeEntry', (at) => ({ start: at(0), end: at(1) }));
  const phone = await world.ownerWith([harbor, long, ...photos, ...entries], { time });
  const fetched = new Set();
  phone.page.on(
    'request',
    (request) => /\/photos\//.test(request.url()) && fetched.add(request.url()),
  );
  const drawn = (name) => phone.role('button', name).count();
  await phone.open('Harbor Boatyard');
  await phone.role('button', 'Before photo 500').waitFor();
  expect([await drawn(/^Before photo/), await drawn(/^Edit time/)]).toEqual([9, 5]);
  expect(await phone.role('group', 'Time tracked').innerText()).toContain('300 h 0 min');

  await phone.tap('All 500 photos');
  await phone.role('button', 'Before photo 1').waitFor();
  await until(() => fetched.size > 9);
  expect(Math.max(await drawn(/^Before photo/), fetched.size)).toBeLessThan(60);
  expect(await phone.faults()).toEqual([]);
  await phone.tap('Back');
  await phone.tap('All 300 time entries');
  await until(async () => (await drawn(/^Edit time/)) > 5);
  expect(await drawn(/^Edit time/)).toBeLessThan(30);
  expect(await phone.faults()).toEqual([]);
});
