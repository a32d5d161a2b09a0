import {useSyncExternalStore} from 'react';
import {createEmitter} from '../emitter';
import {SchematicClusterMap, SchematicPinMap} from './mapViews';

/**
 * `setTilesFailing` applies to mounted maps at once. `setAvailable` applies
 * when a screen next renders, because `isAvailable` is constant on a phone.
 */
export function createFakeMaps() {
  const tileChanges = createEmitter();
  let isAvailable = true;
  let areTilesFailing = false;

  function useHasTiles() {
    return useSyncExternalStore(tileChanges.subscribe, () => !areTilesFailing);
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
        tileChanges.emit();
      },
    },
  };
}
