import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { paint, radius, space, TARGET } from '../../styles/theme';
import { IconButton } from './Button';
import { Row } from './layout';
import { AppText } from './AppText';

export function TopBar({ title, back, aside }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <Row style={[styles.bar, { paddingTop: top }, !back && styles.withoutBack]}>
      {back && (
        <IconButton repeats icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      )}
      <Row wrap spread style={styles.rest}>
        <AppText as="title" role="heading" ink={paint.navy}>
          {title}
        </AppText>
        {aside}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    gap: 0,
    paddingRight: space.step,
    backgroundColor: paint.paper,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
    boxShadow: '0 2px 8px rgba(15, 23, 42, 0.08)',
  },
  withoutBack: { paddingLeft: space.pad },
  rest: { flex: 1, minHeight: TARGET + 4, alignContent: 'center', rowGap: 0, paddingVertical: 2 },
});
