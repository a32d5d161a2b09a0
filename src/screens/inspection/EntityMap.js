import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {Chip} from '../../components/Chip';
import {GradientBackground} from '../../components/GradientBackground';
import {IconButton} from '../../components/IconButton';
import {
  LocateFixedIcon,
  MapPinOffIcon,
  SearchXIcon,
} from '../../components/icons';
import {Column, Row} from '../../components/Layout';
import {LocationBanner} from '../../components/LocationBanner';
import {useBottomPadding} from '../../components/Screen';
import {STATUS_STYLES} from '../../components/StatusChip';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../services/useServices';
import {
  getEntityStatus,
  selectEntityItems,
} from '../../store/selectors/entities';
import {colors, radii, spacing, toneColors} from '../../theme';
import {showFailureToast} from '../../utils/toasts';
import {EntityCard} from './EntityCard';
import {EntityToolbar} from './EntityToolbar';
import {
  getRegionAround,
  getRegionForItems,
  hasCoordinates,
  prepareMarkers,
} from './mapMarkers';
import {useEntityFilters} from './useEntityFilters';

const FILTER_DELAY_MS = 250;
const CLUSTER_ZOOM_FACTOR = 3;

function toPin(item, now) {
  const {id, name, lat, lng} = item.entity;
  return {
    id,
    title: name,
    lat,
    lng,
    color: toneColors[STATUS_STYLES[getEntityStatus(item, now)].tone],
  };
}

function CoverageNotice({items}) {
  const {t} = useTranslation();
  const count = useMemo(
    () => items.filter(item => !hasCoordinates(item)).length,
    [items],
  );
  return (
    <View style={styles.opaque}>
      {items.length === 0 && (
        <Chip icon={SearchXIcon} label={t('entities.noMatchTitle')} />
      )}
      {count > 0 && (
        <Chip
          icon={MapPinOffIcon}
          label={t('map.withoutCoordinates', {count})}
        />
      )}
    </View>
  );
}

export function EntityMap() {
  const {t} = useTranslation();
  const {maps} = useServices();
  const now = useNow();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const paddingBottom = useBottomPadding();
  const mapRef = useRef(null);
  const allItems = useSelector(selectEntityItems);
  const {filters, items, location, changeFilters} = useEntityFilters();
  const mapItems = useDebouncedValue(items, FILTER_DELAY_MS);
  const regionFilterKey = useDebouncedValue(
    `${filters.area}:${filters.searchText}`,
    FILTER_DELAY_MS,
  );
  const [initialRegion] = useState(() =>
    getRegionForItems(items.some(hasCoordinates) ? items : allItems),
  );
  const [region, setRegion] = useState(initialRegion);
  const [selectedId, setSelectedId] = useState(null);
  const [wasLocateRequested, setWasLocateRequested] = useState(false);

  const {pinItems, gridClusters} = useMemo(
    () => prepareMarkers(mapItems, region),
    [mapItems, region],
  );
  const pins = useMemo(
    () => pinItems.map(item => toPin(item, now)),
    [pinItems, now],
  );
  const selectedItem = pinItems.find(item => item.entity.id === selectedId);

  const showMatches = useEffectEvent(() => {
    if (items.some(hasCoordinates)) {
      mapRef.current.animateToRegion(getRegionForItems(items));
    }
  });
  useEffect(() => showMatches(), [regionFilterKey]);

  // ClusterMap rebuilds its index when either handler changes identity.
  const handlePinPress = useCallback(id => {
    Keyboard.dismiss();
    setSelectedId(id);
  }, []);
  const zoomToCluster = useCallback(
    cluster =>
      mapRef.current.animateToRegion(
        getRegionAround(cluster, region.longitudeDelta / CLUSTER_ZOOM_FACTOR),
      ),
    [region],
  );

  async function showUserPosition() {
    setWasLocateRequested(true);
    const position = await location.refreshPosition();
    if (position) {
      mapRef.current?.animateToRegion(getRegionAround(position));
    } else if (!location.permission.isRefused) {
      showFailureToast(t('location.noFix'));
    }
  }

  return (
    <Column isFlexible style={[styles.container, {paddingTop, paddingBottom}]}>
      <maps.ClusterMap
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        pins={pins}
        gridClusters={gridClusters}
        selectedPinId={selectedId}
        userPosition={filters.position}
        onRegionChange={setRegion}
        onPinPress={handlePinPress}
        onMapPress={() => handlePinPress(null)}
        onGridClusterPress={zoomToCluster}
      />
      <GradientBackground
        color={colors.black}
        startOpacity={0.85}
        endOffset={0.32}
      />
      <EntityToolbar
        filters={filters}
        matchCount={items.length}
        onChange={changeFilters}
      />
      <Column gap="md" style={styles.bottomOverlay}>
        <Row isSpread style={styles.controls}>
          <CoverageNotice items={mapItems} />
          <IconButton
            icon={LocateFixedIcon}
            label={t('map.showMyPosition')}
            style={styles.floating}
            onPress={showUserPosition}
          />
        </Row>
        {wasLocateRequested && location.permission.isRefused && (
          <View style={styles.opaque}>
            <LocationBanner
              permission={location.permission}
              reason={t('location.entitiesReason')}
            />
          </View>
        )}
        {selectedItem && (
          <EntityCard item={selectedItem} style={styles.floating} />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {justifyContent: 'space-between'},
  bottomOverlay: {paddingHorizontal: spacing.lg, pointerEvents: 'box-none'},
  controls: {alignItems: 'flex-end', pointerEvents: 'box-none'},
  opaque: {
    flexShrink: 1,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  floating: {
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
});
