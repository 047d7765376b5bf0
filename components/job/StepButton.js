import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import { Button } from '../common/Button';

// A gloved second tap can come a full second after the first.
const PAUSE_MS = 1200;

const JustStepped = createContext(false);

/** Pauses the StepButtons inside it for a moment as their screen appears, and whenever the job's buttons move. */
export function StepGuard({ thread: { stage, job, payments }, children }) {
  const layout = [useIsFocused(), stage, job.scheduledDate, job.revision, payments.length].join();
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(layout), PAUSE_MS);
    return () => {
      clearTimeout(timer);
      setSettled(null);
    };
  }, [layout]);
  return <JustStepped value={settled !== layout}>{children}</JustStepped>;
}

/** A button that moves a job on or back. A step puts the next one, or its undo, under the finger. */
export function StepButton({ as: Base = Button, ...button }) {
  return <Base paused={useContext(JustStepped)} {...button} />;
}
