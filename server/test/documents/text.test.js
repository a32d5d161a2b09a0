import {expect, test} from 'vitest';
import {Text} from '../../src/modules/documents/layout/components.js';
import {setUpTestApp} from '../support/app.js';
import {arrangeInspection, getInspectionReport} from './support.js';

const testApp = await setUpTestApp();

async function renderRemarks(remarks) {
  return getInspectionReport(await arrangeInspection(testApp, {remarks}));
}

test.each([
  ['accents', 'Café Señor Müller, Łukasz Nguyễn'],
  ['markup', '<b>Fish</b> &amp; <img src="logo"> ${chips}'],
  ['ligature sequences', 'Trap 1->2, 3x4, 2025-03, (c) office'],
])('prints text with %s as typed', async (_, remarks) => {
  const {text} = await renderRemarks(remarks);

  expect(text).toContain(remarks);
});

test('prints the text around characters that no font has', async () => {
  const {text} = await renderRemarks('Golden 金龙 🍕 Dragon');

  expect(text).toMatch(/Golden .*Dragon/);
});

test('continues an unbroken word of 4,000 characters on a second A4 page', async () => {
  const {pages, text} = await renderRemarks('W'.repeat(4000));

  expect(text.match(/W/g)).toHaveLength(4000);
  expect(pages.map(page => page.sizePt)).toEqual([
    [595, 842],
    [595, 842],
  ]);
});

test('prints an Arabic word within Latin text', async () => {
  const {text} = await renderRemarks('Ask for محمد at the door');

  expect(text).toContain('محمد');
});

test.each([
  ['مطعم Al Noor 24', ['rtl']],
  ['24 مطعم', ['rtl']],
  ['Al Noor مطعم', ['ltr']],
  ['+971 4 555 0142', ['ltr']],
  ['Lid cracked\r\nالغطاء مكسور', ['ltr', 'rtl']],
])('gives the paragraphs of %j the directions %j', (value, expected) => {
  const paragraphs = Text({value});

  expect(paragraphs.map(paragraph => paragraph.props.dir)).toEqual(expected);
});
