import {mergePermissionStatuses} from './permissionStatus';

test.each([
  ['granted', 'granted', 'granted'],
  ['blocked', 'granted', 'granted'],
  ['blocked', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'unavailable'],
])(
  'merges fine location %s and coarse location %s into %s',
  (fine, coarse, expected) => {
    expect(mergePermissionStatuses({fine, coarse})).toBe(expected);
  },
);
