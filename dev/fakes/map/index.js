import {useSyncExternalStore} from 'react';
import {SchematicClusterMap, SchematicPinMap} from './mapViews';

/**
 * `setTilesFailing` applies to mounted maps at once. `setAvailable` applies
 * when a screen next renders, because `isAvailable` is constant on a phone.
 */
export function createFakeMaps() {
  const listeners = new Set();
  let isAvailable = true;
  let areTilesFailing = false;

  function addListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function useHasTiles() {
    return useSyncExternalStore(addListener, () => !areTilesFailing);
  }

  function PinMap(props) {
    return <SchematicPinMap {...props} hasTiles={useHasTiles()} />;
  }

  function ClusterMap(props) {
    return <SchematicClusterMap {...props} hasTiles={useHasTiles()} />;
  }

  return {
    maps: {
      get isAvailable() {
        return isAvailable;
      },
      PinMap,
      ClusterMap,
    },
    controls: {
      setAvailable(value) {
        isAvailable = value;
      },
      setTilesFailing(value) {
        areTilesFailing = value;
        listeners.forEach(listener => listener());
      },
    },
  };
}
