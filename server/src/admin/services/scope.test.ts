import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { leaveApi } from '@sonbit/contract/leave';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { stringify as stringifyYaml } from 'yaml';
import { createMember } from '../../../test/accounts';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createStaffWithLeave, requestLeave } from '../../../test/work';
import { createDiskFileSource } from '../../import/file-source';
import { auditEntries } from '../../modules/audit/tables';
import type { Actor } from '../../modules/auth/actor';
import { leaveDecisions as kind } from '../../modules/leave/decisions';
import { disableAccount } from './accounts';
import { decideRequests, getRequest, listRequests } from './decisions';
import { runImport } from './imports';

type Staff = Awaited<ReturnType<typeof createStaffWithLeave>>;

const PUBLISHER: Actor = { role: 'publisher', name: 'publisher@example.com' };
const server = setUpTestServer();
let staff: Staff;
let otherStaff: Staff;
let operator: Actor;

beforeEach(async () => {
  staff = await createStaffWithLeave(server);
  otherStaff = await createStaffWithLeave(server);
  operator = {
    role: 'organization',
    orgId: staff.organization.id,
    name: `${staff.organization.code}/manager`,
  };
});

function listAuditEntries() {
  return server.context.db.select().from(auditEntries).where(eq(auditEntries.actorName, operator.name));
}

describe('decisions', () => {
  it('lists only the requests of the operator’s organization, a page at a time', async () => {
    await requestLeave(otherStaff, '2027-03-04');
    await requestLeave(staff, '2027-03-03');
    const { id } = await requestLeave(staff, '2027-03-05');
    const { nextCursor: cursor } = await listRequests(server.context, operator, { kind, limit: 1 });
    expect(await listRequests(server.context, operator, { kind, cursor, limit: 1 })).toMatchObject({
      items: [{ id }],
      nextCursor: null,
    });
  });

  it('does not show another organization’s request', async () => {
    const { id } = await requestLeave(otherStaff, '2027-03-03');
    await expect(getRequest(server.context, operator, { kind, id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('does not let a publisher decide leave', async () => {
    const { id } = await requestLeave(staff, '2027-03-03');
    await expect(
      decideRequests(server.context, PUBLISHER, { kind, ids: [id], status: 'approved' }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it('records who decided what, and when', async () => {
    const { id } = await requestLeave(staff, '2027-03-03');
    await decideRequests(server.context, operator, { kind, ids: [id], status: 'approved' });
    expect(await listAuditEntries()).toMatchObject([
      { action: 'decide', details: { kind: 'leave', id, status: 'approved' }, createdAt: server.clock.now() },
    ]);
  });

  it('decides and records nothing when one of several requests cannot change', async () => {
    const pending = await requestLeave(staff, '2027-03-03');
    const cancelled = await requestLeave(staff, '2027-03-04');
    await staff.call(leaveApi.cancelRequest, { params: cancelled });
    await expect(
      decideRequests(server.context, operator, { kind, ids: [pending.id, cancelled.id], status: 'approved' }),
    ).rejects.toMatchObject({ code: 'invalid_transition' });
    expect(await getRequest(server.context, operator, { kind, id: pending.id })).toMatchObject({
      status: 'pending',
    });
    expect(await listAuditEntries()).toEqual([]);
  });
});

describe('account actions', () => {
  it('records the disabling of the operator’s own staff', async () => {
    await disableAccount(server.context, operator, staff.account);
    expect(await listAuditEntries()).toMatchObject([{ action: 'disable', accountId: staff.account.id }]);
  });

  it('refuses another organization’s staff', async () => {
    await expect(disableAccount(server.context, operator, otherStaff.account)).rejects.toMatchObject({
      code: 'unknown_account',
    });
  });

  it('does not let a publisher disable a member', async () => {
    const { account } = await createMember(server);
    await expect(disableAccount(server.context, PUBLISHER, account)).rejects.toMatchObject({
      code: 'unknown_account',
    });
  });
});

describe('imports', () => {
  async function importAs(actor, content) {
    await writeFile(join(server.directory, 'scope.yaml'), stringifyYaml(content));
    const files = createDiskFileSource(server.directory);
    return runImport(server.context, actor, {
      files,
      filePaths: ['scope.yaml'],
      isDryRun: false,
      reportProgress: () => undefined,
    });
  }

  const buildStaffRow = ({ organization }) => ({
    organization: organization.code,
    staffId: 'new',
    displayName: 'New',
  });

  it('records an import into the operator’s organization', async () => {
    await importAs(operator, { staff: [buildStaffRow(staff)] });
    expect(await listAuditEntries()).toMatchObject([
      { action: 'import', details: { files: ['scope.yaml'] } },
    ]);
  });

  it.each([
    ['another organization’s staff', () => ({ staff: [buildStaffRow(otherStaff)] }), 'Unknown organization'],
    ['a new organization', () => ({ organizations: [{ code: 'new', name: 'New' }] }), 'Unknown organization'],
    [
      'a public holiday',
      () => ({ holidays: [{ audience: 'public', date: '2027-03-03' }] }),
      'Only a publisher',
    ],
    ['operators', () => ({ operators: [buildStaffRow(staff)] }), 'Unknown section'],
  ])('refuses %s from an organization’s operator', async (_, buildContent, expectedError) => {
    expect((await importAs(operator, buildContent())).errors).toEqual([
      expect.stringContaining(expectedError),
    ]);
  });

  it('refuses staff from a publisher', async () => {
    expect((await importAs(PUBLISHER, { staff: [buildStaffRow(staff)] })).errors).toEqual([
      expect.stringContaining('Unknown section'),
    ]);
  });
});
