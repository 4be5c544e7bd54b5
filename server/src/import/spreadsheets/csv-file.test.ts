import { beforeEach, describe, expect, it } from 'vitest';
import { createOrganization } from '../../../test/accounts';
import { importContent, tryImport } from '../../../test/admin';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { accounts } from '../../modules/auth/tables';
import { staffCards } from '../../modules/staff-card/tables';

const server = setUpTestServer();
beforeEach(() => createOrganization(server, { code: 'clinic' }));

const HEADER = 'organization,staffId,displayName,role,staffNumber,validUntil';
const ROW = 'clinic,n-1,김하나,"간호사, 외래",0173,2027-12-31';
const ROSTER = `${HEADER}\n${ROW}\n`;

const importRoster = (csv) => tryImport(server, { staff: 'staff.csv' }, { 'staff.csv': csv });
const selectCards = () => server.context.db.select().from(staffCards);
const replaceDelimiter = (delimiter) => ROSTER.replace(/,(?! )/g, delimiter);

it.each([
  ['no irregularity', ROSTER],
  ['a byte order mark', `\uFEFF${ROSTER}`],
  ['CRLF', ROSTER.replaceAll('\n', '\r\n')],
  ['mixed line endings', `${HEADER}\r\n\n${ROW}\r`],
  ['semicolons', replaceDelimiter(';')],
  ['tabs', replaceDelimiter('\t')],
  ['a sep= line', `sep=;\n${replaceDelimiter(';')}`],
  ['spaces around cells', replaceDelimiter(' , ')],
  ['an upper-case header', `${HEADER.toUpperCase()}\n${ROW}`],
  ['a header in words', `Organization,Staff ID,display_name,Role *,Staff-Number,Valid until\n${ROW}`],
  ['empty rows', `\n${HEADER}\n,,,,,\n  \n${ROW}\n\n,,\n`],
  ['empty columns', `,${HEADER},,\n,${ROW},,`],
  ['a title with commas above semicolons', `Staff, January, 2027\n\n${replaceDelimiter(';')}`],
  ['a Markdown code fence', `\`\`\`csv\n${ROSTER}\`\`\`\n`],
  ['a repeated header', `${ROSTER}${HEADER}`],
  ['a dotted date', ROSTER.replace('2027-12-31', '2027.12.31')],
  ['decomposed Hangul', ROSTER.normalize('NFD')],
])('reads a roster with %s', async (_, csv) => {
  expect(await importRoster(csv)).toMatchObject({ exitCode: 0, stderr: '' });
  expect(await selectCards()).toMatchObject([
    { role: '간호사, 외래', staffNumber: '0173', validUntil: '2027-12-31' },
  ]);
});

it('keeps the stored value for an empty cell', async () => {
  await importRoster(ROSTER);
  await importRoster(`${HEADER}\nclinic,n-1,김하나,Manager,,`);
  expect(await selectCards()).toMatchObject([
    { role: 'Manager', staffNumber: '0173', validUntil: '2027-12-31' },
  ]);
});

it('matches a spreadsheet row to the same row imported from YAML', async () => {
  await importContent(server, { staff: [{ organization: 'clinic', staffId: 'N-1', displayName: '김하나' }] });
  expect((await importRoster(ROSTER)).stdout).toContain('staff: 0 added, 0 changed, 1 unchanged');
});

it('warns about a column that it ignores', async () => {
  expect(await importRoster(`${HEADER},Phone\n${ROW},010-0000-0000`)).toMatchObject({
    exitCode: 0,
    stderr: expect.stringContaining('staff.csv row 1, column Phone: Not a known field'),
  });
});

describe('errors', () => {
  const eucKrName = Buffer.from([0xb1, 0xe8]);

  it.each([
    [
      'EUC-KR text',
      Buffer.concat([Buffer.from(`${HEADER}\nclinic,n-1,`), eucKrName]),
      'staff.csv: The text is not UTF-8. Save the file as CSV UTF-8 or .xlsx',
    ],
    ['an empty file', '', 'staff.csv: No header row'],
    ['no header', 'hanbit,n-1,김하나', 'It needs the columns organization, staffId, displayName'],
    ['only a header', HEADER, 'staff.csv: No rows below the header'],
    [
      'a missing column',
      ROSTER.replace('displayName', 'Person'),
      'row 1: The header has no column "displayName"',
    ],
    [
      'a repeated column',
      ROSTER.replace('validUntil', 'Role'),
      'row 1: The header has the column "role" 2 times',
    ],
    ['an unquoted comma', ROSTER.replaceAll('"', ''), 'row 2: "2027-12-31" is in a column with no heading'],
    [
      'a number that Excel shortened',
      ROSTER.replace('0173', '2.02712E+11'),
      'row 2, column staffNumber: The number has lost its last digits',
    ],
    [
      'a failed formula',
      ROSTER.replace('김하나', '#N/A'),
      'row 2, column displayName: The cell holds the formula error #N/A',
    ],
    ['an unclosed quote', ROSTER.replace('외래"', '외래'), 'A quoted cell in row 2 does not end'],
    [
      'an ambiguous date',
      ROSTER.replace('2027-12-31', '01/02/2027'),
      'row 2, column validUntil: Found "01/02/2027", expected a calendar date with the year first',
    ],
    ['a repeated staff ID', `${ROSTER}${ROW}`, /staff\.csv row 3: Duplicate of .*staff\.csv row 2/],
  ])('reports %s as one error', async (_, csv, expected) => {
    const { stderr } = await importRoster(csv);
    expect(stderr).toMatch(expected);
    expect(stderr).toContain('Errors: 1.');
  });

  it('numbers every invalid row as a spreadsheet program does', async () => {
    const { stderr } = await importRoster(`Title\n\n${HEADER}\nclinic,n-1,,"two\nlines"\n\nother,n-2,Name`);
    expect(stderr).toContain('staff.csv row 4, column displayName: This is required');
    expect(stderr).toContain('staff.csv row 6, column organization: Unknown organization "other"');
  });

  it('writes no row when one is invalid', async () => {
    await importRoster(`${ROSTER}clinic,n-2,`);
    expect(await server.context.db.$count(accounts)).toBe(0);
  });

  it('names the formats to save another file type as', async () => {
    const { stderr } = await tryImport(server, { staff: 'staff.xls' }, { 'staff.xls': '' });
    expect(stderr).toContain('import.yaml:1 staff: staff.xls: Save the file as CSV UTF-8 or .xlsx');
  });
});
