import fc from 'fast-check';

const USERNAMES = ['driver', 'assistant', 'other.driver', 'inspector'];

/** Five two-trap requests. The driver and the assistant share the first three. */
export const REQUESTS = [1, 2, 3, 4, 5].map(number => ({
  externalReference: `REQ-${number}`,
  licenceNo: '1001',
  driverUsername: number <= 3 ? 'driver' : 'other.driver',
  scheduledAt: new Date(Date.now() + number * 60_000).toISOString(),
}));

const STORAGE_KEYS = ['queue', 'drafts', 'session', 'cache', 'entities'];

function createRareArbitrary(arbitrary, defaultValue, defaultWeight) {
  return fc.oneof(
    {withCrossShrink: true},
    {arbitrary: fc.constant(defaultValue), weight: defaultWeight},
    {arbitrary, weight: 1},
  );
}

function defineCommand(type, weight, parameters) {
  const arbitrary = fc.record(
    {
      type: fc.constant(type),
      ...parameters,
      killStepCount: createRareArbitrary(fc.nat(40), null, 3),
      failingKeys: createRareArbitrary(fc.subarray(STORAGE_KEYS), [], 6),
    },
    {noNullPrototype: true},
  );
  return {arbitrary, weight};
}

const usernameArbitrary = fc.constantFrom(...USERNAMES);

const commandArbitrary = fc.oneof(
  defineCommand('saveRecord', 10, {
    targetIndex: fc.nat(7),
    isSkip: createRareArbitrary(fc.constant(true), false, 3),
    volumeL: fc.integer({min: 1, max: 600}),
  }),
  defineCommand('syncAll', 2),
  defineCommand('restartApp', 2),
  defineCommand('setOffline', 3, {isOffline: fc.boolean()}),
  defineCommand('addFault', 5, {
    fault: fc.constantFrom(
      {type: 'lostResponse'},
      {type: 'serverError', status: 500},
      {type: 'serverError', status: 503, code: 'service_unavailable'},
      {type: 'captivePortal'},
    ),
    url: fc.constantFrom(/^\/(trap-jobs|inspections)$/, /^\/photos$/, /./),
    method: fc.constantFrom('POST', undefined),
    count: fc.integer({min: 1, max: 8}),
  }),
  defineCommand('cancelRequest', 2),
  defineCommand('switchUser', 3, {username: usernameArbitrary}),
  defineCommand('revokeTokens', 1),
);

/**
 * Any command can also have its process killed after `killStepCount` steps, and
 * its writes to `failingKeys` fail.
 */
export const sequenceArbitrary = fc.record(
  {
    username: usernameArbitrary,
    commands: fc.array(commandArbitrary, {maxLength: 30, size: 'max'}),
  },
  {noNullPrototype: true},
);
