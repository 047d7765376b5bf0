import { useEffect, useState } from 'react';
import { askForCamera, mayUseCamera } from '../services/device/camera';
import { onForeground } from '../services/device/foreground';

/** Asks once, and looks again on coming back from the phone's settings. Undefined until answered. */
export function useCameraAccess() {
  const [allowed, setAllowed] = useState();
  useEffect(() => {
    const take = (answer) => answer.then(setAllowed, () => setAllowed(false));
    take(askForCamera());
    return onForeground(() => take(mayUseCamera()));
  }, []);
  return allowed;
}
