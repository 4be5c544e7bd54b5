import type { FeatureFlags } from '@sonbit/contract/access';
import type { IsoDate } from '@sonbit/contract/dates';
import { documentsApi, type StaffDocument } from '@sonbit/contract/documents';
import { type LeaveRequest, leaveApi, type NewLeaveRequest } from '@sonbit/contract/leave';
import type { LightMyRequestResponse } from 'fastify';
import { createStaff } from './accounts';
import { importContent } from './admin';
import type { ApiClient } from './api-client';
import { createPdf, uploadFile } from './files';
import type { TestServer } from './test-server';

type Staff = Awaited<ReturnType<typeof createStaff>>;

/** A valid row of each record section, without its key and staff reference. */
export const RECORD_FIELDS = {
  conductRecords: { kind: 'praise', note: 'Calmed an anxious patient', date: '2027-01-04' },
  missions: { title: 'Check the emergency kit', due: '2027-01-15' },
  feedback: { rating: 4, comment: 'Clear aftercare advice', date: '2027-01-05' },
  reports: { title: 'Learning report', file: 'report.pdf' },
};

// Created once, because a PDF holds its creation time and a re-import must see the same bytes.
const reportPdf = createPdf();

/** Imports one row for each entry of `rows`, which overrides `RECORD_FIELDS`. Returns the command's output. */
export async function importRecords(
  server: TestServer,
  staff: Staff,
  section: keyof typeof RECORD_FIELDS,
  rows: object[] = [{}],
): Promise<string> {
  const defaults = { ...staff.reference, ...RECORD_FIELDS[section] };
  const sectionRows = rows.map((row, index) => ({ key: `row-${index}`, ...defaults, ...row }));
  return importContent(server, { [section]: sectionRows }, { 'report.pdf': await reportPdf });
}

export function setFeatureFlags(
  server: TestServer,
  staff: Staff,
  featureFlags: FeatureFlags,
): Promise<string> {
  const { code, name } = staff.organization;
  return importContent(server, { organizations: [{ code, name, featureFlags }] });
}

/** Imports `workWeek` and `rostered` for the staff member's organization, and as the staff member's own. */
export function setSchedule(
  server: TestServer,
  staff: Staff,
  { organization, own }: { organization?: object; own?: object },
): Promise<string> {
  const { code, name } = staff.organization;
  return importContent(server, {
    organizations: [{ code, name, ...organization }],
    staff: [{ ...staff.reference, displayName: staff.account.displayName, ...own }],
  });
}

export function grantLeave(
  server: TestServer,
  staff: Staff,
  grantedDaysByYear: Record<number, number>,
): Promise<string> {
  const leaveBalances = Object.entries(grantedDaysByYear).map(([year, grantedDays]) => ({
    ...staff.reference,
    year: Number(year),
    grantedDays,
  }));
  return importContent(server, { leaveBalances });
}

export async function createStaffWithLeave(
  server: TestServer,
  grantedDaysByYear: Record<number, number> = { 2027: 15 },
): Promise<Staff> {
  const staff = await createStaff(server);
  await grantLeave(server, staff, grantedDaysByYear);
  return staff;
}

/** Requests one day of annual leave, unless `fields` says otherwise. */
export function sendLeaveRequest(
  client: ApiClient,
  start: IsoDate,
  fields: Partial<NewLeaveRequest> = {},
): Promise<LightMyRequestResponse> {
  return client.send(leaveApi.createRequest, { body: { type: 'annual', start, end: start, ...fields } });
}

/** Like `sendLeaveRequest`, but throws on a refusal. */
export async function requestLeave(...args: Parameters<typeof sendLeaveRequest>): Promise<LeaveRequest> {
  const response = await sendLeaveRequest(...args);
  if (response.statusCode !== 201) throw new Error(`The leave request was refused: ${response.body}`);
  return response.json();
}

export async function uploadDocument(
  client: ApiClient,
  title = 'Health certificate',
): Promise<StaffDocument> {
  const fileUrl = await uploadFile(client, await createPdf(), 'certificate.pdf');
  return client.call(documentsApi.createDocument, { body: { title, fileUrl } });
}
