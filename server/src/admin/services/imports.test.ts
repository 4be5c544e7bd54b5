import { authApi } from '@sonbit/contract/auth';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createMember, createStaff } from '../../../test/accounts';
import { importContent, tryImport } from '../../../test/admin';
import { getOutcome } from '../../../test/api-client';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { issueCode } from '../../modules/auth/codes';
import { organizations } from '../../modules/auth/tables';

const server = setUpTestServer();
const organization = { code: 'clinic', name: 'Clinic', featureFlags: { leave: true } };
const content = {
  organizations: [organization],
  staff: [{ organization: 'clinic', staffId: 'N-1', displayName: 'Nurse' }],
};

it('prints a temporary password that signs new staff in', async () => {
  const password = (await importContent(server, content)).match(/clinic\/n-1\t(\S+)/)[1];
  const { account } = await server.anonymous.call(authApi.signInStaff, {
    body: { organizationCode: 'clinic', staffId: 'n-1', password },
  });
  expect(account).toMatchObject({ verified: true, mustChangePassword: true });
});

it('changes nothing on a second run', async () => {
  await importContent(server, content);
  expect(await importContent(server, content)).toBe(
    'organizations: 0 added, 0 changed, 1 unchanged\nstaff: 0 added, 0 changed, 1 unchanged\n',
  );
});

it('keeps a flag that a later import omits', async () => {
  await importContent(server, content);
  await importContent(server, { organizations: [{ ...organization, featureFlags: { idCard: true } }] });
  const [stored] = await server.context.db.select().from(organizations);
  expect(stored.featureFlags).toEqual({ leave: true, idCard: true });
});

it('writes nothing on a dry run', async () => {
  const { exitCode } = await tryImport(server, content, {}, ['--dry-run']);
  expect([exitCode, await server.context.db.$count(organizations)]).toEqual([0, 0]);
});

it('writes nothing when any row is invalid', async () => {
  const { exitCode } = await tryImport(server, { ...content, operators: [{ displayName: 'No login name' }] });
  expect([exitCode, await server.context.db.$count(organizations)]).toEqual([1, 0]);
});

it('reports every error with its file, line and cause', async () => {
  const { stderr } = await tryImport(
    server,
    'organizations:\n  - code: clinic\nstaff:\n  - { organization: other, staffId: n-1, displayName: Nurse }\n',
  );
  expect(stderr).toContain('import.yaml:2 organizations[0].name: This is required');
  expect(stderr).toContain('import.yaml:4 staff[0].organization: Unknown organization "other"');
});

it('reports a key that appears twice', async () => {
  const { stderr } = await tryImport(server, { organizations: [organization, organization] });
  expect(stderr).toMatch(/organizations\[1\]: Duplicate of .*organizations\[0\]/);
});

it('does not convert a member into an operator', async () => {
  const { account } = await createMember(server);
  const { stderr } = await tryImport(server, {
    operators: [{ email: account.email, displayName: 'Publisher' }],
  });
  expect(stderr).toContain('already has an account of type member');
});

it('matches an operator by login name, with or without a key', async () => {
  const operator = { email: 'publisher@example.com', displayName: 'Publisher' };
  await importContent(server, { operators: [{ ...operator, key: 'publisher' }] });
  expect(await importContent(server, { operators: [operator] })).toContain('1 unchanged');
});

it('revokes the sessions of archived staff', async () => {
  const staff = await createStaff(server);
  await importContent(server, { staff: [{ ...staff.reference, displayName: 'Nurse', archived: true }] });
  expect(getOutcome(await staff.send(authApi.getAccount))).toBe('401 unauthenticated');
});

it('refuses the reset code of an archived operator', async () => {
  const { id: accountId, email } = (await createMember(server, { type: 'operator' })).account;
  const code = await issueCode(server.context, { accountId, purpose: 'reset-password' });
  await importContent(server, { operators: [{ email, displayName: 'Publisher', archived: true }] });
  const body = { email, code, password: 'a new long password' };
  expect(getOutcome(await server.anonymous.send(authApi.resetPassword, { body }))).toBe('400 wrong_code');
});

it('resolves references between files in any order', async () => {
  const otherFile = { 'other.yaml': JSON.stringify({ organizations: [organization] }) };
  expect(await tryImport(server, { staff: content.staff }, otherFile, ['other.yaml'])).toMatchObject({
    exitCode: 0,
  });
});

it('prints no progress for a short import', async () => {
  expect((await tryImport(server, content)).stderr).toBe('');
});

it('prints the progress of a long import on stderr', async () => {
  let timeMs = server.clock.now().getTime();
  const clockSpy = vi.spyOn(server.clock, 'now').mockImplementation(() => {
    timeMs += 1000;
    return new Date(timeMs);
  });
  onTestFinished(() => clockSpy.mockRestore());
  expect((await tryImport(server, content)).stderr).toContain('Creating passwords: 1 of 1');
});
