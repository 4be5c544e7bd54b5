import { beforeEach, describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createOrganization } from '../../../test/accounts';
import { tryImport } from '../../../test/admin';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { staffCards } from '../../modules/staff-card/tables';

const server = setUpTestServer();
beforeEach(() => createOrganization(server, { code: 'clinic' }));

const DATE_CELL = { value: new Date('2027-12-31'), format: 'yyyy"년" m"월" d"일"' };

/** The staff row is row 4. */
function buildRoster({ sheet = 'Staff', staffNumber = '0173', validUntil = null } = {}) {
  const header = ['Organization', 'Staff ID', 'Display name', 'Staff number', 'Valid until'];
  return {
    sheet,
    data: [['Staff roster'], [], header, ['clinic', 'n-1', '김하나', staffNumber, validUntil]],
  };
}

async function importWorkbook(sheets, reference = 'staff.xlsx') {
  return tryImport(server, { staff: reference }, { 'staff.xlsx': await writeExcelFile(sheets).toBuffer() });
}

const selectCards = () => server.context.db.select().from(staffCards);

it('keeps the leading zeros of a text cell', async () => {
  await importWorkbook([buildRoster()]);
  expect(await selectCards()).toMatchObject([{ staffNumber: '0173' }]);
});

it('reads a date cell as its calendar date', async () => {
  await importWorkbook([buildRoster({ validUntil: DATE_CELL })]);
  expect(await selectCards()).toMatchObject([{ validUntil: '2027-12-31' }]);
});

it('reads a number cell in a text column, with a warning', async () => {
  const { stderr } = await importWorkbook([buildRoster({ staffNumber: 173 })]);
  expect(stderr).toMatch(/^Warning: .*staff\.xlsx row 4, column staffNumber: .* this one as 173/);
  expect(await selectCards()).toMatchObject([{ staffNumber: '173' }]);
});

it.each([
  ['a date', DATE_CELL, 'Expected text, but the cell holds the date 2027-12-31'],
  ['a percentage', { value: 0.7, format: '0%' }, 'The number 0.7 may be shown as a percentage'],
  ['a 16-digit number', 2027123100000170, 'The number has lost its last digits'],
])('refuses %s in a text column', async (_, staffNumber, expected) => {
  expect(await importWorkbook([buildRoster({ staffNumber })])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`staff.xlsx row 4, column staffNumber: ${expected}`),
  });
});

it('reports a file that is not a workbook', async () => {
  const { stderr } = await tryImport(
    server,
    { staff: 'staff.xlsx' },
    { 'staff.xlsx': 'organization,staffId' },
  );
  expect(stderr).toContain('staff.xlsx: The workbook cannot be read');
});

describe('several sheets', () => {
  const rosters = [buildRoster({ sheet: '2026', staffNumber: 'old' }), buildRoster({ sheet: '2027' })];

  it('reads the only sheet that has the columns', async () => {
    await importWorkbook([{ sheet: 'Notes', data: [['Fill in the next sheet']] }, buildRoster()]);
    expect(await selectCards()).toHaveLength(1);
  });

  it('does not choose between two sheets that have the columns', async () => {
    expect((await importWorkbook(rosters)).stderr).toContain(
      'The sheets "2026", "2027" all have the columns',
    );
  });

  it('reads the sheet named after "#"', async () => {
    await importWorkbook(rosters, 'staff.xlsx#2027');
    expect(await selectCards()).toMatchObject([{ staffNumber: '0173' }]);
  });

  it('lists the sheets when the named one is missing', async () => {
    expect((await importWorkbook(rosters, 'staff.xlsx#2028')).stderr).toContain(
      'No such sheet. The workbook has "2026", "2027"',
    );
  });
});
