import { blankForm, formEditing } from '../../rules/form/estimateForm.js';
import { readEstimate } from '../../rules/form/readEstimate.js';
import * as sites from '../../rules/form/customerAndSite.js';
import { boat, savedJob, settings } from '../support/estimateForms.js';

const [harbor, ridge] = ['harbor', 'ridge'].map((id) => ({ id, taxExempt: false }));
const dock = { siteAddress: '12 Dock Road', lat: 33.2, lon: -87.5 };
const farm = { siteAddress: '4 Mill Lane', lat: 34, lon: -86 };
const here = { lat: 1, lon: 2 };
const returning = sites.chooseCustomer(blankForm(), harbor, dock);
const editing = formEditing(
  savedJob({ ...sites.standAtSite(boat, dock), siteAddress: dock.siteAddress }),
  settings,
);

test('adding ", Unit 2" to a saved address keeps its coordinates', () => {
  expect(savedJob({ ...editing, siteAddress: '12 Dock Road, Unit 2' })).toMatchObject({
    lat: 33.2,
    lon: -87.5,
  });
});

test('another address is not saved until the owner says whether the coordinates hold', () => {
  const moved = { ...editing, siteAddress: '112 Dock Road' };
  expect(readEstimate(moved, settings)).toMatchObject({
    fields: null,
    errors: { location: 'Keep the GPS location, or remove it.' },
  });
  expect(savedJob(sites.keepLocation(moved)).lat).toBe(33.2);
  expect(savedJob(sites.clearLocation(moved)).lat).toBeNull();
});

test('with Use my location on, a returning customer brings their last site, whichever comes first', () => {
  const nearby = sites.standNearSite(blankForm(), here);
  expect(sites.chooseCustomer(nearby, harbor, dock)).toMatchObject(dock);
  expect(sites.standNearSite(returning, here)).toMatchObject(dock);
  expect(sites.chooseCustomer(nearby, ridge, null)).toMatchObject(here);
});

test('a fix that the owner asked for outlasts choosing the customer, as does a typed address', () => {
  const asked = sites.standAtSite(blankForm(), here);
  expect(sites.chooseCustomer(asked, harbor, dock)).toMatchObject(here);
  expect(sites.chooseCustomer({ ...asked, siteAddress: 'Back lot' }, harbor, dock)).toMatchObject({
    siteAddress: 'Back lot',
    ...here,
  });
});

test("changing a Draft's customer brings the new customer's site", () => {
  expect(sites.chooseCustomer(editing, ridge, farm)).toMatchObject(farm);
  expect(sites.chooseCustomer(editing, harbor, farm)).toMatchObject(dock);
});

test("one customer's address never passes to another", () => {
  const none = { siteAddress: '', lat: null };
  expect(sites.chooseCustomer(returning, ridge, null)).toMatchObject(none);
  expect(
    sites.startCustomer({ ...returning, siteAddress: '12 Dock Road, Unit 2' }, 'new', ''),
  ).toMatchObject(none);
  expect(sites.chooseCustomer(sites.standAtSite(returning, here), ridge, null)).toMatchObject({
    siteAddress: '',
    ...here,
  });
});

test('a half-typed new customer is kept when New customer is tapped again, even after choosing another', () => {
  const typed = { name: 'Classic A', email: 'jo@', phone: '' };
  const half = { ...sites.startCustomer(blankForm(), 'new', ''), newCustomer: typed };
  expect(sites.startCustomer(half, 'other', '')).toEqual(half);
  expect(
    sites.startCustomer(sites.chooseCustomer(half, harbor, dock), 'other', 'cla').newCustomer,
  ).toEqual(typed);
});

test.each([
  ['(251) 555-0142', 'phone'],
  ['jo@example.com', 'email'],
  ['4 Seasons', 'name'],
])('a search for %p starts a customer with that %s', (search, field) => {
  expect(sites.startCustomer(blankForm(), 'new', search).newCustomer).toEqual({
    name: '',
    email: '',
    phone: '',
    [field]: search,
  });
});

test('tax follows the customer who is chosen or typed in', () => {
  const exempt = sites.chooseCustomer(
    { ...boat, adjusted: { taxPct: '6' } },
    { ...ridge, taxExempt: true },
    null,
  );
  expect(savedJob(exempt).total).toBe(630);
  // The tax that was typed has waited.
  expect(savedJob(sites.chooseCustomer(exempt, harbor, null)).total).toBe(667.8);
  const typed = sites.startCustomer(exempt, 'new', 'County');
  expect(savedJob(typed).total).toBe(667.8);
});

test('type a tax, then add a new customer who is Tax exempt: 0%', () => {
  const typed = sites.startCustomer({ ...boat, adjusted: { taxPct: '6' } }, 'new', 'County');
  const exempt = sites.typeCustomer(typed, { taxExempt: true });
  expect(savedJob(exempt)).toMatchObject({ taxPct: 0, taxExempt: true, total: 630 });
  expect(savedJob(sites.typeCustomer(exempt, { taxExempt: false })).total).toBe(667.8);
});

test('abandon a new customer, search another name, New customer: the name that was searched', () => {
  const abandoned = sites.typeCustomer(sites.startCustomer(boat, 'a', 'Jo Banks'), {
    email: 'jo@example.com',
  });
  for (const form of [abandoned, sites.chooseCustomer(abandoned, ridge, null)]) {
    const next = sites.startCustomer(form, 'b', 'Sam Ortiz');
    expect(next.newCustomer).toEqual({ name: 'Sam Ortiz', email: '', phone: '' });
    expect(sites.startCustomer(next, 'c', 'banks').newCustomer).toEqual(abandoned.newCustomer);
  }
});

test('Slip 14 is not at Slip 1', () => {
  const slip = sites.chooseCustomer(blankForm(), harbor, { ...dock, siteAddress: 'Slip 1' });
  const doubts = (siteAddress) => sites.isLocationInDoubt({ ...slip, siteAddress });
  expect(['Slip 14, Kemah Marina', 'slip 1,north side'].map(doubts)).toEqual([true, false]);
});
