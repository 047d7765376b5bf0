import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { paint, controlBox, gradient, radius, space, TARGET, tone } from '../../styles/theme';
import { Icon } from './Icon';
import { PressTarget } from './PressTarget';
import { AppText } from './AppText';

// An action that ends sooner shows no spinner, which would only flicker.
const SLOW_MS = 350;

const LOOKS = {
  main: { ink: paint.paper, ground: paint.navy, edge: paint.navy },
  outline: { ink: paint.action, ground: paint.paper, edge: paint.action },
  tinted: { ink: paint.action, ground: paint.actionTint, edge: paint.action },
  onNavy: { ink: paint.navy, ground: paint.paper, edge: paint.paper },
  danger: { ink: tone.bad.ink, ground: paint.paper, edge: tone.bad.edge },
  link: { ink: paint.action, ground: 'transparent', edge: 'transparent' },
  off: { ink: tone.plain.ink, ground: tone.plain.tint, edge: tone.plain.tint },
};

/** `grow` shares a wrapping row with its neighbours. `label` replaces the title for a screen reader. */
export function Button({
  title,
  label = title,
  icon,
  look = 'outline',
  grow,
  disabled,
  step,
  repeats,
  onPress,
}) {
  const [busy, setBusy] = useState(false);
  const { ink, ground, edge } = LOOKS[disabled ? 'off' : look];
  const isMain = look === 'main' && !disabled;

  function press() {
    const result = onPress();
    if (!result?.then) return result;
    const slow = setTimeout(() => setBusy(true), SLOW_MS);
    return result.finally(() => {
      clearTimeout(slow);
      setBusy(false);
    });
  }

  return (
    <PressTarget
      label={label}
      aria-busy={busy}
      {...{ disabled, step, repeats }}
      onPress={press}
      style={[
        styles.face,
        { backgroundColor: ground, borderColor: edge },
        look === 'link' && styles.link,
        isMain && styles.main,
        grow && styles.grow,
      ]}
    >
      {isMain && (
        <LinearGradient
          colors={gradient.action}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy ? (
        <ActivityIndicator color={ink} aria-label="Working" />
      ) : (
        icon && <Icon name={icon} ink={ink} />
      )}
      <AppText as={isMain || look === 'onNavy' ? 'heading' : 'strong'} ink={ink} centered>
        {title}
      </AppText>
    </PressTarget>
  );
}

export function IconButton({ icon, boxed, ...target }) {
  return (
    <PressTarget {...target} style={[styles.square, boxed && styles.boxed]}>
      <Icon name={icon} ink={boxed ? paint.action : paint.navy} size={28} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  face: {
    ...controlBox,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    maxWidth: '100%',
    paddingHorizontal: space.step,
    paddingVertical: space.tight,
  },
  main: { minHeight: TARGET + 4, borderWidth: 0, borderRadius: radius.panel, overflow: 'hidden' },
  link: { paddingHorizontal: space.tight },
  grow: { flexGrow: 1 },
  square: { alignItems: 'center' },
  boxed: { ...controlBox, borderColor: paint.action, backgroundColor: paint.actionTint },
});
