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
function getOrCreateDraft(state, {userId, initialDraft}) {
  state.draftsByUserId[userId] ??= {};
  state.draftsByUserId[userId][initialDraft.key] ??= {...initialDraft};
  return state.draftsByUserId[userId][initialDraft.key];
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {draftsByUserId: {}},
  reducers: {
    setDraftValues(state, {payload}) {
      const draft = getOrCreateDraft(state, payload);
      draft.values = {...draft.values, ...payload.values};
    },
    addDraftPhoto(state, {payload}) {
      const draft = getOrCreateDraft(state, payload);
      draft.photos = [...draft.photos, payload.photo];
    },
    removeDraftPhoto(state, {payload: {userId, draftKey, photoId}}) {
      const draft = state.draftsByUserId[userId][draftKey];
      draft.photos = draft.photos.filter(photo => photo.id !== photoId);
    },
    removeDraft(state, {payload: {userId, draftKey}}) {
      delete state.draftsByUserId[userId]?.[draftKey];
    },
  },
});

export const {setDraftValues, addDraftPhoto, removeDraftPhoto, removeDraft} =
  draftsSlice.actions;
