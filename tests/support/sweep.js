// Finds every control that can be reached by tapping, and taps each one twice.
import { isDeepStrictEqual } from 'node:util';
import { aimAtControl, lookAtScreen } from './spies.js';
import { pause } from './waiting.js';

const GAPS_MS = [150, 600];

// Controls that differ only in a figure, such as the rows of a list, are one control.
const nameOf = ({ route, dialog }, { role, label }) =>
  `${role === 'tab' ? 'Tabs' : (dialog ?? route)} > ${label}`.replace(/\d[\d,.]*/g, '#');

// Those that tend to leave the rest in place go first, which saves starting again.
const ORDER = [
  /> (Cancel|Close|Keep editing)$/,
  /^(?!.*> (Save|Mark|Delete|Sign out|Back$)|Tabs)/,
  /./,
];

/**
 * `open()` gives a phone on the screen to start from, the same each time. `repeats(name)` says that
 * a control is meant to act twice. It adds to the sets of controls `seen` and `swept` and of `routes`, and
 * resolves to the first few faults.
 *
 * The app settles after the first tap, so that the most has moved under the finger. The second taps
 * then follow, stamped 0.15 s and 0.6 s after the first, and must change nothing.
 */
export async function sweep(open, { repeats, seen, swept, routes }) {
  const faults = [];
  // Two ways to each control, from its earliest sighting: the taps that each uncovered the next, and all of them.
  const ways = new Map();
  let phone, screen, names, taps;
  const isNew = (name) => !swept.has(name);

  async function look(holdsTimers) {
    screen = await phone.page.evaluate(lookAtScreen, holdsTimers);
    routes.add(screen.route);
    names = screen.controls.map((control) => nameOf(screen, control));
    const short = taps.length > 0 ? [...ways.get(taps.at(-1)).short, taps.at(-1)] : [];
    for (const name of names) seen.add(name);
    for (const name of names)
      if (!(ways.get(name)?.whole.length <= taps.length))
        ways.set(name, { short, whole: [...taps] });
  }

  async function tap(name, holdsTimers) {
    const place = await phone.page.evaluate(aimAtControl, names.indexOf(name));
    // A dialog may have come up since the last look.
    if (!place) return look().then(() => null);
    const touch = { ...place, time: Date.now() };
    await phone.tapAt(touch);
    taps.push(name);
    await look(holdsTimers);
    return touch;
  }

  async function follow(way) {
    for (const step of way) if (names.includes(step)) await tap(step);
  }

  /** Starts again and makes these taps. Says whether the control is then on the screen. */
  async function reach(name, way) {
    phone = await open();
    taps = [];
    await look();
    await follow(way);
    return names.includes(name);
  }

  async function changedBySecondTaps(name, { patient } = {}) {
    const touch = await tap(name, !patient);
    if (patient) await pause(1500).then(() => look(true));
    if (!touch || repeats(name)) return [];
    const once = screen.state;
    for (const gap of GAPS_MS)
      await phone.tapAt({ ...touch, time: touch.time + gap, clickCount: 2 });
    await look();
    return Object.keys(once).filter((key) => !isDeepStrictEqual(once[key], screen.state[key]));
  }

  async function test(name) {
    swept.add(name);
    const before = [...taps];
    if ((await changedBySecondTaps(name)).length === 0) return;
    // A picture may have come between the two looks. A real fault comes again.
    const changed = (await reach(name, before))
      ? await changedBySecondTaps(name, { patient: true })
      : [];
    if (changed.length > 0) faults.push(`${name}: a second tap changed ${changed.join(', ')}`);
  }

  /** Goes back to the screen or dialog that a control left, if that has more to test. */
  async function testAndReturn(name) {
    const { route, dialog } = screen;
    const hasMore = names.some((other) => other !== name && isNew(other) && !repeats(other));
    await test(name);
    if (hasMore && screen.route !== route) await follow([`${screen.route} > Back`]);
    else if (hasMore && dialog && !screen.dialog) await follow(ways.get(name).short.slice(-1));
  }

  /** Goes on for as long as a new control is on the screen, or the way to one starts or ends here. */
  async function testAround() {
    const sought = new Set();
    while (faults.length < 3) {
      const [name] = ORDER.flatMap((kind) => names.filter((one) => isNew(one) && kind.test(one)));
      if (name) {
        await testAndReturn(name);
        continue;
      }
      const left = [...ways].filter(
        ([other]) => isNew(other) && !repeats(other) && !sought.has(other),
      );
      const near = left.find(([, { short }]) => names.includes(short.at(-1)));
      const [other, way] = near ?? left.find(([, { short }]) => names.includes(short[0])) ?? [];
      if (!other) return;
      sought.add(other);
      await follow(near ? way.short.slice(-1) : way.short);
    }
  }

  await reach(null, []);
  await testAround();
  for (const [name, { short, whole }] of ways) {
    if (!isNew(name) || repeats(name) || faults.length >= 3) continue;
    if ((await reach(name, short)) || (await reach(name, whole))) {
      await test(name);
      await testAround();
    }
  }
  return faults;
}
