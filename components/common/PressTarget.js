import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../../styles/theme';
import { acceptTap } from './doubleTap';
import { showFailure } from './Toasts';

/**
 * The base of every control. It is large enough for a glove, vibrates when pressed, and shows a toast
 * if its action fails. It ignores presses while that action runs, and the second half of a double tap.
 *
 * - `step` says that it moves a job on or back, after which the wait is longer.
 * - `repeats` says that it is meant to be tapped again at once, as a stepper is.
 */
export function PressTarget({ onPress, label, role = 'button', step, repeats, style, ...props }) {
  const running = useRef(false);

  async function press(event) {
    if (running.current || !acceptTap(event, { step, repeatsAs: repeats && label })) return;
    // Some phones have no motor.
    impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
    try {
      const result = onPress();
      running.current = Boolean(result?.then);
      await result;
    } catch (error) {
      showFailure(error);
    }
    running.current = false;
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
