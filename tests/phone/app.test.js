// The real screens under the iOS and Android presets, on a real SQLite and the real server.
import { readdirSync, readFileSync } from 'node:fs';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Linking,
  Modal,
  Platform,
  ScrollView,
} from 'react-native';
import App from '../../App';
import { http } from '../../api/http';
import { addDays, dayOf, formatDay } from '../../rules/text/days';
import { requestCode, resumeSession, signInWithCode, signOut } from '../../services/session';
import { startMailServer } from '../support/mailServer';
import { acceptedJob, customer, job, pricedBusiness, TINY_PNG } from '../support/records';
import { newEmail, startServer } from '../support/server';
import { newDevice } from '../support/standIns/device';

configure({ asyncUtilTimeout: 20_000 });

const harbor = customer('Harbor Boatyard', { email: 'yard@example.com' });

let mail, server, device, account;
beforeAll(async () => {
  // The app runs on real time and real I/O here, so its updates come outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  mail = await startMailServer();
  server = await startServer({ SMTP_URL: mail.url });
  http.defaults.baseURL = server.url;
});
afterAll(() => Promise.all([server.stop(), mail.stop()]));
beforeEach(async () => {
  device = newDevice(server.url);
  await resumeSession();
});
afterEach(() => act(signOut));

const sees = async (words) => (await screen.findAllByText(words))[0];
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const tap = async (name, role = 'button') =>
  void fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
const onServer = (entity, expected) =>
  waitFor(async () => expect(await account.records(entity)).toMatchObject(expected));

async function choose(label, value) {
  if (Platform.OS === 'ios') await tap(new RegExp(`^${label}:`));
  const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label);
  fireEvent(picker, 'valueChange', value);
  if (Platform.OS === 'ios') await tap('Done');
}

async function pickDay(label, date) {
  await tap(new RegExp(`^${label}:`));
  if (Platform.OS === 'android')
    return act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
  return tap('Done');
}

async function openWith(...records) {
  account = await server.signIn();
  await account.push([...pricedBusiness(), harbor, ...records]);
  await signInWithCode(
    account.email,
    await server.codeAfter(account.email, () => requestCode(account.email)),
  );
  render(<App />);
  await sees('New estimate');
}

async function openJob(record) {
  await openWith(record);
  await tap('Jobs', 'tab');
  await tap(/Harbor Boatyard/);
  await sees('Delete job');
}

test('from signing in to a saved, numbered estimate', async () => {
  const email = newEmail();
  render(<App />);
  await type('Email', email);
  await type(
    '8-digit code',
    await server.codeAfter(email, () => tap('Email me a code').then(() => sees('Send a new code'))),
  );
  await tap('Sign in');
  await type('Business name', 'Gulf Coast Blasting');
  await tap('Choose logo');
  await sees('Change logo');
  expect(device.lastScaled).toEqual({ width: 384, height: 288, format: 'png' });
  for (const [label, text] of Object.entries({
    'Labor rate': '80',
    'Travel fee': '50',
    Markup: '20',
  }))
    await type(label, text);
  await tap('Save and start');
  await sees('No work yet');

  await tap('New estimate');
  await tap(/^Commercial/, 'radio');
  await tap(/^Light/, 'radio');
  await choose('Blast media', 'glass-bead');
  await type('Area in sq ft', '100');
  await type('Price of glass bead', '.50');
  await sees('300 lb · 0.75 h');
  await sees('$312.00');
  await tap("I'm at the site: use GPS");
  await sees('GPS 33.2110,-87.5660');
  await tap(/^Customer:/);
  await type('Search customers', 'Main Street Lofts');
  await tap('New customer');
  await tap('Save');
  await sees('Estimate 1');

  account = await server.signIn(email);
  await onServer('job', [
    { number: 1, payload: { total: 312, subtotal: 260, mediaTypeId: 'glass-bead', lat: 33.211 } },
  ]);
  const [{ payload }] = await account.records('business');
  await waitFor(async () =>
    expect((await account.send('GET', `/photos/${payload.logoId}`)).body).toEqual(TINY_PNG),
  );
  expect(impactAsync).toHaveBeenCalled();
});

test('the number pad can be closed, and the total sits above it', async () => {
  await openWith();
  await tap('New estimate');
  expect((await screen.findByLabelText('Area in sq ft')).props).toMatchObject({
    inputMode: 'decimal',
    enterKeyHint: 'done',
  });
  const avoider = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
  expect(avoider.props.behavior).toBe('padding');
  expect(avoider.findAllByProps({ 'aria-label': 'Live total' })).not.toEqual([]);
});

test('the PDF is printed on US Letter, then shared or mailed', async () => {
  await openJob(job(harbor));
  await tap('Send PDF');
  await tap('Share');
  await sees('Mark as sent?');
  expect(device.printed).toMatchObject([
    { width: 612, height: 792, margins: { left: 48 }, textZoom: 100 },
  ]);
  expect(device.printed[0].html.match(/@page {[^}]*margin: (\w+)/g).at(-1)).toMatch(
    Platform.OS === 'ios' ? /auto$/ : /48pt$/,
  );
  expect(device.shared).toMatchObject([
    { uri: expect.stringMatching(/Estimate-1\.pdf$/), mimeType: 'application/pdf' },
  ]);
  expect(readFileSync(device.shared[0].uri, 'utf8')).toMatch(/^%PDF-[^]*\$681\.98/);
  expect(screen.UNSAFE_getByType('WebView').props).toMatchObject({
    javaScriptEnabled: false,
    source: { html: expect.stringContaining('$681.98') },
  });
  await tap('Not yet');
  await tap('Send');
  await sees(/^Emailed/);
  expect(mail.to('yard@example.com')[0].attachments[0].content.toString()).toContain('$681.98');
});

test('a date is picked as a day, a payment method from the picker, and an odd date is asked about', async () => {
  const tomorrow = addDays(dayOf(Date.now()), 1);
  await openJob(acceptedJob(harbor, 'none'));
  await pickDay('Job date', new Date(`${tomorrow}T23:30`));
  await sees(formatDay(tomorrow));
  await tap('Complete');
  await tap('Create invoice');
  await sees('Mark paid');
  await choose('Paid by', 'zelle');
  await pickDay('Paid on', new Date(2015, 2, 2, 0, 10));
  await tap('Mark paid');
  await tap('Change it');
  await tap('Mark paid');
  await tap('Save anyway');
  await sees('Paid by Zelle on Mar 2, 2015');
  await onServer('job', [{ payload: { scheduledDate: tomorrow } }]);
});

test('a camera shot follows how the phone is held, and is scaled down, stored and uploaded', async () => {
  await openJob(job(harbor));
  await tap('Take photo');
  await sees('Choose from library');
  await tap('Take photo');
  await sees('1 saved');
  expect(screen.UNSAFE_getByType(CameraView).props.responsiveOrientationWhenOrientationLocked).toBe(
    true,
  );
  expect(readdirSync(`${device.cache}/Camera`)).toEqual([]);
  expect(device.lastScaled).toEqual({ width: 1600, height: 1200, format: 'jpeg' });
  await onServer('photo', [{ payload: { phase: 'before' } }]);
});

test('each denied permission says what to do instead', async () => {
  device.deniesAll = true;
  await openJob(acceptedJob(harbor, 'none'));
  await tap('Use my location');
  await sees(/Location is turned off for this app. Allow it/);
  await tap('Take photo');
  await sees('The camera is turned off for this app.');
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await tap('Choose from library');
  await screen.findByRole('button', { name: 'Before photo 1' });
  await tap('Back');
  await tap('Settings', 'tab');
  await tap('Reminders', 'switch');
  await sees(/Notifications are off for this app/);
});

test("the system's back button asks before it drops a change, and the first tap answers", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openWith();
  await tap('Settings', 'tab');
  await tap(/Media prices/);
  await type('Garnet', '0.45');
  act(() => void listen.mock.lastCall[1]());
  await sees('Save changes');
  // A scroll view at its default spends a tap on closing the keyboard, even from behind the dialog.
  expect(screen.UNSAFE_getByType(Modal).findAllByType(ScrollView)).toHaveLength(1);
  for (const { props } of screen.UNSAFE_getAllByType(ScrollView))
    expect(props.keyboardShouldPersistTaps).toBe('handled');
  await tap('Save changes');
  await sees('Reminders');
  await onServer('mediaType', [{}, {}, { id: 'garnet', payload: { pricePerLb: 0.45 } }]);
});

test("a step's second tap is ignored for 1.2 s, unless it is elsewhere or the list was scrolled", async () => {
  await openJob(job(harbor));
  const tapAt = async (name, timestamp, pageY = 500) =>
    fireEvent.press(await screen.findByRole('button', { name }), {
      nativeEvent: { pageX: 100, pageY, timestamp },
    });
  await tapAt('Mark as sent', 1000);
  await tapAt('Mark accepted', 2150, 535);
  await tapAt('Mark declined', 2160, 545);
  await sees('Declined');
  fireEvent(screen.UNSAFE_getAllByType(ScrollView).at(-1), 'scrollBeginDrag');
  await tapAt('Back to Sent', 2200, 545);
  await tapAt('Mark accepted', 3410, 545);
  await sees('Needs a date');
});

test('a screen reader hears the total once typing pauses, an error, and a refusal', async () => {
  const said = () =>
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words);
  const hears = (words) =>
    waitFor(() => expect(said()).toContainEqual(expect.stringMatching(words)));
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  device.deniesAll = true;
  await openWith();
  await tap('New estimate');
  await tap(/^Marine/, 'radio');
  const area = await screen.findByLabelText('Area in sq ft');
  for (const text of ['2', '25', '255']) fireEvent.changeText(area, text);
  await hears(/\$681\.98/);
  expect(said().filter((words) => words.includes('$'))).toHaveLength(1);
  await tap('Save');
  await hears(/Choose a customer/);
  await tap("I'm at the site: use GPS");
  await hears(/Location is turned off/);
});

test('a field is brought into view again once the keyboard is up', async () => {
  await openWith();
  await tap('New estimate');
  const field = await screen.findByLabelText('Site address');
  const scroller = screen.UNSAFE_getAllByType(ScrollView).findLast(({ props }) => props.onLayout);
  const { measureLayout, scrollTo } = scroller.instance;
  measureLayout.mockImplementation((_within, done) => done(0, 1500, 390, 100));
  fireEvent(field, 'focus');
  scroller.props.onLayout({ nativeEvent: { layout: { height: 400 } } });
  await waitFor(() => expect(scrollTo).toHaveBeenLastCalledWith({ y: 1212, animated: false }));
  // iOS stopped that scroll short.
  scroller.props.onScroll({ nativeEvent: { contentOffset: { y: 900 } } });
  scrollTo.mockClear();
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } });
  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 1212, animated: false }));
  measureLayout.mockReset();
});

test('a key redraws its own field, and no other', async () => {
  await openWith();
  await tap('Settings', 'tab');
  await tap(/^Business/);
  await type('Markup', '2');
  // A field makes this handler anew each time that it is drawn.
  const drawings = () =>
    ['Markup', 'Labor rate', 'Business name'].map(
      (label) => screen.getByLabelText(label).props.onChangeText,
    );
  await screen.findByDisplayValue('2');
  const before = drawings();
  await type('Markup', '25');
  await screen.findByDisplayValue('25');
  expect(drawings().map((now, index) => now !== before[index])).toEqual([true, false, false]);
});
