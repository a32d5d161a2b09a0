import {
  createInspectionDraft,
  listChecklistItems,
  parseFillPercent,
  validateInspectionDraft,
} from './inspectionForm';

const TODAY = '2027-01-08';
const TRAPS = [
  {id: 'kitchen', label: 'Main kitchen'},
  {id: 'dishwash', label: 'Dishwash area'},
];
const ANSWERS = {
  accessible: true,
  lidOk: true,
  odour: false,
  recordsKept: true,
  fillText: '10',
};

function buildDraft(values, traps = TRAPS) {
  const draft = createInspectionDraft({entity: {id: 'entity'}, traps});
  return {...draft, values: {...draft.values, ...values}};
}

function listErrors(values) {
  const draft = buildDraft(values);
  const items = listChecklistItems(draft, TRAPS);
  return Object.values(
    validateInspectionDraft(draft.values, items, TODAY),
  ).filter(Boolean);
}

describe('parseFillPercent', () => {
  test.each([
    ['0', 0],
    ['100', 100],
    ['٤٥', 45],
    ['101', null],
    ['-1', null],
    ['12.5', null],
    ['', null],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseFillPercent(text)).toBe(expected);
  });
});

describe('listChecklistItems', () => {
  test('builds a row only for a trap that was checked', () => {
    const draft = buildDraft({answersByTrap: {dishwash: ANSWERS}});

    expect(listChecklistItems(draft, TRAPS)).toMatchObject([
      {row: null},
      {row: {trapId: 'dishwash', fillPct: 10, odour: false}},
    ]);
  });

  test('lists one item for an entity with no trap', () => {
    expect(listChecklistItems(buildDraft({}, []), [])).toMatchObject([
      {trap: null},
    ]);
  });

  test('adds a trap that was registered after the draft began', () => {
    const draft = buildDraft({}, [TRAPS[0]]);

    expect(listChecklistItems(draft, TRAPS).map(item => item.trap)).toEqual(
      TRAPS,
    );
  });
});

describe('validateInspectionDraft', () => {
  test('requires a checked trap and a result in a new draft', () => {
    expect(listErrors()).toEqual([
      'Check at least one trap.',
      'Choose a result.',
    ]);
  });

  test.each([
    ['no fill level', {...ANSWERS, fillText: undefined}],
    ['unanswered questions', {lidOk: false, fillText: '10'}],
  ])('refuses a trap with %s', (description, answers) => {
    const answersByTrap = {kitchen: ANSWERS, dishwash: answers};

    expect(listErrors({answersByTrap, result: 'pass'})).toEqual([
      'Answer all four questions and enter a fill level from 0 to 100.',
    ]);
  });

  test.each([
    [{result: 'pass'}, []],
    [{result: 'warning'}, []],
    [{result: 'fail', remarks: 'No lid', followUpDate: TODAY}, []],
    [
      {result: 'fail', remarks: '  ', followUpDate: TODAY},
      ['A failed inspection needs remarks.'],
    ],
    [
      {result: 'fail', remarks: 'No lid'},
      ['A failed inspection needs a follow-up date.'],
    ],
    [
      {result: 'warning', followUpDate: '2027-01-07'},
      ['The follow-up can’t be before the inspection.'],
    ],
  ])('gives %j the errors %j on 8 January', (values, expected) => {
    expect(listErrors({answersByTrap: {kitchen: ANSWERS}, ...values})).toEqual(
      expected,
    );
  });
});
