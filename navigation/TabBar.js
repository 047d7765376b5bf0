import { StyleSheet } from 'react-native';
import { Icon } from '../components/common/Icon';
import { Row } from '../components/common/layout';
import { PressTarget } from '../components/common/PressTarget';
import { AppText } from '../components/common/AppText';
import { paint, space } from '../styles/theme';

const ICONS = { Today: 'today', Jobs: 'document-text', Customers: 'people', Settings: 'settings' };

/** Our own, since four equal tabs cannot hold 17 pt labels on a small phone. */
export function TabBar({ state, navigation, insets }) {
  return (
    <Row wrap role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const focused = index === state.index;
        const ink = focused ? paint.action : paint.quietInk;
        return (
          <PressTarget
            key={key}
            role="tab"
            label={name}
            aria-selected={focused}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={focused ? ICONS[name] : `${ICONS[name]}-outline`} ink={ink} />
            <AppText as="strong" ink={ink}>
              {name}
            </AppText>
          </PressTarget>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, borderTopWidth: 1, borderTopColor: paint.hairline, backgroundColor: paint.paper },
  tab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.tight, paddingVertical: 6 },
});
