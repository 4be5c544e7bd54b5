import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { tryImport } from '../../test/admin';
import { setUpTestServer } from '../../test/set-up-test-server';
import { selectParser } from './parsers';

const server = setUpTestServer();

const repeatText = (count, buildText) =>
  Array.from({ length: count }, (_, index) => buildText(index)).join('');

describe('a workbook', () => {
  /** Appends `rowsXml` to sheet 1, which has the table, or to sheet 2, which is unused. */
  async function importWorkbook(sheetNumber, rowsXml) {
    const sheets = [
      {
        sheet: 'Clinics',
        data: [
          ['code', 'name'],
          ['clinic', 'Clinic'],
        ],
      },
      { sheet: '메모', data: [['Note']] },
    ];
    const entries = unzipSync(await writeExcelFile(sheets).toBuffer());
    const path = `xl/worksheets/sheet${sheetNumber}.xml`;
    entries[path] = Buffer.from(
      Buffer.from(entries[path]).toString().replace('</sheetData>', `${rowsXml}$&`),
    );
    return tryImport(server, { organizations: 'book.xlsx' }, { 'book.xlsx': zipSync(entries, { level: 1 }) });
  }

  it.each([
    ['XFD1048576', 2, '메모'],
    ['Z1048576', 1, 'Clinics'],
  ])('is refused for a value at %s, with its sheet', async (address, sheetNumber, sheetName) => {
    const { stderr } = await importWorkbook(
      sheetNumber,
      `<row r="1048576"><c r="${address}"><v>1</v></c></row>`,
    );
    expect(stderr).toContain(`The sheet "${sheetName}" is too large: its values reach cell ${address}`);
  });

  it('imports with formatting down to the last row', async () => {
    const rowsXml = repeatText(10_000, (index) => {
      const number = 1_038_577 + index;
      return `<row r="${number}"><c r="A${number}" s="0"/><c r="XFD${number}" s="0"></c></row>`;
    });
    expect((await importWorkbook(1, rowsXml)).stdout).toContain('organizations: 1 added');
  });

  it('is refused when it unpacks to more than 50 MB', async () => {
    expect((await importWorkbook(2, ' '.repeat(51 * 1024 ** 2))).stderr).toContain('too large once unpacked');
  });
});

it.each([
  ['200,000 rows', 'a,b\n'.repeat(200_000)],
  ['16,384 cells', ','.repeat(16_384)],
])('refuses a CSV file of more than %s', async (expected, rows) => {
  const { stderr } = await tryImport(server, { organizations: 'a.csv' }, { 'a.csv': `code,name\n${rows}` });
  expect(stderr).toContain(expected);
});

it.each([
  [
    'nested merges',
    `a0: &a0 { k: v }\n${repeatText(30, (n) => `a${n + 1}: &a${n + 1} { <<: [*a${n}, *a${n}] }\n`)}`,
    'repeat too much text',
  ],
  [
    'nested aliases',
    `a0: &a0 [v]\n${repeatText(30, (n) => `a${n + 1}: &a${n + 1} [*a${n}, *a${n}]\n`)}`,
    'repeat too much text',
  ],
  ['a merge of itself', 'staff: [&row { <<: *row }]', 'The alias *row is inside the value that it names'],
  ['10,000 nested lists', `staff: ${'['.repeat(10_000)}${']'.repeat(10_000)}`, 'nested too deeply'],
])('refuses YAML with %s', async (_, yaml, expected) => {
  expect((await tryImport(server, yaml)).stderr).toContain(expected);
});

it('stops reading an untrusted file at its limits, and then reads the next one', async () => {
  const path = join(server.directory, 'untrusted.yaml');
  const runParser = selectParser({ path });
  await writeFile(path, `[${'a,'.repeat(5_000_000)}]`);
  await expect(runParser('parseYamlFile', path)).rejects.toThrow('Split it into smaller files');
  await writeFile(path, '[a]');
  expect(await runParser('parseYamlFile', path)).toMatchObject({ value: ['a'] });
});
