import { StyleSheet, Text } from 'react-native';
import { paint, type } from '../../styles/theme';

// A browser turns a registered style into classes once, and would work out any other at each draw.
const looks = {};
const lookOf = (as, color) =>
  (looks[as + color] ??= StyleSheet.create({
    text: { flexShrink: 1, maxWidth: '100%', ...type[as], color },
  }).text);

/** All text goes through here, so none is too small to read in the sun. */
export function AppText({ as = 'body', ink = paint.ink, quiet, centered, style, ...props }) {
  const look = lookOf(as, quiet ? paint.quietInk : ink);
  return <Text style={[look, centered && styles.centered, style]} {...props} />;
}

/** A price in large type, stepped down when it is long so that it stays on one line. */
export function Figure({ children, ...props }) {
  const size = children.length <= 10 ? 'figure' : children.length <= 13 ? 'title' : 'heading';
  return (
    <AppText as={size} numberOfLines={1} adjustsFontSizeToFit {...props}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
