import type { Credentials } from '@sonbit/contract/auth';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { buildStaffSubject } from './accounts';
import { authErrors } from './errors';
import { verifyPassword } from './passwords';
import { createSession } from './sessions';
import { accounts, organizations } from './tables';

async function authenticateSubject(
  { db, clock }: AppContext,
  authSubject: string,
  password: string,
): Promise<Credentials | undefined> {
  const [account] = await db.select().from(accounts).where(eq(accounts.authSubject, authSubject));
  const isPasswordCorrect = await verifyPassword(account?.passwordHash, password);
  if (!account || !isPasswordCorrect || account.disabled) return undefined;
  return createSession(db, account.id, clock.now());
}

export async function signInMember(
  context: AppContext,
  { email, password }: { email: string; password: string },
): Promise<Credentials> {
  const credentials = await authenticateSubject(context, email, password);
  if (!credentials) throw authErrors.create('wrong_email_or_password');
  return credentials;
}

export async function signInStaff(
  context: AppContext,
  { organizationCode, staffId, password }: { organizationCode: string; staffId: string; password: string },
): Promise<Credentials> {
  const organizationCount = await context.db.$count(organizations, eq(organizations.code, organizationCode));
  if (organizationCount === 0) throw authErrors.create('unknown_organization');
  const credentials = await authenticateSubject(
    context,
    buildStaffSubject(organizationCode, staffId),
    password,
  );
  if (!credentials) throw authErrors.create('wrong_staff_id_or_password');
  return credentials;
}
