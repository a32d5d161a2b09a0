import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  inferDateOrder,
  parseCalendarDate,
  parseTimestamp,
} from '../../src/admin/imports/cells/dates.js';
import {
  parseDegrees,
  parseMoney,
  parsePositiveInteger,
} from '../../src/admin/imports/cells/numbers.js';
import {
  parseBoolean,
  parseCode,
  parseLabelList,
  parseText,
} from '../../src/admin/imports/cells/text.js';
import {
  escapeSpreadsheetText,
  unescapeSpreadsheetText,
} from '../../src/admin/spreadsheetText.js';

const DUBAI = {timeZone: 'Asia/Dubai'};

describe('numbers', () => {
  test.each([
    ['12,5', '12.50'],
    [' 12.50 ', '12.50'],
    ['١٢٫٥', '12.50'],
    ['1.25E+01', '12.50'],
    ['1,200.25', '1200.25'],
    ['1.200,25', '1200.25'],
    ['1\u00a0200,25', '1200.25'],
    ["1'200.25", '1200.25'],
    ['1,200,000', '1200000.00'],
    ['0', '0.00'],
    [0.1 + 0.2, '0.30'],
  ])('reads the rate %j as %s', (cell, expected) => {
    expect(parseMoney(cell)).toBe(expected);
  });

  test.each([
    ['1,200', 'write 1200 or 1.2'],
    ['1.200', 'write 1200 or 1.2'],
    ['0.125', 'at most 2 decimal places'],
    ['-1', 'from 0'],
    ['1e999', 'from 0'],
    ['1.200.25', 'Expected a number'],
    ['12 EUR', 'Expected a number'],
    ['0x10', 'Expected a number'],
    ['NaN', 'Expected a number'],
  ])('refuses the rate %j', (cell, expectedMessage) => {
    expect(() => parseMoney(cell)).toThrow(expectedMessage);
  });

  test.each([
    ['1', 1],
    ['030', 30],
    ['30.0', 30],
    [100, 100],
  ])('reads %j as an integer from 1 to 100', (cell, expected) => {
    expect(parsePositiveInteger(cell, 100)).toBe(expected);
  });

  test.each(['0', '101', '30.5'])(
    'refuses %j as an integer from 1 to 100',
    cell => {
      expect(() => parsePositiveInteger(cell, 100)).toThrow('from 1 to 100');
    },
  );

  test.each([
    ['41,924', 41.924],
    ['−33.9°', -33.9],
    ['90', 90],
  ])('reads the latitude %j', (cell, expected) => {
    expect(parseDegrees(cell, 90)).toBe(expected);
  });

  test.each(['-90.1', '4470000,41'])('refuses the latitude %j', cell => {
    expect(() => parseDegrees(cell, 90)).toThrow('decimal degrees');
  });
});

describe('dates', () => {
  test.each([
    '2026-03-14',
    '2026/3/14',
    '20260314',
    '14/03/2026',
    '14.03.2026',
    '3/14/26',
    '14 March 2026',
    '14-Mar-26',
    'Saturday, March 14, 2026',
    '١٤/٠٣/٢٠٢٦',
    '2026-03-14T19:59:00Z',
    new Date('2026-03-14T00:00:00Z'),
  ])('reads %j as the calendar date 2026-03-14', cell => {
    expect(parseCalendarDate(cell, DUBAI)).toBe('2026-03-14');
  });

  test.each([
    ['2027-02-28T23:00:00Z', 'Europe/Madrid', '2027-03-01'],
    ['2027-03-01T00:00:00Z', 'America/Chicago', '2027-02-28'],
  ])(
    'refuses the calendar date %s, which in %s is %s',
    (cell, timeZone, localDate) => {
      expect(() => parseCalendarDate(cell, {timeZone})).toThrow(
        `is on ${localDate} in ${timeZone}`,
      );
    },
  );

  test.each([
    ['2026-03-14 08:30', '2026-03-14T04:30:00Z'],
    ['2026-03-14', '2026-03-13T20:00:00Z'],
    ['3/14/2026  8:30:00 PM', '2026-03-14T16:30:00Z'],
    ['3/14/2026 12:05 AM', '2026-03-13T20:05:00Z'],
    ['2026-03-14T08:30:00.250Z', '2026-03-14T08:30:00.250Z'],
    ['2026-03-14T08:30:00-03:30', '2026-03-14T12:00:00Z'],
    ['2026/03/14 08:30:00+00', '2026-03-14T08:30:00Z'],
    [new Date('2026-03-14T08:29:59.999Z'), '2026-03-14T04:30:00Z'],
  ])('reads %j in Asia/Dubai as %s', (cell, expected) => {
    expect(parseTimestamp(cell, DUBAI)).toEqual(new Date(expected));
  });

  test.each([
    ['01/02/2026', '--date-order'],
    ['2026-02-30', 'does not exist'],
    ['2026-03-14 25:00', 'does not exist'],
    ['2026-03-14 13:00 AM', 'hour from 1 to 12'],
    ['2026-03-14 08:30-10:30 AM', 'Expected a date'],
    ['2026-03-14 08:00-10:00', 'time range'],
    ['2026-03-14T08:30+99', 'Expected a date'],
    ['1899-12-30', 'year from 1970'],
    [46095, 'serial number'],
    ['soon', 'Expected a date'],
  ])('refuses the time %j', (cell, expectedMessage) => {
    expect(() => parseTimestamp(cell, DUBAI)).toThrow(expectedMessage);
  });

  test.each([
    ['dmy', '2026-02-01'],
    ['mdy', '2026-01-02'],
  ])('reads 01/02/2026 in the order %s as %s', (dateOrder, expected) => {
    expect(parseCalendarDate('01/02/2026', {...DUBAI, dateOrder})).toBe(
      expected,
    );
  });

  test.each([
    [['01/02/2026', '13/02/2026'], 'dmy'],
    [['01/02/2026', '02/13/2026 08:00'], 'mdy'],
    [['01/02/2026', '2026-02-13', ''], undefined],
    [['13/02/2026', '02/13/2026'], undefined],
    [['01/02/2026', '99/99/9999'], undefined],
    [['01/02/2026', '01/40/2026'], undefined],
    [['01/02/2026', '30/02/2026'], undefined],
    [['13/02/2026', '01/40/2026'], 'dmy'],
  ])('infers from %j the date order %s', (cells, expected) => {
    expect(inferDateOrder(cells)).toBe(expected);
  });
});

describe('text', () => {
  test.each([
    ['\u00a0 Café \u200e', 'Café'],
    ['Cafe\u0301', 'Café'],
    ['Café\0\0', 'Café'],
    ['Café\r\nSol', 'Café Sol'],
    ["'t Hoekje", "'t Hoekje"],
  ])('reads %j as %j', (cell, expected) => {
    expect(parseText(cell)).toBe(expected);
  });

  test.each([
    ['#N/A', 'spreadsheet error'],
    ['#DIV/0!', 'spreadsheet error'],
    ['\u001b[31mA', 'control character'],
    ['4.09201E+11', 'rounded as a number'],
    [1234567890123450, 'rounded as a number'],
  ])('refuses the code %j', (cell, expectedMessage) => {
    expect(() => parseCode(cell)).toThrow(expectedMessage);
  });

  test('refuses text of 201 characters', () => {
    expect(() => parseText('a'.repeat(201))).toThrow('at most 200');
  });

  test.each([
    ['YES', true],
    ['Sí', true],
    ['WAHR', true],
    [1, true],
    [true, true],
    [' n ', false],
    ['False', false],
    ['inactive', false],
    [0, false],
  ])('reads %j as the boolean %s', (cell, expected) => {
    expect(parseBoolean(cell)).toBe(expected);
  });

  test('refuses an unknown word as a boolean', () => {
    expect(() => parseBoolean('maybe')).toThrow('Expected yes or no');
  });

  test('drops padding, empty items and repeats from a label list', () => {
    expect(parseLabelList('Bar | Yard||Bar|')).toEqual(['Bar', 'Yard']);
  });
});

describe('exported text', () => {
  test.each([
    '=1+1',
    '+971 4',
    '-2',
    '@home',
    '\t=A1',
    '0412',
    '1-2',
    '123456789012',
    '12E3',
  ])('escapes %j, which a spreadsheet would convert', text => {
    expect(escapeSpreadsheetText(text)).toBe(`'${text}`);
  });

  test.each(['Café', '412', 'L-0412', '12 Quay Street'])(
    'leaves %j unescaped',
    text => {
      expect(escapeSpreadsheetText(text)).toBe(text);
    },
  );

  test('restores any escaped text', () => {
    const texts = fc.string({unit: fc.constantFrom(..."'=+-01e. a")});

    fc.assert(
      fc.property(texts, text => {
        expect(unescapeSpreadsheetText(escapeSpreadsheetText(text))).toBe(text);
      }),
    );
  });
});
