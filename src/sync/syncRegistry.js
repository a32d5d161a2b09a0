import {fetchRegistryPage} from '../api/inspection';
import {entitiesSlice, trapsSlice} from '../store/slices/registry';

function syncResource(slice) {
  return async (dispatch, getState, {client}) => {
    do {
      const {updatedSince, download} = slice.selectSlice(getState());
      const page = await fetchRegistryPage(client, slice.name, {
        updatedSince,
        cursor: download?.cursor,
      });
      // Applying an empty change set would rewrite megabytes to store one timestamp.
      if (updatedSince !== null && !download && page.items.length === 0) {
        return;
      }
      dispatch(slice.actions.applyPage(page));
    } while (slice.selectSlice(getState()).download);
  };
}

/** Downloads the entities and traps that changed, resuming an interrupted download. */
export function syncRegistry() {
  return async dispatch => {
    await dispatch(syncResource(entitiesSlice));
    await dispatch(syncResource(trapsSlice));
  };
}
