import {combineSlices} from '@reduxjs/toolkit';
import {MS_PER_DAY} from '@trapline/domain';
import {entityFiltersSlice, setEntityFilters} from '../slices/entityFilters';
import {entitiesSlice, trapsSlice} from '../slices/registry';
import {
  getEntityStatus,
  selectAreas,
  selectEntityItem,
  selectMatchingEntityItems,
  selectOverdueEntityCount,
  selectTrapByTag,
} from './entities';

const NOW = Date.parse('2027-01-08T12:00:00Z');
const reducer = combineSlices(entitiesSlice, trapsSlice, entityFiltersSlice);

const ENTITIES = [
  ['lantern', 'Lantern Noodle Bar', 'FL-1001', 'Old Town', 25.2],
  ['cedar', 'cedar Bakery', 'FL-1002', 'Harbour', 25.3],
  ['marina', 'Café Marina', 'FL-1003', 'Harbour', 25.4],
  ['palm', 'مطعم النخيل', 'FL-2004', null, null],
].map(([id, name, licenceNo, area, lat]) => ({
  id,
  name,
  licenceNo,
  area,
  lat,
  lng: lat && 55.3,
  active: true,
}));

/** A trap with a 30-day interval, which is due after 23 days. */
function buildTrap(entityId, daysSinceCleaning, values) {
  return {
    id: `${entityId}-${daysSinceCleaning}`,
    entityId,
    cleaningIntervalDays: 30,
    lastCleanedAt: new Date(NOW - daysSinceCleaning * MS_PER_DAY).toISOString(),
    nfcTagId: null,
    active: true,
    ...values,
  };
}

const TRAPS = [
  buildTrap('lantern', 1),
  buildTrap('lantern', 25),
  buildTrap('cedar', 10, {nfcTagId: '04:a1:b2:c3'}),
  buildTrap('marina', 45),
];

function buildPage(items) {
  return {items, nextCursor: null, nextUpdatedSince: '2027-01-08T12:00:00Z'};
}

function buildState({filters = {}, changedTraps = []} = {}) {
  return [
    entitiesSlice.actions.applyPage(buildPage(ENTITIES)),
    trapsSlice.actions.applyPage(buildPage(TRAPS)),
    trapsSlice.actions.applyPage(buildPage(changedTraps)),
    setEntityFilters(filters),
  ].reduce(reducer, undefined);
}

describe('selectMatchingEntityItems', () => {
  function listMatchingIds(filters) {
    return selectMatchingEntityItems(buildState({filters}), NOW).map(
      item => item.entity.id,
    );
  }

  test.each([
    ['cafe', ['marina']],
    [' NOODLE bar ', ['lantern']],
    ['نخيل', ['palm']],
    ['fl 1002', ['cedar']],
    ['٢٠٠٤', ['palm']],
    ['pizza', []],
  ])('matches the search "%s" with %j', (searchText, expected) => {
    expect(listMatchingIds({searchText})).toEqual(expected);
  });

  test.each([
    [{status: 'ok'}, ['cedar']],
    [{status: 'due'}, ['lantern']],
    [{status: 'overdue'}, ['marina']],
    [{area: 'Harbour'}, ['marina', 'cedar']],
    [{area: 'Harbour', status: 'ok'}, ['cedar']],
    [{area: 'Harbour', searchText: 'lantern'}, []],
  ])('matches the filters %j with %j', (filters, expected) => {
    expect(listMatchingIds(filters)).toEqual(expected);
  });

  test.each([
    [{sortOrder: 'name'}, ['marina', 'cedar', 'lantern', 'palm']],
    [{sortOrder: 'overdue'}, ['marina', 'lantern', 'cedar', 'palm']],
    [
      {sortOrder: 'nearest', position: {lat: 25.1, lng: 55.3}},
      ['lantern', 'cedar', 'marina', 'palm'],
    ],
    [
      {sortOrder: 'nearest', position: null},
      ['marina', 'cedar', 'lantern', 'palm'],
    ],
  ])('sorts by %j as %j', (filters, expected) => {
    expect(listMatchingIds(filters)).toEqual(expected);
  });
});

describe('getEntityStatus', () => {
  function getStatus(entityId, changedTraps) {
    const item = selectEntityItem(buildState({changedTraps}), entityId);
    return getEntityStatus(item, NOW);
  }

  test('is that of the worst trap', () => {
    expect(getStatus('lantern')).toBe('due');
  });

  test('is "no_traps" for an entity with no trap', () => {
    expect(getStatus('palm')).toBe('no_traps');
  });

  test('is "overdue" when a trap has never been cleaned', () => {
    const newTrap = buildTrap('cedar', 0, {lastCleanedAt: null});

    expect(getStatus('cedar', [newTrap])).toBe('overdue');
  });

  test('ignores a trap that a later sync deactivated', () => {
    const deactivatedTrap = buildTrap('lantern', 25, {active: false});

    expect(getStatus('lantern', [deactivatedTrap])).toBe('ok');
  });
});

test.each([
  [1, 5 * MS_PER_DAY],
  [2, 5 * MS_PER_DAY + 1],
])(
  'selectOverdueEntityCount is %i after %i ms with no sync',
  (expected, elapsedMs) => {
    expect(selectOverdueEntityCount(buildState(), NOW + elapsedMs)).toBe(
      expected,
    );
  },
);

test('selectAreas lists each named area once, in alphabetical order', () => {
  expect(selectAreas(buildState())).toEqual(['Harbour', 'Old Town']);
});

test('selectTrapByTag ignores the case and separators of a tag id', () => {
  expect(selectTrapByTag(buildState(), '04A1B2C3').entityId).toBe('cedar');
});
