import {migrateState} from './storedFormats';

const FORMAT = {
  version: 3,
  migrations: {
    2: ({steps}) => ({steps: [...steps, 2]}),
    3: ({steps}) => ({steps: [...steps, 3]}),
  },
};

test.each([
  [1, [2, 3]],
  [2, [3]],
  [3, []],
])('migrates version %i through the steps %j', (version, steps) => {
  expect(migrateState({steps: [], _persist: {version}}, FORMAT)).toEqual({
    steps,
    _persist: {version: 3},
  });
});

test.each([0, 4, undefined])('refuses the stored version %s', version => {
  expect(() => migrateState({_persist: {version}}, FORMAT)).toThrow(
    `No migration from stored version ${version} to version 3`,
  );
});
