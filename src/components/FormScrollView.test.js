import {getRevealOffset} from './FormScrollView';

const VIEWPORT = {top: 200, height: 400};

test.each([
  ['keeps the offset for a field in view', {top: 300, height: 80}, 200],
  [
    'scrolls down until the bottom of a lower field shows',
    {top: 700, height: 80},
    396,
  ],
  [
    'scrolls up until the top of a higher field shows',
    {top: 100, height: 80},
    68,
  ],
  [
    'shows the top of a field that is taller than the viewport',
    {top: 700, height: 500},
    668,
  ],
  ['stops at the top of the content', {top: 10, height: 80}, 0],
])('%s', (title, field, expectedOffset) => {
  expect(getRevealOffset(field, VIEWPORT)).toBe(expectedOffset);
});
