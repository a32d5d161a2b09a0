import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../theme';
import {RowDivider} from './Card';
import {List} from './List';
import {SectionHeader} from './SectionHeader';

/**
 * @typedef {object} Section
 * @property {string} key
 * @property {string} [title]
 * @property {string} [detail]
 * @property {{id: string}[]} items A section with no item is left out.
 * @property {(item: object) => React.ReactNode} renderItem
 * @property {boolean} [isGrouped] Draws the items as rows of one card.
 */

function flattenSection(section) {
  const rows = section.items.map((item, index) => ({
    type: 'item',
    key: `${section.key}:${item.id}`,
    section,
    item,
    index,
  }));
  return section.title && rows.length > 0
    ? [{type: 'header', key: section.key, section}, ...rows]
    : rows;
}

function renderRow({item: {type, section, item, index}}) {
  if (type === 'header') {
    return (
      <View style={styles.spaced}>
        <SectionHeader title={section.title} detail={section.detail} />
      </View>
    );
  }
  if (!section.isGrouped) {
    return <View style={styles.spaced}>{section.renderItem(item)}</View>;
  }
  return (
    <View
      style={[
        styles.groupedRow,
        index === 0 && styles.firstRow,
        index === section.items.length - 1 && styles.lastRow,
      ]}>
      {index > 0 && <RowDivider />}
      {section.renderItem(item)}
    </View>
  );
}

/** @param {{sections: Section[]}} props */
export function GroupedList({sections, ...listProps}) {
  return (
    <List
      data={sections.flatMap(flattenSection)}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  spaced: {paddingBottom: spacing.md},
  groupedRow: {backgroundColor: colors.surface, overflow: 'hidden'},
  firstRow: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
