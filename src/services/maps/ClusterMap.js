import {useImperativeHandle, useMemo, useRef} from 'react';
import ClusteredMapView from 'react-native-map-clustering';
import {useReducedMotion} from 'react-native-reanimated';

import {getDistinctCoordinates} from './coordinates';
import {mapAppearance} from './mapAppearance';
import {ClusterMarker, PinMarker, UnclusteredMarkers} from './MapMarkers';

const ANIMATION_DURATION_MS = 400;
const CLUSTER_RADIUS_PX = 64;
const MAX_CLUSTER_ZOOM = 16;

/** @param {React.ComponentProps<import('../types').MapService['ClusterMap']>} props */
export function ClusterMap({
  ref,
  initialRegion,
  pins,
  gridClusters,
  selectedPinId,
  userPosition,
  style,
  onRegionChange,
  onPinPress,
  onGridClusterPress,
  onMapPress,
}) {
  const mapRef = useRef(null);
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  useImperativeHandle(
    ref,
    () => ({
      animateToRegion: region =>
        mapRef.current?.animateToRegion(region, durationMs),
    }),
    [durationMs],
  );

  // The library clusters the direct children that have a `coordinate` prop,
  // addresses them by index, and rebuilds its index when `children` changes.
  const markers = useMemo(() => {
    const coordinates = getDistinctCoordinates(pins);
    return [
      <UnclusteredMarkers
        key="unclustered"
        gridClusters={gridClusters}
        userPosition={userPosition}
        onGridClusterPress={onGridClusterPress}
      />,
      ...pins.map((pin, index) => (
        // Android draws a marker to a bitmap, so its key includes its appearance.
        <PinMarker
          key={`${pin.id}:${pin.color}:${pin.id === selectedPinId}`}
          pin={pin}
          coordinate={coordinates[index]}
          isSelected={pin.id === selectedPinId}
          cluster={pin.id !== selectedPinId}
          onPress={onPinPress}
        />
      )),
    ];
  }, [
    pins,
    gridClusters,
    selectedPinId,
    userPosition,
    onPinPress,
    onGridClusterPress,
  ]);

  function handleMapPress({nativeEvent}) {
    if (nativeEvent.action !== 'marker-press') {
      onMapPress();
    }
  }

  return (
    <ClusteredMapView
      {...mapAppearance}
      ref={mapRef}
      style={style}
      initialRegion={initialRegion}
      radius={CLUSTER_RADIUS_PX}
      maxZoom={MAX_CLUSTER_ZOOM}
      // The library's spiral omits pins when more than one cluster is visible.
      spiralEnabled={false}
      animationEnabled={false}
      moveOnMarkerPress={false}
      renderCluster={renderCluster}
      onRegionChangeComplete={region => onRegionChange(region)}
      onPress={handleMapPress}>
      {markers}
    </ClusteredMapView>
  );
}

function renderCluster({id, geometry, properties, onPress}) {
  const [longitude, latitude] = geometry.coordinates;

  return (
    <ClusterMarker
      key={`cluster:${id}:${properties.point_count}`}
      coordinate={{latitude, longitude}}
      count={properties.point_count}
      onPress={onPress}
    />
  );
}
