import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// So that a total is spoken once, and not for each digit on the way to it.
const PAUSE_MS = 500;

/**
 * Has a phone's screen reader say `words` whenever they change. iOS has no live regions, and Android
 * flattens away the view that would be one. A browser lacks this call, and goes by the view's role.
 */
export function useAnnouncement(words) {
  useEffect(() => {
    if (!words) return undefined;
    const say = () =>
      AccessibilityInfo.announceForAccessibilityWithOptions?.(words, { queue: true });
    const timer = setTimeout(say, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [words]);
}
