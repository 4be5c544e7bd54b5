import { randomUUID } from 'node:crypto';
import { FEATURE_FLAGS, type FeatureFlags } from '@sonbit/contract/access';
import type { Credentials } from '@sonbit/contract/auth';
import { getOnlyRow } from '../src/database/queries';
import { buildStaffSubject } from '../src/modules/auth/accounts';
import { hashPassword } from '../src/modules/auth/passwords';
import { createSession } from '../src/modules/auth/sessions';
import { accounts, organizations } from '../src/modules/auth/tables';
import { type ApiClient, createApiClient } from './api-client';
import type { TestServer } from './test-server';

type AccountValues = Partial<typeof accounts.$inferInsert>;
type Organization = typeof organizations.$inferSelect;

/** A signed-in account with an API client. */
export type TestUser = ApiClient & Credentials & { password: string };

export const ALL_FEATURE_FLAGS: FeatureFlags = Object.fromEntries(FEATURE_FLAGS.map((flag) => [flag, true]));

// Hashed once per process, because Argon2 is slow by design.
const password = randomUUID();
const passwordHash = hashPassword(password);

function generateName(prefix: string): string {
  return `${prefix}-${randomUUID().slice(0, 8)}`;
}

async function createUser(
  { app, context, clock }: TestServer,
  values: AccountValues & { authSubject: string },
): Promise<TestUser> {
  const defaults = {
    type: 'member' as const,
    displayName: 'Test User',
    locale: 'en' as const,
    verified: true,
  };
  const rows = await context.db
    .insert(accounts)
    .values({ ...defaults, passwordHash: await passwordHash, createdAt: clock.now(), ...values })
    .returning();
  const credentials = await createSession(context.db, getOnlyRow(rows).id, clock.now());
  return { ...credentials, ...createApiClient(app, credentials.token), password };
}

/** Every flag is on unless `values.featureFlags` is given. */
export async function createOrganization(
  { context }: TestServer,
  values: Partial<Organization> = {},
): Promise<Organization> {
  const defaults = { code: generateName('clinic'), name: 'Test Clinic', featureFlags: ALL_FEATURE_FLAGS };
  return getOnlyRow(
    await context.db
      .insert(organizations)
      .values({ ...defaults, ...values })
      .returning(),
  );
}

export function createMember(server: TestServer, values: AccountValues = {}): Promise<TestUser> {
  const email = values.email ?? `${generateName('member')}@example.com`;
  return createUser(server, { email, authSubject: email, ...values });
}

/** Creates an organization too, unless one is given. */
export async function createStaff(
  server: TestServer,
  { organization: existingOrganization, ...values }: AccountValues & { organization?: Organization } = {},
): Promise<TestUser & { organization: Organization; reference: { organization: string; staffId: string } }> {
  const organization = existingOrganization ?? (await createOrganization(server));
  const staffId = values.staffId ?? generateName('staff');
  const authSubject = buildStaffSubject(organization.code, staffId);
  const user = await createUser(server, {
    type: 'staff',
    orgId: organization.id,
    staffId,
    authSubject,
    ...values,
  });
  return { ...user, organization, reference: { organization: organization.code, staffId } };
}

export function createOperator(server: TestServer): Promise<TestUser> {
  return createStaff(server, { type: 'operator' });
}

/** An operator of `organization`, or of a new one, that may call the `/admin` routes. */
export function createAdministrator(
  server: TestServer,
  organization?: Organization,
): ReturnType<typeof createStaff> {
  return createStaff(server, { organization, type: 'operator', canAdminister: true });
}

/** An operator of no organization that may call the `/admin` routes. */
export function createPublisher(server: TestServer): Promise<TestUser> {
  return createMember(server, { type: 'operator', canAdminister: true });
}
