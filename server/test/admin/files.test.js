import {truncate} from 'node:fs/promises';
import {utils, write} from '@e965/xlsx';
import {describe, expect, test} from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import {readImportFile} from '../../src/admin/imports/files/index.js';
import {generateToken} from '../../src/modules/auth/tokens.js';
import {setUpInputFiles} from './support.js';

const writeInputFile = await setUpInputFiles();

async function readCsv(content, options) {
  const filePath = await writeInputFile(content);
  return readImportFile(filePath, {resource: 'entities', ...options});
}

async function readWorkbook(sheets, options) {
  const content = await writeExcelFile(sheets).toBuffer();
  const filePath = await writeInputFile(content, '.XLSX');
  return readImportFile(filePath, {resource: 'entities', ...options});
}

function getCells({rows}) {
  return rows.map(row => row.cells);
}

describe('CSV', () => {
  test.each([
    ['commas', 'licenceNo,area,name\n0412,,Café\n'],
    ['semicolons', 'licenceNo;area;name\n0412;;Café\n'],
    ['tabs', 'licenceNo\tarea\tname\n"0412"\t\tCafé\n'],
    [
      'a byte order mark and CRLF',
      '\ufefflicenceNo,area,name\r\n0412,,Café\r\n',
    ],
    ['CR line ends', 'licenceNo,area,name\r0412,,Café'],
    ['other header spellings', 'LICENSE_NO., Area ,NAME\n0412,,Café\n'],
    ['padding and quotes', 'licenceNo, area, name\n 0412 , "", "Café" \n'],
    [
      'a title',
      'Registry, "March", all areas\n\nlicenceNo;area;name\n0412;;Café\n',
    ],
    [
      'a quoted title',
      '"Registry; March";;\n"licenceNo";"area";"name"\n0412;;Café\n',
    ],
    [
      'a title of two lines',
      '"Registry\r\nMarch"\r\n\r\nlicenceNo,area,name\r\n0412,,Café\r\n',
    ],
    ['a separator hint', 'sep=;\nlicenceNo;area;name\n0412;;Café\n'],
    ['empty rows', '\nlicenceNo,area,name\n\n  \n0412,,Café\n,,\n'],
    ['extra columns', 'x,name,area,licenceNo,x,\n1,Café,,0412,"a\nb",\n'],
    [
      'a repeated header',
      'licenceNo,area,name\n0412,,Café\nlicenceNo,area,name\n',
    ],
  ])('reads the same cells from a file with %s', async (_, content) => {
    expect(getCells(await readCsv(content))).toEqual([
      {licenceNo: '0412', area: '', name: 'Café'},
    ]);
  });

  test('numbers rows as a spreadsheet does, across titles, empty rows and line breaks', async () => {
    const {rows} = await readCsv('Title\nlicenceNo,name\n1,"A\nB"\n\n2,C\n');

    expect(rows.map(row => row.rowNumber)).toEqual([3, 5]);
  });

  test('keeps a quote inside an unquoted cell', async () => {
    const {rows} = await readCsv('licenceNo,name\n1,The 12" Sub\n');

    expect(rows[0].cells.name).toBe('The 12" Sub');
  });

  test.each([
    ['the end of the file', '1,"Grill\n2,Bar\n'],
    ['a later quoted cell', '1,"Grill\n2,"Bar"\n'],
  ])('names the row of a quote that stays open until %s', async (_, body) => {
    await expect(readCsv(`licenceNo,name\n${body}`)).rejects.toThrow(
      'Row 2: a cell starts with a quote',
    );
  });

  test.each(['1,Grill, Ltd,Docks', '1,Grill, Ltd,'])(
    'marks the row %j, which has an unquoted delimiter',
    async line => {
      const {rows} = await readCsv(`licenceNo,name,area\n${line}\n2,Bar,\n`);

      expect(rows[0].layoutError).toMatch('4 cells and the header has 3');
    },
  );

  test('accepts a delimiter at the end of every data row', async () => {
    const {rows} = await readCsv('licenceNo,name\n1,Grill,\n2,Bar,\n');

    expect(rows.filter(row => row.layoutError)).toEqual([]);
  });

  test('marks a short row when a password may have shifted to another column', async () => {
    const content = `username,name,active,password\ndan,Dan,${generateToken()}\n`;

    const {rows} = await readCsv(content, {resource: 'users'});

    expect(rows[0].layoutError).toMatch('3 cells and the header has 4');
  });

  test('reads a mapped header instead of the column of that name', async () => {
    const table = await readCsv('License #,Name,DBA Name\n1,Acme Ltd,Grill\n', {
      columnMap: {licenceNo: 'license #', name: 'DBA Name'},
    });

    expect(getCells(table)).toEqual([{licenceNo: '1', name: 'Grill'}]);
    expect(table.ignoredHeaders).toEqual(['Name']);
  });

  test.each([
    [
      'windows-1252',
      Buffer.from('licenceNo,name\n1,Zo\xeb\x92s \x80\n', 'latin1'),
    ],
    [
      'utf-16',
      Buffer.from('\ufefflicenceNo\tname\r\n1\tZoë’s €\r\n', 'utf16le'),
    ],
  ])('decodes a file in %s', async (encoding, content) => {
    const {rows} = await readCsv(content, {encoding});

    expect(rows[0].cells.name).toBe('Zoë’s €');
  });

  test.each(['utf8', 'utf16le'])(
    'prefers a %s byte order mark to the given encoding',
    async fileEncoding => {
      const content = Buffer.from(
        '\ufefflicenceNo,name\n1,Café\n',
        fileEncoding,
      );

      const {rows} = await readCsv(content, {encoding: 'windows-1252'});

      expect(rows[0].cells.name).toBe('Café');
    },
  );

  test.each([
    ['is empty', '', {}, 'The file is empty'],
    [
      'lacks a required column',
      'licenceNo,area\n1,Docks\n',
      {},
      'Missing columns: name',
    ],
    [
      'lacks a mapped header',
      'licenceNo,name\n',
      {columnMap: {area: 'Zip'}},
      'Missing columns: "Zip"',
    ],
    [
      'has a column twice',
      'licenceNo,name,Name\n',
      {},
      'columns 2 and 3 both name name',
    ],
    [
      'is not UTF-8',
      Buffer.from('licenceNo,name\n1,Café\n', 'latin1'),
      {},
      '--encoding',
    ],
    [
      'is given an unknown encoding',
      'licenceNo,name\n',
      {encoding: 'ansi'},
      '"ansi" is unknown',
    ],
    [
      'is mapped to an unknown column',
      'licenceNo,name\n',
      {columnMap: {zip: 'Zip'}},
      'names column "zip"',
    ],
  ])(
    'names the cause when the file %s',
    async (_, content, options, expectedMessage) => {
      await expect(readCsv(content, options)).rejects.toThrow(expectedMessage);
    },
  );

  test('refuses 200,001 rows', async () => {
    const content = `licenceNo,name\n${'1,A\n'.repeat(200001)}`;

    await expect(readCsv(content)).rejects.toThrow('more than 200000 rows');
  });
});

describe('.xlsx', () => {
  const NOTES_SHEET = {sheet: 'Notes', data: [['Exported on Monday']]};
  const buildEntitySheet = sheet => ({
    sheet,
    data: [[null], ['Registry'], ['Licence No', 'Name'], ['0412', sheet]],
  });

  test('reads the one sheet that has the columns', async () => {
    const {rows} = await readWorkbook([NOTES_SHEET, buildEntitySheet('North')]);

    expect(rows).toEqual([
      {rowNumber: 4, cells: {licenceNo: '0412', name: 'North'}},
    ]);
  });

  test('asks for --sheet when two sheets have the columns', async () => {
    const sheets = ['North', 'South'].map(buildEntitySheet);

    await expect(readWorkbook(sheets)).rejects.toThrow('--sheet');
  });

  test('reads the named sheet', async () => {
    const sheets = ['North', 'South'].map(buildEntitySheet);

    const {rows} = await readWorkbook(sheets, {sheet: 'South'});

    expect(rows[0].cells.name).toBe('South');
  });

  test('reads an error cell as its text, not as an empty cell', async () => {
    const notAvailableCell = {t: 'e', v: 0x2a};
    const worksheet = utils.aoa_to_sheet([
      ['licenceNo', 'name', 'area'],
      ['0412', 'Grill', notAvailableCell],
    ]);
    const content = write(utils.book_new(worksheet), {type: 'buffer'});
    const filePath = await writeInputFile(content, '.xlsx');

    const {rows} = await readImportFile(filePath, {resource: 'entities'});

    expect(rows[0].cells.area).toBe('#N/A');
  });

  test('keeps the types of date and number cells', async () => {
    const validFrom = new Date('2026-02-01T00:00:00Z');
    const data = [
      ['grade', 'validFrom', 'ratePerM3', 'currency'],
      ['A', {value: validFrom, format: 'dd/mm/yyyy'}, 1200.5, 'EUR'],
    ];

    const {rows} = await readWorkbook(data, {resource: 'tariffs'});

    expect(rows[0].cells).toMatchObject({validFrom, ratePerM3: 1200.5});
  });
});

test.each([
  ['.xlsx', 10, 'not a readable .xlsx workbook'],
  ['.xls', 10, 'save the file as .xlsx or CSV'],
  ['.csv', 50 * 2 ** 20 + 1, 'the limit is 50 MB'],
  ['.xlsx', 10 * 2 ** 20 + 1, 'the limit is 10 MB'],
])(
  'refuses a %s file of %d zero bytes',
  async (extension, size, expectedMessage) => {
    const filePath = await writeInputFile('', extension);
    await truncate(filePath, size);

    await expect(
      readImportFile(filePath, {resource: 'entities'}),
    ).rejects.toThrow(expectedMessage);
  },
);
