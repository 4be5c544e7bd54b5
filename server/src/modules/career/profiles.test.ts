import { authApi } from '@sonbit/contract/auth';
import { careerApi } from '@sonbit/contract/career';
import { qualificationsApi } from '@sonbit/contract/career-entries';
import { expect, it } from 'vitest';
import { createMember } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { QUALIFICATION_FIELDS } from '../../../test/career';
import { countMediaFiles, createImage, createPdf, uploadFile } from '../../../test/files';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

async function setPhoto(member) {
  await member.call(careerApi.updateProfile, {
    body: { photoUrl: await uploadFile(member, await createImage()) },
  });
}

it('starts empty and private', async () => {
  const member = await createMember(server);
  expect(await member.call(careerApi.getProfile)).toEqual({
    accountId: member.account.id,
    displayName: 'Test User',
    photoUrl: null,
    headline: '',
    visibility: 'private',
  });
});

it('changes only the fields in a PATCH body', async () => {
  const member = await createMember(server);
  await setPhoto(member);
  const previous = await member.call(careerApi.updateProfile, { body: { headline: 'Nurse' } });
  await member.call(careerApi.updateProfile, { body: { visibility: 'public' } });
  expect(await member.call(careerApi.getProfile)).toEqual({ ...previous, visibility: 'public' });
});

it('renames the account', async () => {
  const member = await createMember(server);
  await member.call(careerApi.updateProfile, { body: { displayName: '김서연' } });
  expect((await member.call(authApi.getAccount)).displayName).toBe('김서연');
});

it('rejects a PDF as the photo', async () => {
  const member = await createMember(server);
  const photoUrl = await uploadFile(member, await createPdf());
  expect(getOutcome(await member.send(careerApi.updateProfile, { body: { photoUrl } }))).toBe(
    '415 image_required',
  );
});

it('keeps one file when photos are replaced concurrently', async () => {
  const member = await createMember(server);
  await Promise.all([setPhoto(member), setPhoto(member), setPhoto(member)]);
  expect(await countMediaFiles(server)).toBe(1);
});

it('deletes the photo and the proofs with the account', async () => {
  const member = await createMember(server);
  await setPhoto(member);
  const proofUrl = await uploadFile(member, await createPdf());
  await member.call(qualificationsApi.createEntry, { body: { ...QUALIFICATION_FIELDS, proofUrl } });
  await member.call(authApi.deleteAccount, { body: { password: member.password } });
  expect(await countMediaFiles(server)).toBe(0);
});

it('answers simultaneous reads with each member’s own profile', async () => {
  const [nurse, newcomer, stylist] = await Promise.all([1, 2, 3].map(() => createMember(server)));
  await nurse.call(careerApi.updateProfile, { body: { headline: 'Nurse' } });
  await stylist.call(careerApi.updateProfile, { body: { headline: 'Stylist' } });

  const profiles = await Promise.all(
    [stylist, newcomer, nurse].map((member) => member.call(careerApi.getProfile)),
  );

  expect(profiles.map(({ headline }) => headline)).toEqual(['Stylist', '', 'Nurse']);
});
