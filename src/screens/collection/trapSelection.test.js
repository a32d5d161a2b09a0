import {canRecordTrap, matchTrapTag} from './trapSelection';

const TAG_ID = '04A1B2C3';
const CLEANED_JOB = {trapId: 'trap', status: 'cleaned'};
const SKIPPED_JOB = {trapId: 'trap', status: 'skipped'};

function buildRequest(values) {
  return {
    status: 'in_progress',
    traps: [
      {id: 'untagged', nfcTagId: null},
      {id: 'trap', nfcTagId: TAG_ID},
    ],
    jobs: [],
    draftTrapIds: [],
    ...values,
  };
}

describe('canRecordTrap', () => {
  test.each([
    [true, {status: 'assigned'}],
    [true, {status: 'collected', jobs: [SKIPPED_JOB]}],
    [true, {status: 'cancelled', draftTrapIds: ['trap']}],
    [false, {status: 'in_progress', jobs: [CLEANED_JOB]}],
    [false, {status: 'cancelled'}],
    [false, {status: 'cancelled', jobs: [SKIPPED_JOB]}],
  ])('is %s for a request with %j', (expected, values) => {
    expect(canRecordTrap(buildRequest(values), 'trap')).toBe(expected);
  });
});

describe('matchTrapTag', () => {
  test('ignores the case and separators of a tag id', () => {
    const request = buildRequest();

    expect(matchTrapTag([request], '04:a1:b2:c3')).toEqual({
      request,
      trapId: 'trap',
    });
  });

  test('refuses a tag that is on no trap of the requests', () => {
    expect(matchTrapTag([buildRequest()], 'FFFFFFFF')).toEqual({
      refusal: 'otherTrap',
    });
  });

  test('refuses the tag of a cleaned trap', () => {
    const request = buildRequest({jobs: [CLEANED_JOB]});

    expect(matchTrapTag([request], TAG_ID)).toEqual({
      refusal: 'alreadyCleaned',
    });
  });

  test.each([
    [1, ['assigned', 'in_progress']],
    [0, ['assigned', 'assigned']],
    [1, ['cancelled', 'assigned']],
    [1, ['collected', 'assigned']],
  ])('chooses index %i of requests with the statuses %j', (index, statuses) => {
    const requests = statuses.map(status => buildRequest({status}));

    expect(matchTrapTag(requests, TAG_ID).request).toBe(requests[index]);
  });
});
