// The one font's own path: the package's index would bundle all of its fonts.
import Ionicons from '@expo/vector-icons/Ionicons';
import { paint } from '../../styles/theme';

export function Icon({ name, ink = paint.ink, size = 24 }) {
  return <Ionicons name={name} color={ink} size={size} aria-hidden />;
}
