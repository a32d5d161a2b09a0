import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {SlidersHorizontalIcon} from '../../components/icons';
import {Column, Row} from '../../components/Layout';
import {Toolbar} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {DEFAULT_ENTITY_FILTERS} from '../../store/slices/entityFilters';
import {colors, radii, sizes, spacing} from '../../theme';
import {FilterSheet} from './FilterSheet';
import {StatusFilter} from './StatusFilter';

/** The search field and filters above the entity list and the map. */
export function EntityToolbar({filters, matchCount, onChange}) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasHiddenFilter =
    filters.area !== DEFAULT_ENTITY_FILTERS.area ||
    filters.sortOrder !== DEFAULT_ENTITY_FILTERS.sortOrder;
  return (
    <Toolbar>
      <Row>
        <Column isFlexible>
          <SearchField
            placeholder={t('entities.searchPlaceholder')}
            autoCapitalize="none"
            value={filters.searchText}
            onChangeText={searchText => onChange({searchText})}
          />
        </Column>
        <IconButton
          variant={hasHiddenFilter ? 'primary' : 'neutral'}
          icon={SlidersHorizontalIcon}
          label={t('entities.openFilters')}
          style={[
            styles.filterButton,
            !hasHiddenFilter && styles.inactiveFilterButton,
          ]}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}>
        <StatusFilter
          value={filters.status}
          onChange={status => onChange({status})}
        />
      </ScrollView>
      {isSheetOpen && (
        <FilterSheet
          filters={filters}
          matchCount={matchCount}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  filterButton: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.field,
  },
  inactiveFilterButton: {backgroundColor: colors.surfaceVariant},
  chipScroller: {marginHorizontal: -spacing.lg},
  chips: {paddingHorizontal: spacing.lg},
});
