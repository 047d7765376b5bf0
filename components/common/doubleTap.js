// A glove often taps twice, and by the second tap something else may have moved under the finger.
// So the rule goes by the place on the screen, whichever control is there.
import { Platform } from 'react-native';

const WAIT_MS = 700;
// A step puts the next step, or its undo, where it was.
const STEP_WAIT_MS = 1200;
const NEAR_PT = 40;

let last = null;

/** Where and when the finger came down. A press from a keyboard or a screen reader has no place. */
function touchOf(event) {
  const { pageX, pageY, detail, timestamp, timeStamp } = event?.nativeEvent ?? {};
  if (pageX === undefined || detail === 0) return null;
  // The event's own time, since a busy phone may handle two quick taps far apart.
  return { x: pageX, y: pageY, time: timestamp ?? timeStamp };
}

const isSecondHalf = (touch) =>
  touch &&
  last &&
  touch.time < last.until &&
  Math.hypot(touch.x - last.x, touch.y - last.y) <= NEAR_PT;

/**
 * False for the second half of a double tap. Any other press starts the wait anew. `repeatsAs`
 * names a control that is meant to repeat, and so may follow itself.
 */
export function acceptTap(event, { step, repeatsAs } = {}) {
  const touch = touchOf(event);
  if (isSecondHalf(touch) && !(repeatsAs && repeatsAs === last.repeatsAs)) return false;
  last = touch && { ...touch, repeatsAs, until: touch.time + (step ? STEP_WAIT_MS : WAIT_MS) };
  return true;
}

/** A tap on a field counts too, since the keyboard then pushes Save up to where the field was. */
export const acceptFieldTap = (event) => acceptTap(event, { repeatsAs: 'a field' });

/** Whoever types or scrolls has moved on, and means the next tap. */
export function endTapWait() {
  last = null;
}

// A browser's scroll views report no drag, and it moves the focus and opens its own pickers unasked.
if (Platform.OS === 'web') {
  for (const type of ['input', 'wheel', 'touchmove'])
    document.addEventListener(type, endTapWait, { capture: true, passive: true });
  document.addEventListener('mousedown', (nativeEvent) => {
    const event = { nativeEvent };
    const onField = nativeEvent.target.matches('input, textarea, select');
    if (onField ? !acceptFieldTap(event) : isSecondHalf(touchOf(event)))
      nativeEvent.preventDefault();
  });
}
