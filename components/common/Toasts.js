import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { FULL_DISK, isDiskFull } from '../../rules/fullDisk';
import { Refusal } from '../../rules/refusal';
import { space } from '../../styles/theme';
import { Tip } from './Tip';
import { useAnnouncement } from './useAnnouncement';

const showRefusal = (message) =>
  Toast.show({ type: 'refusal', text1: message, visibilityTime: 5000 });

export const hideRefusal = () => Toast.hide();

export function showFailure(error) {
  if (error instanceof Refusal) return showRefusal(error.message);
  if (isDiskFull(error)) return showRefusal(`That was not saved. ${FULL_DISK}`);
  console.error(error);
  return showRefusal(`That did not work, and nothing was changed. Try again. (${error.message})`);
}

function RefusalNote({ message }) {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.inset}>
      <Tip tone="bad" icon="alert-circle">
        {message}
      </Tip>
    </View>
  );
}

const LOOKS = { refusal: ({ text1, isVisible }) => isVisible && <RefusalNote message={text1} /> };

/** Below the top bar, so that Back stays in reach. */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast type="refusal" config={LOOKS} topOffset={top + 68} swipeable={false} />;
}

const styles = StyleSheet.create({
  inset: { width: '100%', paddingHorizontal: space.step, pointerEvents: 'none' },
});
