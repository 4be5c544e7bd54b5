import { markVerified } from '@sonbit/server/modules/auth/accounts';
import { replacePassword } from '@sonbit/server/modules/auth/password-changes';
import { createMember } from '@sonbit/server/modules/auth/sign-up';
import { accounts } from '@sonbit/server/modules/auth/tables';
import { ne } from 'drizzle-orm';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../logins';
import type { SampleContext } from '../sample-context';

export async function createSampleAccounts({
  appContext,
  language,
  translate,
  setDay,
  importFile,
}: SampleContext): Promise<void> {
  const { db } = appContext;
  setDay(-90);
  await importFile(new URL('accounts.yaml', import.meta.url));
  for (const { id } of await db.select().from(accounts).where(ne(accounts.type, 'member'))) {
    await replacePassword(db, id, { password: SAMPLE_PASSWORD });
  }

  const { account } = await createMember(appContext, {
    password: SAMPLE_PASSWORD,
    email: SAMPLE_LOGINS.member.authSubject,
    displayName: translate('Seoyeon Kim'),
  });
  await markVerified(db, account.id);
  setDay(0);
  await createMember(appContext, {
    password: SAMPLE_PASSWORD,
    email: SAMPLE_LOGINS.newMember.authSubject,
    displayName: translate('Jiwoo Choi'),
  });
  // The English samples' accounts have no `locale`, so they sign in in the device's language.
  if (language !== 'en') await db.update(accounts).set({ locale: language });
}
