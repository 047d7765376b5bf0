import { drawPicture } from '../support/pictures.js';
import { SMALL_PHONE } from '../support/browser.js';
import { customer, editOf, job } from '../support/records.js';
import { newEmail } from '../support/server.js';
import { until } from '../support/waiting.js';
import { sharedWorld } from '../support/world.js';

const world = sharedWorld();
const harbor = customer('Harbor Boatyard');

test('a bad email or code gets a message at its field', async () => {
  const phone = await world.openPhone();
  const email = newEmail();
  await phone.type('Email', 'pat at example');
  await phone.tap('Email me a code');
  await phone.sees('Enter one email address');
  await phone.type('Email', email.toUpperCase());
  const code = await world.server.codeAfter(email, () => phone.tap('Email me a code'));
  await phone.type('8-digit code', code === '00000000' ? '11111111' : '00000000');
  await phone.tap('Sign in');
  expect(await phone.page.getByRole('alert').innerText()).toContain('That code is not right.');
  await phone.type('8-digit code', code);
  await phone.tap('Sign in');
  await phone.sees('Business setup');
});

test('an edit that lost to another phone is announced, and can be read in the log', async () => {
  const phone = await world.ownerWith([harbor]);
  await phone.setOffline(true);
  await phone.tab('Customers');
  await phone.open('Harbor Boatyard');
  await phone.type('Billing address', '1 Pier Street');
  await phone.tap('Save');
  await phone.tab('Today');
  const updatedAt = new Date().toISOString();
  await phone.account.push([editOf(harbor, { billingAddress: '9 Mill Lane' }, { updatedAt })]);
  await phone.setOffline(false);
  await phone.open('1 new entry in the conflict log');
  expect(await phone.role('group', 'Customer Harbor Boatyard').innerText()).toMatch(
    /Kept: 9 Mill Lane\s+Replaced: 1 Pier Street/,
  );
  await phone.tap('Back');
  await phone.seesNo('in the conflict log');
});

test('a revoked sign-in keeps working, and syncs after "Sign in to sync"', async () => {
  const phone = await world.ownerWith([harbor, job(harbor)]);
  const { refreshToken } = JSON.parse(
    await phone.page.evaluate(() => localStorage.getItem('session')),
  );
  await world.server.call('POST', '/auth/logout', { body: { refreshToken } });
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Mark as sent');
  await phone.tap('Back');
  await phone.tab('Today');
  await phone.open(/Sign in to sync.*1 change waiting/);
  await phone.type(
    '8-digit code',
    await world.server.codeAfter(phone.account.email, () => phone.tap('Email me a code')),
  );
  await phone.tap('Sign in');
  await phone.sees('Nothing due');
  await phone.seesNo('waiting');
  await until(
    async () => (await phone.account.records('job'))[0].payload.estimateStatus === 'sent',
  );
});

test('signing out erases nothing, and deleting the account erases everything', async () => {
  const phone = await world.ownerWith([harbor, job(harbor)]);
  await phone.tab('Settings');
  await phone.tap('Sign out');
  await phone.answer('Yes, sign out');
  await phone.page.route('**/sync', (route) => route.abort());
  await world.signInByHand(phone, phone.account.email);
  await phone.openJob('Harbor Boatyard');
  await phone.page.unroute('**/sync');
  await phone.tap('Back');

  await phone.tab('Settings');
  await phone.tap('Delete account');
  await phone.answer('Delete everything');
  await world.signInByHand(phone, phone.account.email);
  await phone.sees('Business setup');
  expect((await phone.account.send('GET', '/photos/any')).status).toBe(410);
});

test('a Wi-Fi sign-in page that answers every call is taken for no signal', async () => {
  const phone = await world.ownerWith([harbor, job(harbor)]);
  await phone.page.route(/\/sync|\/photos\//, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Welcome</h1>' }),
  );
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Take photo');
  const picture = await drawPicture(phone.page, { width: 80, height: 60 });
  await Promise.all([
    phone.page.waitForResponse('**/photos/*'),
    phone.upload('Choose from library', picture),
  ]);
  await phone.role('button', 'Before photo 1').waitFor();
  await phone.tap('Back');
  await phone.tab('Today');
  await phone.sees('Offline · 1 change, 1 upload waiting');
  await phone.page.unrouteAll();
  await phone.tab('Settings');
  await phone.tap('Sync now');
  await phone.sees('Everything is synced.');
  const [photo] = await phone.account.records('photo');
  expect((await phone.account.send('GET', `/photos/${photo.id}`)).status).toBe(200);
});

test('a second tab says so, and carries on when the first is closed', async () => {
  const first = await world.ownerWith([harbor, job(harbor)]);
  const second = await world.openPhone(null, { context: first.page.context() });
  await second.sees('The app is open in another tab.');
  await first.page.close();
  await second.openJob('Harbor Boatyard');
  expect(await until(() => second.role('group', 'Total').innerText())).toContain('$681.98');
});

test('ask for a sign-in code and reopen the app: the code box is there', async () => {
  const phone = await world.openPhone(null, { viewport: SMALL_PHONE });
  const email = newEmail();
  await phone.type('Email', email);
  const code = await world.server.codeAfter(email, () => phone.tap('Email me a code'));
  await phone.sees('Send a new code');
  await phone.page.reload();
  await phone.sees(email);

  // Asking again too soon is refused, and the first code can still be typed.
  await phone.tap('Change email');
  await phone.tap('Email me a code');
  await phone.sees('You can ask for another');
  expect(await phone.faults()).toEqual([]);
  await phone.type('8-digit code', code);
  await phone.tap('Sign in');
  await phone.sees('Business setup');
});

test('Delete account on a slow signal shows a busy screen, and a failure says so', async () => {
  const phone = await world.ownerWith([harbor, job(harbor)], { viewport: SMALL_PHONE });
  const held = [];
  await phone.page.route('**/account', (route) => held.push(route));
  const askToDelete = async () => {
    await phone.tab('Settings');
    await phone.tap('Delete account');
    await phone.answer('Delete everything');
    await phone.sees('Deleting your account.');
    return until(() => held.pop());
  };
  const first = await askToDelete();
  expect(await phone.page.getByRole('button').count()).toBe(0);
  expect(await phone.faults()).toEqual([]);
  await first.abort();
  await phone.sees('The server cannot be reached.');

  await (await askToDelete()).continue();
  await phone.sees('Email me a code');
});

test('the banner names a full server, and records from a newer version', async () => {
  const phone = await world.ownerWith([harbor, job(harbor)], { viewport: SMALL_PHONE });
  const error = "The server's disk is full. Ask whoever runs it to free some space.";
  await phone.page.route('**/sync', (route) => route.fulfill({ status: 507, json: { error } }));
  await phone.tab('Settings');
  await phone.tap('Sync now');
  await phone.sees(error);
  expect(await phone.faults()).toEqual([]);

  await phone.page.unrouteAll();
  await phone.page.route('**/sync', async (route) => {
    const json = await (await route.fetch()).json();
    json.changes.push({ ...job(harbor), number: 2, payload: { madeBy: 'a later release' } });
    await route.fulfill({ json });
  });
  await phone.tap('Sync now');
  await phone.sees('Update the app to see this');
  await phone.seesNo(/disk is full|Everything is synced/);
  expect(await phone.faults()).toEqual([]);
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a save on a full disk says that the storage is full', async () => {
  const phone = await world.ownerWith([harbor, job(harbor)]);
  await phone.openJob('Harbor Boatyard');
  const browser = await phone.page.context().newCDPSession(phone.page);
  const origin = world.server.url;
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await phone.tap('Mark as sent');
  await phone.sees("This phone's storage is full.");
  await browser.send('Storage.overrideQuotaForOrigin', { origin });
  await phone.tap('Mark as sent');
  await until(async () => (await phone.account.records('job'))[0].payload.sentDate);
});
