import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { importContent, requireSuccess, runAdmin } from '../../../test/admin';
import { buildMaterial } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';

const FORMULAS = ['=1+1', '+82 10', '-2+3', '@SUM(A1)', '＝1+1', '=1+1\nnext line'];

const server = setUpTestServer();

/** Assigns a material `assignmentCount` times to `staff`. */
function importRegister(staff = [{ staffId: '0173', displayName: '김하나' }], assignmentCount = 1) {
  return importContent(server, {
    organizations: [{ code: 'clinic', name: 'Clinic' }],
    staff: staff.map((row, index) => ({
      organization: 'clinic',
      staffId: `s-${index}`,
      displayName: 'Name',
      ...row,
    })),
    materials: [buildMaterial('손 위생')],
    assignments: Array.from({ length: assignmentCount }, (_, index) => ({
      key: `round-${index}`,
      organization: 'clinic',
      everyone: true,
      material: '손 위생',
      dueDate: '2027-06-30',
    })),
  });
}

const runReport = (...options) => runAdmin(server, ['report', 'completions', ...options]);

async function exportFile(name) {
  requireSuccess(await runReport('--output', name));
  return readFile(join(server.directory, name));
}

async function exportCsvRows() {
  return Papa.parse(String(await exportFile('register.csv')), { header: true, skipEmptyLines: true }).data;
}

describe('--json', () => {
  it('prints one array that has each row of several batches once', async () => {
    await importRegister([{}, {}, {}], 200);
    const rows = JSON.parse(requireSuccess(await runReport('--json', '--organization', 'CLINIC')));
    const distinctRows = new Set(rows.map(({ staffId, assignment }) => `${staffId} ${assignment}`));
    expect([rows.length, distinctRows.size]).toEqual([600, 600]);
  });

  it('prints an empty array without rows', async () => {
    expect(JSON.parse(requireSuccess(await runReport('--json')))).toEqual([]);
  });
});

it('prints a table by default', async () => {
  await importRegister();
  expect(requireSuccess(await runReport())).toMatch(/0173.*김하나.*not-started/);
});

describe('a CSV file', () => {
  it('starts with a UTF-8 byte order mark and the headings, even without rows', async () => {
    expect(String(await exportFile('register.csv'))).toMatch(
      /^\uFEFForganization,staffId,.*,certificateNumber\r\n$/,
    );
  });

  it('has Korean text and dates as they are', async () => {
    await importRegister();
    expect(await exportCsvRows()).toMatchObject([
      { displayName: '김하나', title: '손 위생', dueDate: '2027-06-30', score: '' },
    ]);
  });

  it('ends with a tab the text that Excel would convert', async () => {
    await importRegister(['0173', '173', '202701080001', '3-1', '4e5'].map((staffId) => ({ staffId })));
    expect((await exportCsvRows()).map(({ staffId }) => staffId)).toEqual([
      '0173\t',
      '173',
      '202701080001\t',
      '3-1\t',
      '4e5\t',
    ]);
  });

  it('starts with an apostrophe the text that would be a formula', async () => {
    await importRegister(FORMULAS.map((displayName) => ({ displayName })));
    expect((await exportCsvRows()).map(({ displayName }) => displayName)).toEqual(
      FORMULAS.map((text) => `'${text}`),
    );
  });
});

describe('an XLSX file', () => {
  it('has text, numbers and booleans in cells of their own types', async () => {
    await importRegister();
    const [headings, cells] = await readSheet(await exportFile('register.xlsx'));
    expect(Object.fromEntries(headings.map((heading, index) => [heading, cells[index]]))).toMatchObject({
      staffId: '0173',
      displayName: '김하나',
      overdue: false,
      minutes: 0,
    });
  });

  it('keeps text that looks like a formula as it is', async () => {
    await importRegister(FORMULAS.map((displayName) => ({ displayName })));
    const [headings, ...rows] = await readSheet(await exportFile('register.xlsx'));
    expect(rows.map((cells) => cells[headings.indexOf('displayName')])).toEqual(FORMULAS);
  });
});

it.each([
  [['--output', 'register.pdf'], 'must end in .csv or .xlsx'],
  [['--output', 'missing/register.csv'], 'register.csv (ENOENT)'],
  [['--json', '--output', 'register.csv'], 'cannot be used with'],
  [['--organization', 'nowhere'], 'Unknown organization "nowhere"'],
])('refuses %j with the cause', async (options, expectedMessage) => {
  expect(await runReport(...options)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});
