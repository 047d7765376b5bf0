import { createContext, useContext, useEffect, useState } from 'react';
import { Button } from '../common/Button';

// A gloved second tap can come a full second after the first.
const PAUSE_MS = 1200;

const JustStepped = createContext(false);

/** Pauses the StepButtons inside it for a moment whenever `stage` changes, on this phone or another. */
export function StepGuard({ stage, children }) {
  const [settled, setSettled] = useState(stage);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(stage), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [stage]);
  return <JustStepped value={settled !== stage}>{children}</JustStepped>;
}

/** A button that moves a job on or back. A step puts the next one, or its undo, under the finger. */
export function StepButton({ as: Base = Button, ...button }) {
  return <Base paused={useContext(JustStepped)} {...button} />;
}
