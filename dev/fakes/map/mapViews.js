import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {terrainColors} from '../../../src/services/maps/mapAppearance';
import {ClusteredPins} from './ClusteredPins';
import {ClusterMarker, StaticPinMarker, UserMarker} from './markers';
import {StreetMap} from './StreetMap';
import {useLayoutSize} from './useLayoutSize';
import {useMapGestures} from './useMapGestures';
import {
  fitRegion,
  getMetresPerPixel,
  getVisibleRegion,
  projectPoint,
} from './viewport';

const PIN_MAP_METRES_PER_PIXEL = 3;

export function SchematicPinMap({lat, lng, style, hasTiles}) {
  const [size, handleLayout] = useLayoutSize();
  const viewport = {
    lat,
    lng,
    metresPerPixel: PIN_MAP_METRES_PER_PIXEL,
    ...size,
  };

  return (
    <View testID="pin-map" style={[styles.map, style]} onLayout={handleLayout}>
      {hasTiles && <StreetMap viewport={viewport} />}
      <StaticPinMarker position={projectPoint(viewport, {lat, lng})} />
    </View>
  );
}

export function SchematicClusterMap({
  ref,
  initialRegion,
  pins,
  gridClusters,
  selectedPinId,
  userPosition,
  style,
  hasTiles,
  onRegionChange,
  onPinPress,
  onGridClusterPress,
  onMapPress,
}) {
  const [size, handleLayout] = useLayoutSize();
  const [region, setRegion] = useState(initialRegion);
  const viewport = useMemo(() => fitRegion(region, size), [region, size]);

  function updateViewport(update) {
    setRegion(current => getVisibleRegion(update(fitRegion(current, size))));
  }

  function zoomToPoint(point, zoom) {
    const metresPerPixel = getMetresPerPixel(zoom);
    updateViewport(current => ({...current, ...point, metresPerPixel}));
  }

  const {containerRef, isDragging} = useMapGestures(updateViewport);
  const reportRegion = useEffectEvent(onRegionChange);

  useImperativeHandle(ref, () => ({animateToRegion: setRegion}), []);
  useEffect(() => {
    if (!isDragging) {
      reportRegion(getVisibleRegion(viewport));
    }
  }, [viewport, isDragging]);

  return (
    <View
      ref={containerRef}
      testID="cluster-map"
      style={[styles.map, styles.draggable, style]}
      onLayout={handleLayout}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        testID="map-background"
        style={[StyleSheet.absoluteFill, styles.draggable]}
        onPress={() => onMapPress()}>
        {hasTiles && <StreetMap viewport={viewport} />}
      </Pressable>
      {gridClusters.map(cluster => (
        <ClusterMarker
          key={cluster.id}
          count={cluster.count}
          position={projectPoint(viewport, cluster)}
          onPress={() => onGridClusterPress(cluster)}
        />
      ))}
      {userPosition && (
        <UserMarker position={projectPoint(viewport, userPosition)} />
      )}
      <ClusteredPins
        viewport={viewport}
        pins={pins}
        selectedPinId={selectedPinId}
        onPinPress={onPinPress}
        onClusterPress={zoomToPoint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {backgroundColor: terrainColors.land, overflow: 'hidden'},
  draggable: {cursor: 'grab', touchAction: 'none', userSelect: 'none'},
});
