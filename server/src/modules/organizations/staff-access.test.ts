import { documentsApi } from '@sonbit/contract/documents';
import { learningApi } from '@sonbit/contract/learning';
import { leaveApi } from '@sonbit/contract/leave';
import { recordsApi } from '@sonbit/contract/records';
import { staffCardApi } from '@sonbit/contract/staff-card';
import { describe, expect, it } from 'vitest';
import { createMember, createOperator, createStaff } from '../../../test/accounts';
import { importContent } from '../../../test/admin';
import { getOutcome } from '../../../test/api-client';
import { createImage, getDownloadStatus } from '../../../test/files';
import { setUpTestServer } from '../../../test/set-up-test-server';
import {
  createStaffWithLeave,
  importRecords,
  RECORD_FIELDS,
  requestLeave,
  setFeatureFlags,
  uploadDocument,
} from '../../../test/work';

const server = setUpTestServer();

const STAFF_ENDPOINTS_BY_FLAG = {
  leave: Object.values(leaveApi),
  documents: Object.values(documentsApi),
  idCard: Object.values(staffCardApi),
  records: [recordsApi.listConductRecords],
  missions: [recordsApi.listMissions, recordsApi.markMissionDone],
  feedback: [recordsApi.listFeedback],
  reports: [recordsApi.listReports],
};
const ENDPOINTS_BY_FLAG = { ...STAFF_ENDPOINTS_BY_FLAG, learning: Object.values(learningApi) };

async function findEndpointsWithOutcome(user, endpoints, outcome) {
  const responses = await Promise.all(
    endpoints.map((endpoint) => user.send(endpoint, { params: { id: user.account.id } })),
  );
  return endpoints.filter((_endpoint, index) => getOutcome(responses[index]) === outcome);
}

it.each(Object.keys(ENDPOINTS_BY_FLAG))(
  'turning %s off refuses its own routes and no others',
  async (flag) => {
    const staff = await createStaff(server);
    await setFeatureFlags(server, staff, { [flag]: false });
    const endpoints = Object.values(ENDPOINTS_BY_FLAG).flat();
    expect(await findEndpointsWithOutcome(staff, endpoints, '403 feature_flag')).toEqual(
      ENDPOINTS_BY_FLAG[flag],
    );
  },
);

it.each([
  ['a member', createMember],
  ['an operator', createOperator],
])('refuses %s on every staff route', async (_name, createUser) => {
  const endpoints = Object.values(STAFF_ENDPOINTS_BY_FLAG).flat();
  expect(await findEndpointsWithOutcome(await createUser(server), endpoints, '403 account_type')).toEqual(
    endpoints,
  );
});

describe('a staff member’s rows and files', () => {
  const LIST_ENDPOINTS = [
    leaveApi.listBalances,
    leaveApi.listRequests,
    documentsApi.listDocuments,
    recordsApi.listConductRecords,
    recordsApi.listMissions,
    recordsApi.listFeedback,
    recordsApi.listReports,
  ];
  const OTHER_STAFF = [
    ['a colleague', (owner) => ({ organization: owner.organization })],
    ['the same staff ID in another organization', (owner) => ({ staffId: owner.account.staffId })],
  ];

  async function createOwner() {
    const owner = await createStaffWithLeave(server);
    await requestLeave(owner, '2027-01-11');
    for (const section of Object.keys(RECORD_FIELDS)) await importRecords(server, owner, section);
    const staffRow = { ...owner.reference, displayName: 'Owner', photo: 'photo.png' };
    await importContent(server, { staff: [staffRow] }, { 'photo.png': await createImage() });
    const urlsByFlag = {
      documents: (await uploadDocument(owner)).fileUrl,
      idCard: (await owner.call(staffCardApi.getCard)).photoUrl,
      reports: (await owner.call(recordsApi.listReports)).items[0].url,
    };
    return { owner, urlsByFlag };
  }

  function countItems(staff) {
    return Promise.all(LIST_ENDPOINTS.map(async (endpoint) => (await staff.call(endpoint)).items.length));
  }

  function getDownloadStatuses(staff, urlsByFlag) {
    return Promise.all(Object.values(urlsByFlag).map((url) => getDownloadStatus(server, staff, url)));
  }

  it.each(OTHER_STAFF)('are listed for the owner, and not for %s', async (_name, getValues) => {
    const { owner } = await createOwner();
    expect(await countItems(owner)).toEqual(LIST_ENDPOINTS.map(() => 1));
    expect(await countItems(await createStaff(server, getValues(owner)))).toEqual(
      LIST_ENDPOINTS.map(() => 0),
    );
  });

  it.each(OTHER_STAFF)('download for the owner, and not for %s', async (_name, getValues) => {
    const { owner, urlsByFlag } = await createOwner();
    expect(await getDownloadStatuses(owner, urlsByFlag)).toEqual([200, 200, 200]);
    expect(await getDownloadStatuses(await createStaff(server, getValues(owner)), urlsByFlag)).toEqual([
      404, 404, 404,
    ]);
  });

  it.each(['documents', 'idCard', 'reports'])('do not download while %s is off', async (flag) => {
    const { owner, urlsByFlag } = await createOwner();
    await setFeatureFlags(server, owner, { [flag]: false });
    expect(await getDownloadStatus(server, owner, urlsByFlag[flag])).toBe(404);
  });
});
