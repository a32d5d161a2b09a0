import {createSlice} from '@reduxjs/toolkit';
import {endSession} from './session';

export const DEFAULT_ENTITY_FILTERS = {
  status: null,
  area: null,
  sortOrder: 'name',
};

const initialState = {
  ...DEFAULT_ENTITY_FILTERS,
  searchText: '',
  position: null,
};

/** The search, filters and user position that the entity list and map share. */
export const entityFiltersSlice = createSlice({
  name: 'entityFilters',
  initialState,
  reducers: {
    setEntityFilters(state, {payload: changes}) {
      Object.assign(state, changes);
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
  selectors: {
    selectEntityFilters: state => state,
    selectUserPosition: state => state.position,
  },
});

export const {setEntityFilters} = entityFiltersSlice.actions;
export const {selectEntityFilters, selectUserPosition} =
  entityFiltersSlice.selectors;
