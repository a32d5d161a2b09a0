import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Marker} from 'react-native-maps';

import {convertToCoordinate} from './coordinates';
import {
  ClusterBubble,
  PIN_SIZE,
  PinIcon,
  PositionDot,
  SELECTED_PIN_SIZE,
} from './MapSymbols';

// Stock Android pins take only a hue, which makes grey and amber alike, so these
// markers are custom views. `tracksViewChanges` keeps its default: the library
// stops redrawing a marker once it is unchanged, whereas `false` can capture the
// view before its children have a layout.

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
// Apple Maps centres a view on its coordinate; Google Maps anchors the bottom edge.
const PIN_CENTER_OFFSET = {x: 0, y: -SELECTED_PIN_SIZE / 2};

export function PinMarker({pin, coordinate, isSelected, onPress}) {
  return (
    <Marker
      coordinate={coordinate}
      centerOffset={PIN_CENTER_OFFSET}
      zIndex={isSelected ? 2 : 1}
      accessibilityRole="button"
      accessibilityLabel={pin.title}
      stopPropagation
      onPress={() => onPress(pin.id)}>
      <View collapsable={false} style={styles.pinTouchTarget}>
        <PinIcon
          color={pin.color}
          size={isSelected ? SELECTED_PIN_SIZE : PIN_SIZE}
        />
      </View>
    </Marker>
  );
}

export function ClusterMarker({coordinate, count, onPress}) {
  const {t} = useTranslation();
  return (
    <Marker
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      zIndex={1}
      accessibilityRole="button"
      accessibilityLabel={t('entities.entityCount', {count})}
      stopPropagation
      onPress={onPress}>
      <ClusterBubble count={count} />
    </Marker>
  );
}

export function UnclusteredMarkers({
  gridClusters,
  userPosition,
  onGridClusterPress,
}) {
  const {t} = useTranslation();
  return (
    <>
      {userPosition && (
        <Marker
          coordinate={convertToCoordinate(userPosition)}
          anchor={CENTER_ANCHOR}
          accessibilityLabel={t('map.yourPosition')}>
          <PositionDot />
        </Marker>
      )}
      {gridClusters.map(cluster => (
        <ClusterMarker
          key={`${cluster.id}:${cluster.count}`}
          coordinate={convertToCoordinate(cluster)}
          count={cluster.count}
          onPress={() => onGridClusterPress(cluster)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  pinTouchTarget: {
    width: SELECTED_PIN_SIZE,
    height: SELECTED_PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
