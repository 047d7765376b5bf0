import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { paint, space } from '../../styles/theme';
import { FormScroll } from './FormScroll';
import { Fill } from './layout';
import { TopBar } from './TopBar';

/**
 * A screen: its top bar, a body that scrolls unless it is `fixed`, and `actions` or a whole
 * `footer` that stay above the keyboard.
 */
export function Page({ title, aside, fixed, attempts, actions, footer, children }) {
  const navigation = useNavigation();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const [back] = useState(() => !inTabs && navigation.canGoBack());
  const insets = useSafeAreaInsets();
  const bottom = inTabs ? 0 : insets.bottom;

  // Android draws edge to edge, so it needs the padding as iOS does. The keyboard covers the inset.
  return (
    <KeyboardAvoidingView
      testID={`screen:${useRoute().name}`}
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.ground}
    >
      <TopBar title={title} back={back} aside={aside} />
      {fixed ? (
        <Fill style={!actions && { paddingBottom: bottom }}>{children}</Fill>
      ) : (
        <FormScroll attempts={attempts} bottomInset={actions || footer ? 0 : bottom}>
          {children}
        </FormScroll>
      )}
      {actions && (
        <View style={[styles.dock, { paddingBottom: space.gap + bottom }]}>{actions}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: paint.page },
  dock: { paddingHorizontal: space.step, paddingTop: space.gap, gap: space.gap },
});
