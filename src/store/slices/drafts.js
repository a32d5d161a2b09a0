import {createSlice} from '@reduxjs/toolkit';

/**
 * @typedef {object} Draft
 * @property {string} key Identifies the form: one per request and trap, or per inspected entity.
 * @property {string} id The id of the record that the draft becomes.
 * @property {'trapJob' | 'inspection'} type
 * @property {object} context Copies of the records that the form needs, which outlive the cache.
 * @property {object} values The form's fields, as typed.
 * @property {{id: string, kind?: string, fileName: string}[]} photos
 */

// Each edit carries `initialDraft`, because the first edit creates the draft.
// An edit that arrives while the form closes must not create it again.
function editDraft(state, {userId, initialDraft}, getChanges) {
  if (state.removedIds.includes(initialDraft.id)) {
    return;
  }
  state.draftsByUserId[userId] ??= {};
  const draftsByKey = state.draftsByUserId[userId];
  const draft = draftsByKey[initialDraft.key] ?? initialDraft;
  draftsByKey[draft.key] = {...draft, ...getChanges(draft)};
}

export const draftsSlice = createSlice({
  name: 'drafts',
  // removedIds lists the drafts that were saved or discarded since the launch.
  initialState: {draftsByUserId: {}, removedIds: []},
  reducers: {
    setDraftValues(state, {payload}) {
      editDraft(state, payload, ({values}) => ({
        values: {...values, ...payload.values},
      }));
    },
    addDraftPhoto(state, {payload}) {
      editDraft(state, payload, ({photos}) => ({
        photos: [...photos, payload.photo],
      }));
    },
    removeDraftPhoto(state, {payload: {userId, draftKey, photoId}}) {
      const draft = state.draftsByUserId[userId]?.[draftKey];
      if (draft) {
        draft.photos = draft.photos.filter(photo => photo.id !== photoId);
      }
    },
    removeDraft(state, {payload: {userId, draftKey}}) {
      const draft = state.draftsByUserId[userId]?.[draftKey];
      if (draft) {
        state.removedIds.push(draft.id);
        delete state.draftsByUserId[userId][draftKey];
      }
    },
  },
});

export const {setDraftValues, addDraftPhoto, removeDraftPhoto, removeDraft} =
  draftsSlice.actions;
