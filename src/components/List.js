import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import {FormScrollView} from './FormScrollView';
import {Column} from './Layout';
import {useBottomPadding} from './Screen';
import {SyncRefreshControl} from './SyncRefreshControl';

// Scroll anchoring can leave the first rows above the viewport after filtering.
const NO_SCROLL_ANCHORING = {disabled: true};

/** A virtualized list with pull to refresh. `placeholder` fills the free space when `data` is empty. */
export function List({data, header, placeholder, ...listProps}) {
  const contentStyle = {
    paddingHorizontal: spacing.lg,
    paddingBottom: useBottomPadding(),
  };
  const headerColumn = header ? (
    <Column gap="md" style={styles.header}>
      {header}
    </Column>
  ) : null;

  if (data.length === 0) {
    return (
      <FormScrollView
        refreshControl={<SyncRefreshControl />}
        contentStyle={contentStyle}>
        {headerColumn}
        {placeholder}
      </FormScrollView>
    );
  }
  return (
    <FlashList
      data={data}
      ListHeaderComponent={headerColumn}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.md},
});
