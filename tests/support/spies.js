// Each function runs inside the page, so it stands alone.

/**
 * Stands between the app and all that outlasts its screen. `window.spy.effects` lists each write to
 * the database, and each link or print that would have left the app. `waiting` counts the trips to
 * the database that are under way. A test may slow each by `delayMs`, or allow only `tripsLeft` more.
 */
export function installSpy() {
  const spy = { effects: [], waiting: 0, delayMs: 0, tripsLeft: Infinity };
  window.spy = spy;
  window.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', () => (spy.waiting -= 1));
    }
    postMessage(message) {
      const source = message.data?.source ?? '';
      if (/^\s*(INSERT|REPLACE|UPDATE|DELETE)/.test(source)) spy.effects.push(source.slice(0, 40));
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
  window.open = (url) => void spy.effects.push(url);
  window.print = () => spy.effects.push('print');
  window.navigation.addEventListener('navigate', (event) => {
    if (/^(http|about)/.test(event.destination.url)) return;
    spy.effects.push(event.destination.url);
    event.preventDefault();
  });
}

/** Waits until the app is still. Gives its route, its controls, and all that it shows and has done. */
export async function lookAtScreen() {
  const inSight = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const all = (selector, within = document) =>
    [...within.querySelectorAll(selector)].filter(inSight);
  const nextFrame = () => new Promise((done) => requestAnimationFrame(() => setTimeout(done)));

  // A browser draws a PDF in an overlay of its own.
  const isBusy = () => window.spy.waiting > 0 || document.querySelector('.html2pdf__overlay');

  let html;
  while (isBusy() || html !== document.body.innerHTML) {
    html = document.body.innerHTML;
    await nextFrame();
  }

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
  element.scrollIntoView({ block: 'center' });
  const { x, y, width, height } = element.getBoundingClientRect();
  const middle = { x: x + width / 2, y: y + height / 2 };
  return element.contains(document.elementFromPoint(middle.x, middle.y)) ? middle : null;
}
