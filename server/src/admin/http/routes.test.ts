import { adminApi } from '@sonbit/contract/admin';
import { authApi } from '@sonbit/contract/auth';
import { leaveApi } from '@sonbit/contract/leave';
import { describe, expect, it } from 'vitest';
import {
  createAdministrator,
  createMember,
  createOperator,
  createPublisher,
  createStaff,
} from '../../../test/accounts';
import { importContent } from '../../../test/admin';
import { getOutcome } from '../../../test/api-client';
import { QUALIFICATION_FIELDS } from '../../../test/career';
import { createImage, uploadFile } from '../../../test/files';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { bookSession, decideBooking, importWorkshop } from '../../../test/training';
import { createStaffWithLeave, requestLeave } from '../../../test/work';
import { DECISION_KINDS } from '../services/decisions';

const server = setUpTestServer();

it('offers every kind of decision that the command has', () => {
  expect(new Set(adminApi.listRequests.params.shape.kind.options)).toEqual(
    new Set(DECISION_KINDS.map(({ name }) => name)),
  );
});

it('applies canAdminister to a session that is already open, and keeps it when an import omits it', async () => {
  const operator = await createOperator(server);
  const outcomes = [];
  for (const canAdminister of [undefined, true, undefined, false]) {
    await importContent(server, {
      operators: [{ ...operator.reference, displayName: 'Office', canAdminister }],
    });
    outcomes.push(getOutcome(await operator.send(adminApi.listRequests, { params: { kind: 'leave' } })));
  }
  expect(outcomes).toEqual(['403 not_administrator', '200', '200', '403 not_administrator']);
});

describe('decisions', () => {
  const decideLeave = async (staff, body) =>
    (await createAdministrator(server, staff.organization)).send(adminApi.decideRequests, {
      params: { kind: 'leave' },
      body,
    });

  it('reach the person with their reason', async () => {
    const staff = await createStaffWithLeave(server);
    const { id } = await requestLeave(staff, '2027-03-03');
    await decideLeave(staff, { ids: [id], status: 'rejected', reason: 'Inspection day' });
    expect(await staff.call(leaveApi.getRequest, { params: { id } })).toMatchObject({
      status: 'rejected',
      decisionReason: 'Inspection day',
    });
  });

  it('change nothing when one id belongs to another organization', async () => {
    const staff = await createStaffWithLeave(server);
    const own = await requestLeave(staff, '2027-03-03');
    const other = await requestLeave(await createStaffWithLeave(server), '2027-03-03');
    expect(getOutcome(await decideLeave(staff, { ids: [own.id, other.id], status: 'approved' }))).toBe(
      '404 not_found',
    );
    expect(await staff.call(leaveApi.getRequest, { params: own })).toMatchObject({ status: 'pending' });
  });
});

it('lists a program’s decided bookings too', async () => {
  const { id } = await bookSession(await createMember(server), await importWorkshop(server));
  await decideBooking(server, id, 'rejected');
  const publisher = await createPublisher(server);
  expect(
    await publisher.call(adminApi.listRequests, {
      params: { kind: 'booking' },
      query: { program: 'Workshop' },
    }),
  ).toMatchObject({ items: [{ id, status: 'rejected', session: '2027-02-13T01:00:00.000Z' }] });
});

describe('a proof', () => {
  const kind = 'qualification';

  async function submitProof() {
    const member = await createMember(server);
    const body = { ...QUALIFICATION_FIELDS, proofUrl: await uploadFile(member, await createImage()) };
    await member.call({ method: 'POST', path: '/qualifications' }, { body });
    const publisher = await createPublisher(server);
    const [{ id }] = (await publisher.call(adminApi.listRequests, { params: { kind } })).items;
    const { proof } = await publisher.call(adminApi.getRequest, { params: { kind, id } });
    const openProof = async ({ headers }) => getOutcome(await server.app.inject({ url: proof.url, headers }));
    return { id, publisher, openProof };
  }

  it('opens for the publisher that verifies it', async () => {
    const { publisher, openProof } = await submitProof();
    expect(await openProof(publisher)).toBe('200');
  });

  it.each([
    ['an organization’s administrator', () => createAdministrator(server)],
    ['a publisher without canAdminister', () => createMember(server, { type: 'operator' })],
  ])('is hidden from %s', async (_, createAccount) => {
    const { openProof } = await submitProof();
    expect(await openProof(await createAccount())).toBe('404 not_found');
  });

  it('is hidden from the publisher once it is decided', async () => {
    const { id, publisher, openProof } = await submitProof();
    await publisher.call(adminApi.decideRequests, {
      params: { kind },
      body: { ids: [id], status: 'verified' },
    });
    expect(await openProof(publisher)).toBe('404 not_found');
  });
});

describe('staff accounts', () => {
  async function signIn({ reference }, password) {
    const body = { organizationCode: reference.organization, staffId: reference.staffId, password };
    return (await server.anonymous.send(authApi.signInStaff, { body })).statusCode;
  }

  it('get a temporary password that replaces theirs', async () => {
    const staff = await createStaff(server, { staffId: 'n-1' });
    const operator = await createAdministrator(server, staff.organization);
    const { password } = await operator.call(adminApi.resetStaffPassword, {
      body: { ...staff.reference, staffId: 'N-1' },
    });
    expect([await signIn(staff, staff.password), await signIn(staff, password)]).toEqual([400, 200]);
  });

  it('cannot sign in between being disabled and enabled', async () => {
    const staff = await createStaff(server);
    const operator = await createAdministrator(server, staff.organization);
    const statuses = [];
    for (const endpoint of [adminApi.disableStaff, adminApi.enableStaff]) {
      await operator.call(endpoint, { body: staff.reference });
      statuses.push(await signIn(staff, staff.password));
    }
    expect(statuses).toEqual([400, 200]);
  });

  it('do not include the organization’s operators', async () => {
    const operator = await createAdministrator(server);
    const { reference } = await createAdministrator(server, operator.organization);
    expect(getOutcome(await operator.send(adminApi.resetStaffPassword, { body: reference }))).toBe(
      '404 unknown_account',
    );
  });
});
