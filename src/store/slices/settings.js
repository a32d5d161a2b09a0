import {createSlice} from '@reduxjs/toolkit';

const MAX_ANNOUNCED_TICKET_COUNT = 200;

/** What the phone remembers across sessions, apart from unsynced work. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {language: null, announcedTicketIdsByUserId: {}},
  reducers: {
    setLanguage(state, {payload: language}) {
      state.language = language;
    },
    announceRejection(state, {payload: {userId, ticketId}}) {
      const ticketIds = state.announcedTicketIdsByUserId[userId] ?? [];
      state.announcedTicketIdsByUserId[userId] = [...ticketIds, ticketId].slice(
        -MAX_ANNOUNCED_TICKET_COUNT,
      );
    },
  },
  selectors: {
    /** Null means the phone's language. */
    selectLanguage: state => state.language,
    selectIsRejectionAnnounced: (state, {userId, ticketId}) =>
      state.announcedTicketIdsByUserId[userId]?.includes(ticketId) ?? false,
  },
});

export const {setLanguage, announceRejection} = settingsSlice.actions;
export const {selectLanguage, selectIsRejectionAnnounced} =
  settingsSlice.selectors;
