import type { Credentials } from '@sonbit/contract/auth';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { buildStaffSubject } from './accounts';
import { authErrors } from './errors';
import { runWithPassword } from './password-check';
import { createSession } from './sessions';
import { organizations } from './tables';

function signInSubject(
  context: AppContext,
  authSubject: string,
  password: string,
): Promise<Credentials | undefined> {
  return runWithPassword(context, { authSubject, password }, (tx, accountId) =>
    createSession(tx, accountId, context.clock.now()),
  );
}

export async function signInMember(
  context: AppContext,
  { email, password }: { email: string; password: string },
): Promise<Credentials> {
  const credentials = await signInSubject(context, email, password);
  if (!credentials) throw authErrors.create('wrong_email_or_password');
  return credentials;
}

export async function signInStaff(
  context: AppContext,
  { organizationCode, staffId, password }: { organizationCode: string; staffId: string; password: string },
): Promise<Credentials> {
  const organizationCount = await context.db.$count(organizations, eq(organizations.code, organizationCode));
  if (organizationCount === 0) throw authErrors.create('unknown_organization');
  const credentials = await signInSubject(context, buildStaffSubject(organizationCode, staffId), password);
  if (!credentials) throw authErrors.create('wrong_staff_id_or_password');
  return credentials;
}
