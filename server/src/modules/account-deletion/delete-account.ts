import type { Account } from '@sonbit/contract/auth';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { authErrors } from '../auth/errors';
import { runWithPassword } from '../auth/password-check';
import { accounts } from '../auth/tables';
import { removeMediaFiles } from '../files/media-directory';
import { files } from '../files/tables';
import type { ServerModule } from '../server-module';

/** Throttled attempts stay until they expire, so that signing up again gives no new guesses at a code. */
export async function deleteAccount(
  context: AppContext,
  modules: readonly ServerModule[],
  { authSubject }: Account,
  password: string,
): Promise<void> {
  const fileIds = await runWithPassword(context, { authSubject, password }, async (tx, accountId) => {
    // This lock blocks inserts that reference the account, so nothing is added after the reads below.
    await tx.select({ id: accounts.id }).from(accounts).where(eq(accounts.id, accountId)).for('update');
    for (const module of modules) await module.beforeAccountDelete?.(tx, accountId);
    const uploads = await tx.select({ id: files.id }).from(files).where(eq(files.uploaderId, accountId));
    await tx.delete(accounts).where(eq(accounts.id, accountId));
    return uploads.map(({ id }) => id);
  });
  if (!fileIds) throw authErrors.create('wrong_password');
  await removeMediaFiles(context, fileIds);
}
