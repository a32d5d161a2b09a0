import {
  calculateDistance,
  getTrapDueTime,
  getTrapStatus,
  normalizeIdentifier,
} from '@trapline/domain';
import {groupBy, sortByNumber} from '../../utils/collections';
import {createSelector} from './createSelector';

/**
 * @typedef {object} EntityItem
 * @property {import('../slices/registry').CachedEntity} entity
 * @property {import('../slices/registry').CachedTrap[]} traps
 * @property {number} dueAt The earliest due time of the traps; Infinity with no trap.
 * @property {string} searchKey The entity's. A scan that reads only the items is twice as fast.
 * @property {string | null} area The entity's.
 */

const NO_TRAPS = [];

/** @returns {'ok' | 'due' | 'overdue' | 'no_traps'} The status of the entity's worst trap. */
export function getEntityStatus(item, now) {
  return item.dueAt === Infinity ? 'no_traps' : getTrapStatus(item.dueAt, now);
}

function buildEntityItem(entity, traps = NO_TRAPS) {
  let dueAt = Infinity;
  for (const trap of traps) {
    dueAt = Math.min(
      dueAt,
      getTrapDueTime(trap.lastCleanedAt, trap.cleaningIntervalDays),
    );
  }
  return {entity, traps, dueAt, searchKey: entity.searchKey, area: entity.area};
}

/** @type {(state: object) => EntityItem[]} All entities, by name. */
export const selectEntityItems = createSelector(
  [state => state.entities.records, state => state.traps.records],
  (entities, traps) => {
    const trapsByEntityId = groupBy(traps, trap => trap.entityId);
    return entities.map(entity =>
      buildEntityItem(entity, trapsByEntityId.get(entity.id)),
    );
  },
);

const selectEntityItemsById = createSelector(
  [selectEntityItems],
  items => new Map(items.map(item => [item.entity.id, item])),
);

/** @returns {EntityItem | undefined} */
export function selectEntityItem(state, entityId) {
  return selectEntityItemsById(state).get(entityId);
}

// Sorting precedes filtering, so that a keystroke never sorts.
const selectSortedEntityItems = createSelector(
  [
    selectEntityItems,
    state => state.entityFilters.sortOrder,
    state => state.entityFilters.position,
  ],
  (items, sortOrder, position) => {
    if (sortOrder === 'overdue') {
      return sortByNumber(items, item => item.dueAt);
    }
    if (sortOrder === 'nearest' && position) {
      return sortByNumber(items, ({entity}) =>
        entity.lat === null ? Infinity : calculateDistance(position, entity),
      );
    }
    return items;
  },
);

const selectFilteredEntityItems = createSelector(
  [
    selectSortedEntityItems,
    state => state.entityFilters.status,
    state => state.entityFilters.area,
    (state, now) => now,
  ],
  (items, status, area, now) =>
    items.filter(
      item =>
        (area === null || item.area === area) &&
        (status === null || getEntityStatus(item, now) === status),
    ),
);

/** @type {(state: object, now: number) => EntityItem[]} The entities that match the search and filters. */
export const selectMatchingEntityItems = createSelector(
  [selectFilteredEntityItems, state => state.entityFilters.searchText],
  (items, searchText) => {
    const searchKey = normalizeIdentifier(searchText);
    return searchKey === ''
      ? items
      : items.filter(item => item.searchKey.includes(searchKey));
  },
);

export const selectOverdueEntityCount = createSelector(
  [selectEntityItems, (state, now) => now],
  (items, now) =>
    items.filter(item => getEntityStatus(item, now) === 'overdue').length,
);

export const selectAreas = createSelector(
  [state => state.entities.records],
  entities =>
    [...new Set(entities.map(entity => entity.area))]
      .filter(Boolean)
      .sort((a, b) => a.localeCompare(b)),
);

export function selectTrapByTag(state, tagId) {
  const tagKey = normalizeIdentifier(tagId);
  return state.traps.records.find(trap => trap.nfcTagKey === tagKey);
}

/** True once the first sync of both entities and traps is complete. */
export function selectIsRegistryLoaded(state) {
  return (
    state.entities.updatedSince !== null && state.traps.updatedSince !== null
  );
}

function getFirstSyncProgress({records, updatedSince, download}) {
  if (updatedSince !== null) {
    return 1;
  }
  return download ? Math.min(1, records.length / download.totalCount) : 0;
}

/** The progress of the first sync, from 0 to 1. */
export function selectRegistryProgress(state) {
  return (
    (getFirstSyncProgress(state.entities) + getFirstSyncProgress(state.traps)) /
    2
  );
}
