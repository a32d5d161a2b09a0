import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {TabHeader} from '../../components/Headers';
import {LocateFixedIcon, SearchXIcon, StoreIcon} from '../../components/icons';
import {List} from '../../components/List';
import {LocationBanner} from '../../components/LocationBanner';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {SyncBadge} from '../../components/SyncBadge';
import {useLastSyncText} from '../../hooks/useLastSyncText';
import {useNow} from '../../hooks/useNow';
import {
  selectEntityItems,
  selectIsRegistryLoaded,
  selectOverdueEntityCount,
} from '../../store/selectors/entities';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/format';
import {EntityCard} from './EntityCard';
import {EntityToolbar} from './EntityToolbar';
import {FirstSyncScreen} from './FirstSyncScreen';
import {useEntityFilters} from './useEntityFilters';

function renderEntity({item}) {
  return <EntityCard item={item} style={styles.card} />;
}

function getEntityKey(item) {
  return item.entity.id;
}

function MissingPositionBanner({location}) {
  const {t} = useTranslation();
  return location.permission.isRefused ? (
    <LocationBanner
      permission={location.permission}
      reason={t('location.entitiesReason')}
    />
  ) : (
    <Banner
      tone="info"
      icon={LocateFixedIcon}
      title={t('location.noFix')}
      message={t('entities.sortedByNameMeanwhile')}
      onPress={location.refreshPosition}
    />
  );
}

function EntityList() {
  const {t} = useTranslation();
  const now = useNow();
  const listRef = useRef(null);
  const {filters, items, location, changeFilters} = useEntityFilters();
  const {searchText, status, area, sortOrder, position} = filters;
  const totalCount = useSelector(selectEntityItems).length;
  const overdueCount = useSelector(state =>
    selectOverdueEntityCount(state, now),
  );
  const lastSyncText = useLastSyncText();

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [searchText, status, area, sortOrder]);

  const subtitle = joinDetails(
    t('entities.entityCount', {count: totalCount}),
    t('entities.overdueCount', {count: overdueCount}),
  );
  const listHeader = (
    <>
      {sortOrder === 'nearest' && !position && (
        <MissingPositionBanner location={location} />
      )}
      <SectionHeader
        title={joinDetails(
          t('entities.resultCount', {count: items.length}),
          area,
        )}
        detail={lastSyncText}
      />
    </>
  );
  const placeholder =
    totalCount === 0 ? (
      <EmptyState
        icon={StoreIcon}
        title={t('entities.emptyTitle')}
        message={t('entities.emptyMessage')}
      />
    ) : (
      <EmptyState
        icon={SearchXIcon}
        tone="neutral"
        title={t('entities.noMatchTitle')}
        message={t('entities.noMatchMessage')}>
        <Button
          variant="secondary"
          label={t('entities.clearFilters')}
          onPress={() =>
            changeFilters({searchText: '', status: null, area: null})
          }
        />
      </EmptyState>
    );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t('entities.title')}
          subtitle={subtitle}
          trailing={<SyncBadge />}
        />
      }>
      <EntityToolbar
        filters={filters}
        matchCount={items.length}
        onChange={changeFilters}
      />
      <List
        ref={listRef}
        data={items}
        renderItem={renderEntity}
        keyExtractor={getEntityKey}
        header={listHeader}
        placeholder={placeholder}
      />
    </Screen>
  );
}

export function EntitiesScreen() {
  const {t} = useTranslation();
  return useSelector(selectIsRegistryLoaded) ? (
    <EntityList />
  ) : (
    <FirstSyncScreen title={t('entities.title')} />
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: spacing.md},
});
