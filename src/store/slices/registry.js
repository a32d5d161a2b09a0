import {createSlice, original} from '@reduxjs/toolkit';
import {normalizeIdentifier} from '@trapline/domain';
import {compareValues} from '../../utils/collections';
import {endSession} from './session';

/**
 * @typedef {import('../../api/types').Entity & {searchKey: string}} CachedEntity
 * @typedef {Omit<import('../../api/types').Trap, 'lastCleanedAt' | 'status' | 'active' | 'nfcTagId'> & {lastCleanedAt: number | null, nfcTagKey: string | null}} CachedTrap
 */

// `download` is the position of an unfinished sync. It is stored under the same
// key as the records, so the two agree after an interruption.
const initialState = {records: [], updatedSince: null, download: null};

// Entities are stored with this key and in its order, because normalizing and
// sorting 15,000 names would slow every launch.
function toCachedEntity(entity) {
  return {
    ...entity,
    searchKey: `${normalizeIdentifier(entity.name)} ${normalizeIdentifier(entity.licenceNo)}`,
  };
}

function toCachedTrap(trap) {
  return {
    id: trap.id,
    entityId: trap.entityId,
    label: trap.label,
    capacityL: trap.capacityL,
    cleaningIntervalDays: trap.cleaningIntervalDays,
    nfcTagKey: trap.nfcTagId && normalizeIdentifier(trap.nfcTagId),
    lastCleanedAt: trap.lastCleanedAt && Date.parse(trap.lastCleanedAt),
  };
}

function createRegistrySlice(name, toCachedRecord, compareRecords) {
  function mergeRecords(records, items) {
    const changedIds = new Set(items.map(item => item.id));
    const merged = records
      .filter(record => !changedIds.has(record.id))
      .concat(items.filter(item => item.active).map(toCachedRecord));
    if (compareRecords) {
      merged.sort(compareRecords);
    }
    // Immer does not traverse a frozen array.
    return Object.freeze(merged);
  }

  return createSlice({
    name,
    initialState,
    reducers: {
      applyPage(state, {payload: page}) {
        if (page.items.length > 0) {
          state.records = mergeRecords(original(state).records, page.items);
        }
        const nextUpdatedSince =
          state.download?.nextUpdatedSince ?? page.nextUpdatedSince;
        if (page.nextCursor) {
          state.download = {
            cursor: page.nextCursor,
            totalCount: page.totalCount,
            nextUpdatedSince,
          };
        } else {
          state.download = null;
          state.updatedSince = nextUpdatedSince;
        }
      },
    },
    extraReducers: builder => builder.addCase(endSession, () => initialState),
  });
}

export const entitiesSlice = createRegistrySlice(
  'entities',
  toCachedEntity,
  (a, b) => compareValues(a.searchKey, b.searchKey),
);
export const trapsSlice = createRegistrySlice('traps', toCachedTrap);
