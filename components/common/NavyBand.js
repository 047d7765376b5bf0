import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { paint, gradient, radius, space } from '../../styles/theme';

export function NavyBand({ style, children }) {
  return (
    <LinearGradient colors={gradient.navy} start={[0, 0]} end={[1, 1]} style={[styles.band, style]}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  band: {
    padding: space.pad,
    gap: space.tight,
    borderRadius: radius.panel,
    backgroundColor: paint.navy,
  },
});
