import {shallowEqual} from 'react-redux';
import {selectUserId} from '../slices/session';
import {createSelector} from './createSelector';

function selectDraftsByKey(state) {
  return state.drafts.draftsByUserId[selectUserId(state)];
}

/** @returns {import('../slices/drafts').Draft | undefined} */
export function selectDraft(state, draftKey) {
  return selectDraftsByKey(state)?.[draftKey];
}

// A draft's context never changes, so the result is stable while the user types.
function createDraftContextsSelector(type) {
  return createSelector(
    [selectDraftsByKey],
    (draftsByKey = {}) =>
      Object.values(draftsByKey)
        .filter(draft => draft.type === type)
        .map(draft => draft.context),
    {memoizeOptions: {resultEqualityCheck: shallowEqual}},
  );
}

/** @type {(state: object) => {request: object, trapId: string}[]} */
export const selectCleaningDraftContexts =
  createDraftContextsSelector('trapJob');

/** @type {(state: object) => {entity: object, traps: object[]}[]} */
export const selectInspectionDraftContexts =
  createDraftContextsSelector('inspection');
