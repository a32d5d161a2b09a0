import {createCleaningDraft, validateCleaningDraft} from './cleaningForm';

function validateDraft({
  capacityL = 500,
  photos = [{kind: 'before'}, {kind: 'after'}],
  ...values
}) {
  return validateCleaningDraft(
    {values: {volumeText: '400', ackName: 'Mei Lin', ...values}, photos},
    {capacityL},
  );
}

describe('validateCleaningDraft', () => {
  test.each([
    ['0.1', 500, 0.1],
    ['600', 500, 600],
    ['43.2', 36, 43.2],
    ['12,5', 500, 12.5],
    ['١٢٫٥', 500, 12.5],
  ])(
    'accepts "%s" for a %i L trap as %d L',
    (volumeText, capacityL, volumeL) => {
      expect(validateDraft({volumeText, capacityL})).toEqual({
        volumeL,
        errors: {},
      });
    },
  );

  test.each([
    ['0', 'Enter more than 0 L.'],
    ['600.1', 'Enter 600\u00a0L or less.'],
    ['1,200', 'Leave out the thousands separator, as in 1200.'],
    ['1.200', 'Leave out the thousands separator, as in 1200.'],
    ['12.55', 'Use one decimal at most.'],
    ['12abc', 'Enter a number, such as 450 or 12.5.'],
  ])('refuses "%s" for a 500 L trap with "%s"', (volumeText, message) => {
    expect(validateDraft({volumeText}).errors).toEqual({volume: message});
  });

  test('requires an after photo when there are only before photos', () => {
    const photos = [{kind: 'before'}, {kind: 'before'}];

    expect(validateDraft({photos}).errors).toEqual({
      after: 'Add an after photo.',
    });
  });

  test("refuses a customer's name of white space", () => {
    expect(validateDraft({ackName: '  '}).errors).toEqual({
      ackName: 'Enter the customer’s name.',
    });
  });
});

describe('createCleaningDraft', () => {
  function createValues(jobs) {
    return createCleaningDraft({request: {id: 'request', jobs}, trapId: 'trap'})
      .values;
  }

  test('starts with no volume and the condition "good"', () => {
    expect(createValues([])).toMatchObject({volumeText: '', condition: 'good'});
  });

  test("carries the customer's name past a skipped trap", () => {
    const jobs = [
      {status: 'skipped', ackName: null},
      {status: 'cleaned', ackName: 'Mei Lin'},
    ];

    expect(createValues(jobs).ackName).toBe('Mei Lin');
  });
});
