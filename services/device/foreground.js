import { AppState } from 'react-native';

function onAppState(isWanted, listener) {
  const subscription = AppState.addEventListener(
    'change',
    (state) => isWanted(state) && listener(),
  );
  return () => subscription.remove();
}

/** Calls `listener` each time the app comes to the front. Returns the way to stop. */
export const onForeground = (listener) => onAppState((state) => state === 'active', listener);

/** iOS reports 'inactive' before 'background', and suspends the app soon after, so both count. */
export const onLeavingFront = (listener) => onAppState((state) => state !== 'active', listener);

export const isInFront = () => AppState.currentState !== 'background';
