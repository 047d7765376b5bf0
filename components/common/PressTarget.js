import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../../styles/theme';
import { showFailure } from './Toasts';

/**
 * The base of every control. It is large enough for a glove, vibrates when pressed, ignores presses
 * while its action is running, and shows a toast if that action fails.
 */
export function PressTarget({ onPress, label, role = 'button', style, ...props }) {
  const running = useRef(false);

  async function press() {
    if (running.current) return;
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
