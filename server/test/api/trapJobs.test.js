import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {traps} from '../../src/db/schema/index.js';
import {createCrew} from '../support/actors.js';
import {setUpTestApp} from '../support/app.js';
import {insertTanker} from '../support/factories.js';
import {findAuditEvents, findRow} from '../support/queries.js';
import {
  arrangeRequest,
  buildCleaning,
  buildSkip,
  getRequest,
  getTimestampHoursAgo,
  postRecord,
} from '../support/scenarios.js';

const testApp = await setUpTestApp();
const {db} = testApp;

function postCleaning(scenario, values) {
  return scenario.driver.api
    .post('/trap-jobs')
    .send(buildCleaning(scenario, values));
}

function postSkip(scenario, values) {
  return scenario.driver.api
    .post('/trap-jobs')
    .send(buildSkip(scenario, values));
}

async function findLastCleanedAt({request}) {
  const trap = await findRow(db, traps, request.trapIds[0]);
  return trap.lastCleanedAt;
}

describe('a cleaning', () => {
  test('records the assistant as performedBy and in the audit log', async () => {
    const scenario = await arrangeRequest(testApp);
    const {assistant} = scenario;

    const job = await postRecord(
      assistant,
      '/trap-jobs',
      buildCleaning(scenario),
    );

    expect(job.performedBy).toBe(assistant.id);
    expect(await findAuditEvents(db, job.id)).toMatchObject([
      {action: 'trap_cleaned', userId: assistant.id},
    ]);
  });

  test.each([
    [0.1, 500],
    [500, 500],
    [500.1, 500],
    [600, 500],
    [43.2, 36],
    [1000.3, 1000],
  ])('of %d L is saved for a %d L trap', async (volumeL, capacityL) => {
    const scenario = await arrangeRequest(testApp, {trapValues: {capacityL}});

    const {body} = await postCleaning(scenario, {volumeL}).expect(201);

    expect(body).toMatchObject({volumeL, trapCapacityL: capacityL});
  });

  test.each([
    [600.1, 500, 600],
    [700, 500, 600],
    [43.3, 36, 43.2],
  ])(
    'of %d L is refused for a %d L trap with maxVolumeL %d',
    async (volumeL, capacityL, maxVolumeL) => {
      const scenario = await arrangeRequest(testApp, {trapValues: {capacityL}});

      const response = await postCleaning(scenario, {volumeL});

      expect(response).toBeApiError(422, 'volume_limit_exceeded');
      expect(response.body.error.details).toEqual({maxVolumeL});
    },
  );

  test.each([
    ['volumeL 0', {volumeL: 0}, 422, 'invalid_volume'],
    ['a negative volumeL', {volumeL: -1}, 422, 'invalid_volume'],
    ['two decimals', {volumeL: 400.25}, 422, 'invalid_volume'],
    ['no volumeL', {volumeL: undefined}, 422, 'invalid_volume'],
    ['volumeL as a string', {volumeL: '400'}, 400, 'invalid_request'],
    ['no condition', {condition: undefined}, 400, 'invalid_request'],
    ['a blank ackName', {ackName: ' \n'}, 422, 'ack_name_required'],
    ['no tankerId', {tankerId: undefined}, 422, 'tanker_not_assigned'],
    ['no photos', {photos: undefined}, 422, 'photos_required'],
    [
      'no after photo',
      {photos: [{id: randomUUID(), kind: 'before'}]},
      422,
      'photos_required',
    ],
    [
      'no before photo',
      {photos: [{id: randomUUID(), kind: 'after'}]},
      422,
      'photos_required',
    ],
    [
      'its own performedBy',
      {performedBy: randomUUID()},
      400,
      'invalid_request',
    ],
  ])('with %s is refused', async (_, values, status, code) => {
    const scenario = await arrangeRequest(testApp);

    expect(await postCleaning(scenario, values)).toBeApiError(status, code);
  });

  test('is refused for a trap of another request', async () => {
    const scenario = await arrangeRequest(testApp);
    const {request} = await arrangeRequest(testApp);

    expect(
      await postCleaning(scenario, {trapId: request.trapIds[0]}),
    ).toBeApiError(422, 'invalid_trap');
  });

  test('is refused for a tanker of another company', async () => {
    const scenario = await arrangeRequest(testApp);
    const {tanker} = await createCrew(testApp);

    expect(await postCleaning(scenario, {tankerId: tanker.id})).toBeApiError(
      422,
      'invalid_tanker',
    );
  });

  test('stays on the tanker that the crew had at Save', async () => {
    const scenario = await arrangeRequest(testApp);
    const earlierTanker = await insertTanker(db, {
      companyId: scenario.driver.companyId,
    });

    const {body} = await postCleaning(scenario, {tankerId: earlierTanker.id});

    expect(body.tankerId).toBe(earlierTanker.id);
  });

  test.each([
    [1112, {lat: 25.01, lng: 55}],
    [null, {}],
  ])(
    'has its position and distanceM %s for an entity at %j',
    async (distanceM, entityValues) => {
      const scenario = await arrangeRequest(testApp, {entityValues});
      const evidence = {
        selectionMethod: 'nfc',
        gpsPosition: {lat: 25, lng: 55, accuracyM: 12},
      };

      const {body} = await postCleaning(scenario, evidence);

      expect(body).toMatchObject({...evidence, distanceM});
    },
  );
});

describe("the phone's time", () => {
  test('becomes cleanedAt and lastCleanedAt', async () => {
    const scenario = await arrangeRequest(testApp);
    const cleanedAt = getTimestampHoursAgo(72);

    const {body} = await postCleaning(scenario, {cleanedAt});

    expect(body.cleanedAt).toBe(cleanedAt);
    expect(await findLastCleanedAt(scenario)).toEqual(new Date(cleanedAt));
  });

  test.each([
    ['in 1970', '1970-01-01T00:00:00Z'],
    ['25 hours ahead', getTimestampHoursAgo(-25)],
    ['before the request existed', '2025-03-09T23:59:59Z'],
  ])('is replaced by receivedAt when it is %s', async (_, cleanedAt) => {
    const scenario = await arrangeRequest(testApp, {
      requestValues: {createdAt: new Date('2025-03-10T00:00:00Z')},
    });

    const {body} = await postCleaning(scenario, {cleanedAt}).expect(201);

    expect(body.cleanedAt).toBe(body.receivedAt);
  });

  test('does not move lastCleanedAt backwards', async () => {
    const lastCleanedAt = new Date(getTimestampHoursAgo(1));
    const scenario = await arrangeRequest(testApp, {
      trapValues: {lastCleanedAt},
    });

    await postCleaning(scenario, {cleanedAt: getTimestampHoursAgo(48)}).expect(
      201,
    );

    expect(await findLastCleanedAt(scenario)).toEqual(lastCleanedAt);
  });
});

describe('a skip', () => {
  test('leaves lastCleanedAt unchanged', async () => {
    const scenario = await arrangeRequest(testApp);

    await postSkip(scenario).expect(201);

    expect(await findLastCleanedAt(scenario)).toBeNull();
  });

  test.each([undefined, '', '  '])(
    'is refused with skipReason %j',
    async skipReason => {
      const scenario = await arrangeRequest(testApp);

      expect(await postSkip(scenario, {skipReason})).toBeApiError(
        422,
        'reason_required',
      );
    },
  );

  test('is replaced by a cleaning of the same trap', async () => {
    const scenario = await arrangeRequest(testApp);
    await postSkip(scenario).expect(201);

    await postCleaning(scenario).expect(201);

    expect(await getRequest(scenario)).toMatchObject({
      jobs: [{status: 'cleaned'}],
    });
  });
});

test.each([
  ['a cleaning after a cleaning', buildCleaning, buildCleaning],
  ['a skip after a cleaning', buildCleaning, buildSkip],
  ['a skip after a skip', buildSkip, buildSkip],
])(
  'refuses %s of the same trap and names the first author',
  async (_, buildFirst, buildSecond) => {
    const scenario = await arrangeRequest(testApp);
    await postRecord(scenario.assistant, '/trap-jobs', buildFirst(scenario));

    const response = await scenario.driver.api
      .post('/trap-jobs')
      .send(buildSecond(scenario));

    expect(response).toBeApiError(409, 'trap_already_recorded');
    expect(response.body.error.details).toEqual({
      performedByName: 'Alex Assistant',
    });
  },
);

describe('a request with two traps', () => {
  test('starts at the time of its first job', async () => {
    const scenario = await arrangeRequest(testApp, {trapCount: 2});
    const cleanedAt = getTimestampHoursAgo(1);

    await postCleaning(scenario, {cleanedAt});

    expect(await getRequest(scenario)).toMatchObject({
      status: 'in_progress',
      startedAt: cleanedAt,
      collectedAt: null,
    });
  });

  test('is collected at the later time once both are cleaned or skipped', async () => {
    const scenario = await arrangeRequest(testApp, {trapCount: 2});
    const laterTime = getTimestampHoursAgo(1);
    await postCleaning(scenario, {cleanedAt: laterTime});

    await postSkip(scenario, {
      trapIndex: 1,
      cleanedAt: getTimestampHoursAgo(2),
    });

    expect(await getRequest(scenario)).toMatchObject({
      status: 'collected',
      collectedAt: laterTime,
    });
  });

  test('stays in progress when one trap is skipped and then cleaned', async () => {
    const scenario = await arrangeRequest(testApp, {trapCount: 2});
    await postSkip(scenario);

    await postCleaning(scenario).expect(201);

    expect(await getRequest(scenario)).toMatchObject({status: 'in_progress'});
  });
});
