import { careerApi } from '@sonbit/contract/career';
import { qualificationsApi, skillsApi, workHistoryApi } from '@sonbit/contract/career-entries';
import { describe, expect, it } from 'vitest';
import { createMember, createOperator, createStaff } from '../../../test/accounts';
import {
  buildJob,
  createApplicant,
  importJobs,
  POSITION_FIELDS,
  QUALIFICATION_FIELDS,
} from '../../../test/career';
import { createImage, getDownloadStatus, uploadFile } from '../../../test/files';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

const OWNER_ONLY = { owner: 200, member: 404, staff: 404, operator: 404, employer: 404, anonymous: 401 };
const EXPECTED_STATUSES = {
  private: OWNER_ONLY,
  employers: { ...OWNER_ONLY, employer: 200 },
  public: { owner: 200, member: 200, staff: 200, operator: 200, employer: 200, anonymous: 401 },
};

async function createEmployer(jobOverrides = {}) {
  const employer = await createStaff(server, { type: 'operator' });
  await importJobs(server, [buildJob('Nurse', { owner: employer.reference, ...jobOverrides })]);
  return employer;
}

async function createProfile(visibility) {
  const owner = await createApplicant(server);
  const photoUrl = await uploadFile(owner, await createImage());
  const proofUrl = await uploadFile(owner, await createImage());
  await owner.call(careerApi.updateProfile, { body: { visibility, photoUrl, headline: 'Laser nurse' } });
  await owner.call(qualificationsApi.createEntry, { body: { ...QUALIFICATION_FIELDS, proofUrl } });
  const readProfile = (viewer) =>
    viewer.send(careerApi.getSharedProfile, { params: { accountId: owner.account.id } });
  return { owner, photoUrl, proofUrl, readProfile };
}

async function getStatusesByViewer(owner, getStatus) {
  const viewers = {
    owner,
    member: await createMember(server),
    staff: await createStaff(server),
    operator: await createOperator(server),
    employer: await createEmployer(),
    anonymous: server.anonymous,
  };
  const statuses = {};
  for (const [name, viewer] of Object.entries(viewers)) statuses[name] = await getStatus(viewer);
  return statuses;
}

describe.each(Object.entries(EXPECTED_STATUSES))('visibility %s', (visibility, expectedStatuses) => {
  it('decides who reads the profile', async () => {
    const { owner, readProfile } = await createProfile(visibility);
    const statuses = await getStatusesByViewer(
      owner,
      async (viewer) => (await readProfile(viewer)).statusCode,
    );
    expect(statuses).toEqual(expectedStatuses);
  });

  it('decides who fetches the photo', async () => {
    const { owner, photoUrl } = await createProfile(visibility);
    const statuses = await getStatusesByViewer(owner, (viewer) =>
      getDownloadStatus(server, viewer, photoUrl),
    );
    expect(statuses).toEqual(expectedStatuses);
  });

  it('lets no one else fetch a proof', async () => {
    const { owner, proofUrl } = await createProfile(visibility);
    const statuses = await getStatusesByViewer(owner, (viewer) =>
      getDownloadStatus(server, viewer, proofUrl),
    );
    expect(statuses).toEqual(OWNER_ONLY);
  });
});

it('does not count the owner of an archived job as an employer', async () => {
  const { readProfile } = await createProfile('employers');
  expect((await readProfile(await createEmployer({ archived: true }))).statusCode).toBe(404);
});

it('shares no proof, e-mail address or preferred conditions', async () => {
  const { owner, photoUrl, readProfile } = await createProfile('public');
  await owner.call(workHistoryApi.createEntry, { body: POSITION_FIELDS });
  await owner.call(skillsApi.createEntry, { body: { name: 'Laser care' } });
  const id = expect.any(String);
  expect((await readProfile(await createMember(server))).json()).toEqual({
    accountId: owner.account.id,
    displayName: 'Test User',
    photoUrl,
    headline: 'Laser nurse',
    workHistory: [{ id, ...POSITION_FIELDS, endDate: null }],
    skills: [{ id, name: 'Laser care' }],
    qualifications: [{ id, name: 'Nurse licence', verifyStatus: 'pending' }],
  });
});
