import {listFindings} from '@trapline/domain';
import {expect, test} from 'vitest';

const COMPLIANT_ROW = {
  accessible: true,
  lidOk: true,
  odour: false,
  recordsKept: true,
  fillPct: 0,
};

test.each([
  [{fillPct: 24}, []],
  [{fillPct: 25}, ['fillPct']],
  [{odour: true}, ['odour']],
  [{accessible: false, lidOk: false}, ['accessible', 'lidOk']],
  [{recordsKept: false}, ['recordsKept']],
])('a row with %j has the findings %j', (answers, expected) => {
  expect(listFindings({...COMPLIANT_ROW, ...answers})).toEqual(expected);
});
