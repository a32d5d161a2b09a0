import {
  compareValues,
  groupBy,
  sortByLatest,
  uniqueById,
} from '../../utils/collections';
import {createSelector} from './createSelector';
import {selectQueueEntries, toLocalRecord} from './queue';

/** @type {(state: object) => import('../../api/types').Inspection[]} The user's cached and queued reports, latest first. */
export const selectOwnInspections = createSelector(
  [state => state.cache.inspections, selectQueueEntries],
  (cachedInspections, entries) => {
    const queuedInspections = entries
      .filter(entry => entry.type === 'inspection')
      .map(toLocalRecord);
    return sortByLatest(
      uniqueById([...queuedInspections, ...cachedInspections]),
      inspection => inspection.inspectedAt,
    );
  },
);

/** The open follow-ups, earliest date first. A later inspection closes one, even while it is queued. */
export const selectFollowUps = createSelector(
  [state => state.entities.records, selectOwnInspections],
  (entities, ownInspections) => {
    const ownInspectionsByEntityId = groupBy(
      ownInspections,
      inspection => inspection.entityId,
    );

    function getLatestInspection(entity) {
      const own = ownInspectionsByEntityId.get(entity.id)?.[0];
      const synced = entity.latestInspection;
      const isOwnLater =
        own &&
        (!synced ||
          Date.parse(own.inspectedAt) > Date.parse(synced.inspectedAt));
      return isOwnLater ? own : synced;
    }

    return entities
      .filter(entity => getLatestInspection(entity)?.followUpDate)
      .map(entity => ({entity, inspection: getLatestInspection(entity)}))
      .sort((a, b) =>
        compareValues(a.inspection.followUpDate, b.inspection.followUpDate),
      );
  },
);
