import {useMemo} from 'react';
import Supercluster from 'supercluster';
import {getDistinctCoordinates} from '../../../src/services/maps/coordinates';
import {ClusterMarker, PinMarker} from './markers';
import {
  getVisibleRegion,
  getZoom,
  MAX_ZOOM,
  projectPoint,
  TILE_SIZE,
} from './viewport';

const CLUSTER_RADIUS_PX = 64;

function separateCoincidentPins(pins) {
  return getDistinctCoordinates(pins).map(({latitude, longitude}, index) => ({
    ...pins[index],
    lat: latitude,
    lng: longitude,
  }));
}

function createClusterIndex(pins) {
  const index = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS_PX,
    maxZoom: MAX_ZOOM - 1,
  });
  return index.load(
    pins.map(pin => ({
      type: 'Feature',
      properties: {pin},
      geometry: {type: 'Point', coordinates: [pin.lng, pin.lat]},
    })),
  );
}

function listVisibleFeatures(index, viewport) {
  const {latitude, longitude, latitudeDelta, longitudeDelta} =
    getVisibleRegion(viewport);
  const boundingBox = [
    longitude - longitudeDelta / 2,
    latitude - latitudeDelta / 2,
    longitude + longitudeDelta / 2,
    latitude + latitudeDelta / 2,
  ];
  return index.getClusters(boundingBox, Math.round(getZoom(viewport)));
}

/** The selected pin is excluded from clustering and drawn above the others. */
export function ClusteredPins({
  viewport,
  pins,
  selectedPinId,
  onPinPress,
  onClusterPress,
}) {
  const distinctPins = useMemo(() => separateCoincidentPins(pins), [pins]);
  const selectedPin = distinctPins.find(pin => pin.id === selectedPinId);
  const index = useMemo(
    () => createClusterIndex(distinctPins.filter(pin => pin !== selectedPin)),
    [distinctPins, selectedPin],
  );

  function renderPin(pin) {
    return (
      <PinMarker
        key={pin.id}
        pin={pin}
        position={projectPoint(viewport, pin)}
        isSelected={pin === selectedPin}
        onPress={() => onPinPress(pin.id)}
      />
    );
  }

  function renderCluster({id, geometry, properties}) {
    const [lng, lat] = geometry.coordinates;
    return (
      <ClusterMarker
        key={`cluster-${id}`}
        count={properties.point_count}
        position={projectPoint(viewport, {lat, lng})}
        onPress={() =>
          onClusterPress({lat, lng}, index.getClusterExpansionZoom(id))
        }
      />
    );
  }

  return (
    <>
      {listVisibleFeatures(index, viewport).map(feature =>
        feature.properties.cluster
          ? renderCluster(feature)
          : renderPin(feature.properties.pin),
      )}
      {selectedPin && renderPin(selectedPin)}
    </>
  );
}
