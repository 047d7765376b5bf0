import { useEffect, useState } from 'react';
import { onForeground } from '../services/device/foreground';

const MINUTE_MS = 60_000;

/** The time, renewed as each minute turns, so that midnight and running timers show by themselves. */
export function useNow() {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setTimeout(tick, MINUTE_MS - (now % MINUTE_MS));
    // Timers stand still while the app is in the background.
    const stopForeground = onForeground(tick);
    return () => {
      clearTimeout(timer);
      stopForeground();
    };
  }, [now]);
  return now;
}
