import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../../styles/theme';
import { showFailure } from './Toasts';

/** Whatever is pressed: glove-sized, felt, deaf while its action runs, and never failing in silence. */
export function Tap({ onPress, label, role = 'button', style, ...props }) {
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
