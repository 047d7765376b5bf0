// What a native build would be given, as Expo's own tools work it out with no SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from '../support/folders.js';

const pkg = JSON.parse(readFileSync('package.json'));

// A copy, so that the developer's own .env is neither read nor written.
const project = scratchFolder();

const ask = (tool, ...args) =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [path.resolve('node_modules/expo/bin', tool), ...args, '--json'],
      {
        cwd: project,
        env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: 'pipe',
      },
    ),
  );

let config, ios, android;
beforeAll(() => {
  for (const name of ['package.json', 'app.config.js', 'assets', 'scripts'])
    cpSync(name, path.join(project, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
  writeFileSync(path.join(project, '.env'), 'BACKEND_URL=https://blasting.example.com/\n');
  config = ask('cli', 'config', '--type', 'introspect');
  ({ ios, android } = config._internal.modResults);
});

test("the server's address comes from .env, without its last slash", () => {
  expect(config.extra.backendUrl).toBe('https://blasting.example.com');
});

test("the app has the package's version", () => {
  expect(ios.infoPlist.CFBundleShortVersionString).toBe(pkg.version);
});

test('iOS starts in a scene, as a build with Xcode 27 must', () => {
  expect(JSON.stringify(ios.infoPlist.UIApplicationSceneManifest)).toMatch(
    'EXExpoAppSceneDelegate',
  );
});

test('a free Apple account can sign it, since it asks for no entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test('each purpose text that the App Store looks for is there, motion included', () => {
  const texts = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(texts.sort()).toEqual(
    ['Camera', 'LocationWhenInUse', 'Motion', 'PhotoLibrary'].map(
      (use) => `NS${use}UsageDescription`,
    ),
  );
});

test('iOS will say whether it can call, so that Cancel is not taken for a missing app', () => {
  expect(ios.infoPlist.LSApplicationQueriesSchemes).toContain('tel');
});

// `expo config` starts from a made-up Info.plist that allows any address. A build starts from this one.
test("Expo's iOS template allows plain HTTP to local hosts alone, as addressProblem assumes", () => {
  const plist = execFileSync('tar', [
    '-xzOf',
    'node_modules/expo/template.tgz',
    'package/ios/HelloWorld/Info.plist',
  ]);
  expect(String(plist)).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  expect(String(plist)).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true\/>/);
});

test('iOS may run the background task', () => {
  expect(ios.infoPlist).toMatchObject({
    UIBackgroundModes: expect.arrayContaining(['processing']),
    BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
  });
});

test("both systems keep the app light in the phone's dark mode", () => {
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Light');
  expect(android.strings.resources.string).toContainEqual({
    $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
    _: 'light',
  });
});

test('Android does not ask to draw over other apps, or to record sound', () => {
  const removed = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  expect(removed.sort()).toEqual([
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
  ]);
});

test.each([
  ['ios', 'apple'],
  ['android', 'android'],
])('%s links the same native modules as if every library were a dependency', (system, family) => {
  const { dependencies, devDependencies, ...rest } = pkg;
  function linkedWith(manifest) {
    writeFileSync(path.join(project, 'package.json'), JSON.stringify(manifest));
    const { modules } = ask('autolinking', 'resolve', '--platform', family);
    const others = ask('autolinking', 'react-native-config', '--platform', system).dependencies;
    return [...modules.map(({ packageName }) => packageName), ...Object.keys(others)].sort();
  }
  const linked = linkedWith(pkg);
  expect(linked).toEqual(
    expect.arrayContaining(['expo-sqlite', 'expo-system-ui', 'react-native-screens']),
  );
  expect(linked).toEqual(
    linkedWith({ ...rest, dependencies: { ...dependencies, ...devDependencies } }),
  );
});
