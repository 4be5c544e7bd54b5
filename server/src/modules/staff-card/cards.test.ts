import { staffCardApi } from '@sonbit/contract/staff-card';
import { describe, expect, it } from 'vitest';
import { createStaff } from '../../../test/accounts';
import { importContent, tryImport } from '../../../test/admin';
import { createImage, createPdf } from '../../../test/files';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { staffCards } from './tables';

const server = setUpTestServer();
const cardFields = { role: 'Nurse', staffNumber: '0173', validUntil: '2027-12-31' };

async function importCard(staff, fields) {
  const row = { ...staff.reference, displayName: 'Sample Nurse', ...fields };
  return importContent(server, { staff: [row] }, { 'photo.png': await createImage() });
}

async function createStaffWithCard() {
  const staff = await createStaff(server);
  await importCard(staff, { ...cardFields, photo: 'photo.png' });
  return { staff, card: await staff.call(staffCardApi.getCard) };
}

it('returns the imported card', async () => {
  const { staff, card } = await createStaffWithCard();
  expect(card).toMatchObject({
    ...cardFields,
    displayName: 'Sample Nurse',
    organizationCode: staff.organization.code,
    organizationName: 'Test Clinic',
  });
});

it('returns a card without a number for staff whose import has no card field', async () => {
  const staff = await createStaff(server);
  expect(await staff.call(staffCardApi.getCard)).toMatchObject({ staffNumber: null, photoUrl: null });
});

it('changes nothing on a second import', async () => {
  const { staff } = await createStaffWithCard();
  const output = await importCard(staff, { ...cardFields, photo: 'photo.png' });
  expect(output).toContain('staff cards: 0 added, 0 changed, 1 unchanged');
});

it('keeps the fields that a later import omits', async () => {
  const { staff, card } = await createStaffWithCard();
  await importCard(staff, { role: 'Head nurse' });
  expect(await staff.call(staffCardApi.getCard)).toEqual({ ...card, role: 'Head nurse' });
});

it('clears the fields that a later import sets to null', async () => {
  const { staff, card } = await createStaffWithCard();
  await importCard(staff, { photo: null, validUntil: null });
  expect(await staff.call(staffCardApi.getCard)).toEqual({ ...card, photoUrl: null, validUntil: null });
});

it('refuses a photo that is not an image', async () => {
  const staff = await createStaff(server);
  const row = { ...staff.reference, displayName: 'Sample Nurse', photo: 'photo.pdf' };
  const { stderr } = await tryImport(server, { staff: [row] }, { 'photo.pdf': await createPdf() });
  expect(stderr).toContain('photo.pdf: The format must be JPG or PNG');
});

describe('a staff number', () => {
  async function createColleagues() {
    const { staff } = await createStaffWithCard();
    return [staff, await createStaff(server, { organization: staff.organization })];
  }

  function importNumbers(colleagues, staffNumbers) {
    const rows = colleagues.map(({ reference }, index) => ({
      ...reference,
      displayName: 'Nurse',
      staffNumber: staffNumbers[index],
    }));
    return tryImport(server, { staff: rows });
  }

  it('is refused when a colleague has it', async () => {
    const [staff, colleague] = await createColleagues();
    const { stderr } = await importNumbers([colleague], ['0173']);
    expect(stderr).toContain(`staffNumber: "0173" is also the staff number of "${staff.reference.staffId}"`);
  });

  it('is refused for two rows of one import', async () => {
    expect(await importNumbers(await createColleagues(), ['7', '7'])).toMatchObject({ exitCode: 1 });
  });

  it('can pass to a colleague in one import', async () => {
    expect(await importNumbers(await createColleagues(), ['7', '0173'])).toMatchObject({ exitCode: 0 });
  });

  it('can repeat in another organization', async () => {
    await createStaffWithCard();
    expect((await createStaffWithCard()).card.staffNumber).toBe('0173');
  });

  it('stays importable for a pair that already shares it', async () => {
    const colleagues = await createColleagues();
    await server.context.db
      .insert(staffCards)
      .values({ accountId: colleagues[1].account.id, staffNumber: '0173' });
    expect(await importNumbers(colleagues, ['0173', '0173'])).toMatchObject({ exitCode: 0 });
  });
});
