import {validateInspection} from '@trapline/domain';
import {expect, test} from 'vitest';

test.each([
  [{}, {}],
  [{checklist: []}, {checklist: 'checklist_required'}],
  [
    {result: 'fail', remarks: ' '},
    {remarks: 'remarks_required', followUpDate: 'follow_up_date_required'},
  ],
  [{result: 'fail', remarks: 'Overflowing', followUpDate: '2025-03-10'}, {}],
  [{followUpDate: '2025-03-09'}, {followUpDate: 'follow_up_date_too_early'}],
])('validateInspection on 2025-03-10 maps %j to %j', (values, expected) => {
  const inspection = {checklist: [{}], result: 'pass', ...values};

  expect(validateInspection(inspection, '2025-03-10')).toEqual(expected);
});
