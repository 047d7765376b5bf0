// Each function runs inside the page, so it stands alone.

/**
 * Stands between the app and all that outlasts its screen. `window.spy.effects` lists each write to
 * the database, and each link or print that would have left the app. `waiting` counts the calls and the
 * trips to the database that are under way. A test may slow each trip by `delayMs`, or allow only `tripsLeft` more.
 *
 * Once the session has `rehearsal` set, each load of the page is offline and commits nothing, so
 * that the next load starts from the same records.
 */
export function installSpy() {
  const spy = { effects: [], waiting: 0, delayMs: 0, tripsLeft: Infinity };
  window.spy = spy;
  const isRehearsal = Boolean(sessionStorage.getItem('rehearsal'));
  const nested = {
    BEGIN: 'SAVEPOINT never; SAVEPOINT write',
    COMMIT: 'RELEASE write',
    ROLLBACK: 'ROLLBACK TO write; RELEASE write',
  };
  if (isRehearsal) Object.defineProperty(navigator, 'onLine', { value: false });
  window.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', () => (spy.waiting -= 1));
    }
    postMessage(message) {
      const source = message.data?.source ?? '';
      if (/^\s*(INSERT|REPLACE|UPDATE|DELETE)/.test(source)) spy.effects.push(source.slice(0, 40));
      if (isRehearsal && source in nested) message.data.source = nested[source];
      if (spy.tripsLeft <= 0) return;
      spy.tripsLeft -= 1;
      spy.waiting += 1;
      if (spy.delayMs) setTimeout(() => super.postMessage(message), spy.delayMs);
      else super.postMessage(message);
    }
  };
  // The browser's own answers come late, and the app would look still before they did.
  navigator.permissions.query = async () => ({ state: 'granted' });
  navigator.geolocation.getCurrentPosition = (found) =>
    found({ coords: { latitude: 33.2, longitude: -87.5 }, timestamp: Date.now() });
  for (const name of ['getUserMedia', 'enumerateDevices']) {
    const ask = navigator.mediaDevices[name].bind(navigator.mediaDevices);
    navigator.mediaDevices[name] = (...args) => {
      spy.waiting += 1;
      return ask(...args).finally(() => (spy.waiting -= 1));
    };
  }
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function counted(body) {
    spy.waiting += 1;
    this.addEventListener('loadend', () => (spy.waiting -= 1));
    send.call(this, body);
  };
  // An interval, so that a timer that is held comes due again. clearTimeout ends either kind.
  const { setTimeout: soon } = window;
  window.setTimeout = (run, ms, ...args) => {
    if (!(ms >= 100)) return soon(run, ms, ...args);
    const timer = setInterval(() => {
      if (spy.holdsTimers) return;
      clearInterval(timer);
      run(...args);
    }, ms);
    return timer;
  };
  window.open = (url) => void spy.effects.push(url);
  window.print = () => spy.effects.push('print');
  window.navigation.addEventListener('navigate', (event) => {
    if (/^(http|about)/.test(event.destination.url)) return;
    spy.effects.push(event.destination.url);
    event.preventDefault();
  });
}

/**
 * Waits until the app is still. Gives its route, its controls, and all that it shows and has done.
 * With `holdsTimers`, nothing changes by itself until the next look.
 */
export async function lookAtScreen(holdsTimers = false) {
  const inSight = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const all = (selector, within = document) =>
    [...within.querySelectorAll(selector)].filter(inSight);
  const nextFrame = () => new Promise((done) => requestAnimationFrame(() => setTimeout(done)));

  // A browser draws a PDF in an overlay of its own, and a camera takes a moment to start.
  const isBusy = () =>
    window.spy.waiting > 0 ||
    document.querySelector('.html2pdf__overlay') ||
    all('video').some(({ readyState }) => readyState < 4);

  const deadline = Date.now() + 20_000;
  let html;
  while ((isBusy() || html !== document.body.innerHTML) && Date.now() < deadline) {
    html = document.body.innerHTML;
    await nextFrame();
  }

  window.spy.holdsTimers = holdsTimers;
  const route = all('[data-testid^=screen]').at(-1)?.dataset.testid.split(':')[1];
  const dialog = document.querySelector('[aria-modal=true]');
  const elements = all(
    'button, [role=radio], [role=switch], [role=tab]',
    dialog ?? document,
  ).filter((element) => element.ariaDisabled !== 'true');
  window.controls = elements;
  return {
    route,
    dialog: dialog?.ariaLabel,
    controls: elements.map((element) => ({
      role: element.role,
      label: element.ariaLabel ?? element.innerText.replace(/[^ -~]+/g, ' ').trim(),
    })),
    state: {
      text: document.body.innerText,
      typed: all('input, textarea, select').map(({ value }) => value),
      chosen: elements.map(({ ariaChecked }) => ariaChecked),
      focused: document.activeElement.matches('input, textarea, select'),
      effects: window.spy.effects.length,
    },
  };
}

/** Brings one of the last look's controls into view, and gives its middle. */
export function aimAtControl(index) {
  const element = window.controls[index];
  if (!element?.isConnected) return null;
  element.scrollIntoView({ block: 'center' });
  const { x, y, width, height } = element.getBoundingClientRect();
  const middle = { x: x + width / 2, y: y + height / 2 };
  return element.contains(document.elementFromPoint(middle.x, middle.y)) ? middle : null;
}
