// What is typed outlives the app.
import { FORMAT } from '../../rules/records/format.js';
import { customer, editOf, job } from '../support/records.js';
import { until } from '../support/waiting.js';
import { sharedWorld } from '../support/world.js';

const world = sharedWorld();
const harbor = customer();
const NOTE = 'Gate code 4411. Dog is friendly';

const FORMS = {
  "a job's notes": ['Notes', (phone) => phone.openJob('Harbor')],
  'a plain form': ['Name', (phone) => phone.tab('Customers').then(() => phone.tap('Add customer'))],
  'an estimate': ['Site address', (phone) => phone.tap('New estimate')],
};

/** Half a second is counted in trips to a slow disk, so that a busy machine changes nothing. */
async function typeAndClose({ page, ...phone }, label) {
  await phone.role('textbox', label).focus();
  await page.evaluate(() => (window.spy.delayMs = 5));
  await page.keyboard.type(NOTE, { delay: 60 });
  await page.evaluate(() => (window.spy.tripsLeft = 100));
  await page.waitForTimeout(500);
  await until(() => page.evaluate(() => window.spy.waiting === 0));
  await page.reload();
}

test.each(Object.keys(FORMS))(
  'typed at 60 ms a key on a slow phone, and closed half a second later: %s has all of it',
  async (form) => {
    const [label, open] = FORMS[form];
    const phone = await world.ownerWith([harbor, job(harbor)], { spied: true });
    await open(phone);
    await typeAndClose(phone, label);
    if (label === 'Notes')
      await until(async () => (await phone.account.records('job'))[0].payload.notes === NOTE);
    await open(phone);
    expect(await phone.typed(label)).toBe(NOTE);
  },
);

test("another phone's line, arriving in the middle of a sentence, stands beside it", async () => {
  const phone = await world.ownerWith([harbor, job(harbor)]);
  await phone.openJob('Harbor');
  const stored = async () => (await phone.account.records('job'))[0];
  await phone.role('textbox', 'Notes').focus();
  const typing = phone.page.keyboard.type(NOTE, { delay: 80 });
  await phone.account.push([editOf(await stored(), { notes: 'Bring water' }, { format: FORMAT })]);
  await phone.setOffline(true);
  await phone.setOffline(false);
  await typing;
  const hasBoth = (notes) => notes.split('\n').sort().join() === `Bring water,${NOTE}`;
  await until(async () => hasBoth(await phone.typed('Notes')));
  await until(async () => hasBoth((await stored()).payload.notes));
});
