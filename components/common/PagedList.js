import { FlashList } from '@shopify/flash-list';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { endTapWait } from './doubleTap';
import { Tip } from './Tip';

const BROKEN_ROW = <Tip tone="plain">This one could not be shown.</Tip>;

// A component of its own, so that a row that fails does so inside its boundary.
const ListRow = ({ row, render }) => render(row);

// New rows belong at the top, in sight, rather than above the row that was there.
const LET_ROWS_MOVE = { disabled: true };

/** `rows` is undefined while it is read, and `empty` shows only after that. `columns` sets rows side by side. */
export function PagedList({ rows, renderRow, header, empty, loadMore, columns }) {
  return (
    <FlashList
      data={rows ?? []}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      getItemType={({ rowType }) => rowType}
      renderItem={({ item }) => (
        <View style={styles.spaced}>
          <ErrorBoundary resetKeys={[item]} fallback={BROKEN_ROW}>
            <ListRow row={item} render={renderRow} />
          </ErrorBoundary>
        </View>
      )}
      ListHeaderComponent={header && <View style={styles.lead}>{header}</View>}
      ListEmptyComponent={rows && empty}
      onEndReached={loadMore}
      maintainVisibleContentPosition={LET_ROWS_MOVE}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={endTapWait}
      contentContainerStyle={styles.inset}
    />
  );
}

const styles = StyleSheet.create({
  inset: { padding: space.step },
  lead: { gap: space.gap, paddingBottom: space.gap },
  spaced: { paddingBottom: space.gap },
});
