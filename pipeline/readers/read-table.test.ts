import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import fs from 'node:fs';
import writeXlsxFile, { type SheetData } from 'write-excel-file/universal';

import { readTable } from './read-table';
import { createTemporaryFile, removeTemporaryDirectories } from '../fixtures/files';

const LAYOUT = { requiredColumns: ['id', 'help_types'], optionalColumns: ['value'] };

afterAll(removeTemporaryDirectories);

function readCsv(contents: string | Uint8Array) {
  return readTable(createTemporaryFile('table.csv', contents), LAYOUT);
}

async function createWorkbook(sheets: SheetData[]) {
  const blob = await writeXlsxFile(
    sheets.map((data, index) => ({ data, sheet: `List${index + 1}`, dateFormat: 'd.m.yyyy' })),
  ).toBlob();
  return new Uint8Array(await blob.arrayBuffer());
}

async function readWorkbook(...sheets: SheetData[]) {
  return readTable(createTemporaryFile('table.xlsx', await createWorkbook(sheets)), LAYOUT);
}

test.each([
  ['commas', 'id,help_types\n1,a; b; c\n'],
  ['semicolons', 'id;help_types\r\n1;"a; b; c"\r\n'],
  ['tabs', 'id\thelp_types\n1\ta; b; c'],
  ['a byte order mark', '\ufeffid,help_types\n1,a; b; c\n'],
  ['title rows', 'Skupiny, leden; "nové\n\nid,help_types\n1,a; b; c\n'],
  ['a separator hint', 'sep=;\nid;help_types\n1;"a; b; c"\n'],
  ['empty rows', 'id,help_types\n\n,\n  \n1,a; b; c\n,\n'],
  ['another header case', ' ID ,Help Types\n1,a; b; c\n'],
  ['mixed line breaks', 'id,help_types\r\n\n1,a; b; c\r'],
])('reads a CSV file with %s', async (_description, text) => {
  const { rows } = await readCsv(text);

  expect(rows.map((row) => [row.getCell('id'), row.getCell('help_types')])).toEqual([['1', 'a; b; c']]);
});

test('numbers rows as a spreadsheet does', async () => {
  const { rows } = await readCsv('Skupiny\nid,help_types\n1,"a\nb"\n\n2,c\n');

  expect(rows[1]?.getLocation('id')).toMatch(/table\.csv, row 5, column id$/);
});

test('removes the zero fraction of a number format', async () => {
  const { rows } = await readCsv('id;help_types;value\n1;a;20000001,0\n');

  expect(rows[0]?.getCell('value')).toBe('20000001');
});

test('reports an unknown column', async () => {
  const { problems } = await readCsv('id,help_types,phone\n1,a,2\n');

  expect(problems).toMatchObject([{ value: 'phone', reason: 'unknown column' }]);
});

test('leaves out a row with more cells than the header', async () => {
  const table = await readCsv('id,help_types\n1,a,b\n');

  expect(table).toMatchObject({ rows: [], problems: [{ value: 'b' }] });
});

test.each([
  ['is empty', ''],
  ['row 1: the header lacks the required columns help_types', 'id,value\n1,a\n'],
  ['expected 1 of column value, found 2', 'id,help_types,value,Value\n'],
  ['row 3: Quoted field unterminated', 'id,help_types\n1,a\n2,"b\n3,c\n'],
  ['row 2: the file is cut off after 2 of 3 cells', 'id,help_types,value\n1,a'],
  ['Save As > "CSV UTF-8"', Buffer.from('id;help_types\n1;Lípa\n', 'latin1')],
])('refuses a CSV file with the message: %s', async (message, contents) => {
  await expect(readCsv(contents)).rejects.toThrow(message);
});

test('refuses a file past the size limit', async () => {
  const filePath = createTemporaryFile('table.csv', '');
  fs.truncateSync(filePath, 100_000_001);

  await expect(readTable(filePath, LAYOUT)).rejects.toThrow('larger than the limit of 100 MB');
});

test.each([
  ['date', new Date('2027-01-08'), '2027-01-08'],
  ['number', 420200000001, '420200000001'],
])('reads a %s cell of a workbook', async (_description, cell, expected) => {
  const { rows } = await readWorkbook([['Skupiny'], [], ['ID', 'help_types', 'value'], [1, 'a', cell]]);

  expect(rows[0]?.getCell('value')).toBe(expected);
});

test('counts the empty rows above the header of a workbook', async () => {
  const { rows } = await readWorkbook([[], [], ['id', 'help_types'], [], [1, 'a']]);

  expect(rows[0]?.getLocation('id')).toMatch(/row 5, column id$/);
});

test('finds the table on a later sheet', async () => {
  const { rows } = await readWorkbook(
    [['Poznámky']],
    [
      ['id', 'help_types'],
      [1, 'a'],
    ],
  );

  expect(rows).toHaveLength(1);
});

test('refuses a workbook with the table on two sheets', async () => {
  await expect(readWorkbook([['id', 'help_types']], [['id', 'help_types']])).rejects.toThrow(
    'several sheets (List1, List2)',
  );
});

test('refuses a text file that is named as a workbook', async () => {
  await expect(readTable(createTemporaryFile('table.xlsx', 'id,help_types\n'), LAYOUT)).rejects.toThrow(
    'not a readable XLSX workbook',
  );
});

test('reports a cell with a formula error', async () => {
  const sheetPath = 'xl/worksheets/sheet1.xml';
  const entries = unzipSync(await createWorkbook([[['id', 'help_types']]]));
  const sheetXml = strFromU8(entries[sheetPath] ?? new Uint8Array()).replace(
    '</sheetData>',
    '<row r="2"><c r="B2" s="0" t="e"><f>+tel</f><v>#NAME?</v></c></row></sheetData>',
  );
  const filePath = createTemporaryFile('table.xlsx', zipSync({ ...entries, [sheetPath]: strToU8(sheetXml) }));

  const { problems } = await readTable(filePath, LAYOUT);

  expect(problems).toMatchObject([{ location: `${filePath}, cell B2`, value: '#NAME?' }]);
});
