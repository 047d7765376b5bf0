import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { askForCamera, mayUseCamera } from '../services/camera';

/** Asks once, and looks again on coming back from the phone's settings. Undefined until answered. */
export function useCameraAccess() {
  const [allowed, setAllowed] = useState();
  useEffect(() => {
    const take = (answer) => answer.then(setAllowed, () => setAllowed(false));
    take(askForCamera());
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && take(mayUseCamera()),
    );
    return () => foreground.remove();
  }, []);
  return allowed;
}
