/**
 * The format of each storage key. To change one, raise its `version` and add
 * `migrations[version]`, a function from the previous version's state.
 *
 * A disposable key holds a copy of server data and starts empty when it cannot
 * be read. Any other unreadable key stops the launch.
 */
export const STORED_FORMATS = {
  session: {version: 1},
  settings: {version: 1},
  queue: {version: 1},
  drafts: {version: 1},
  cache: {version: 1, isDisposable: true},
  entities: {version: 1, isDisposable: true},
  traps: {version: 1, isDisposable: true},
};

export function migrateState(storedState, {version, migrations = {}}) {
  const storedVersion = storedState._persist.version;
  if (storedVersion === version) {
    return storedState;
  }

  const nextVersion = storedVersion + 1;
  if (!migrations[nextVersion]) {
    throw new Error(
      `No migration from stored version ${storedVersion} to version ${version}`,
    );
  }
  const nextState = {
    ...migrations[nextVersion](storedState),
    _persist: {version: nextVersion},
  };
  return migrateState(nextState, {version, migrations});
}
