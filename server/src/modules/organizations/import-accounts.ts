import pLimit from 'p-limit';
import { equalsAny } from '../../database/queries';
import { updateInBatches } from '../../import/bulk-update';
import type { ImportRun } from '../../import/section';
import { type UpsertRecord, upsertRecords } from '../../import/upsert';
import { generateTemporaryPassword, hashPassword } from '../auth/passwords';
import { accounts, sessions } from '../auth/tables';

type AccountRecord = UpsertRecord<typeof accounts> & { values: { authSubject: string } };

// Sign-ins and file reads share Node's four pool threads with these hashes.
const enqueueHash = pLimit(2);

async function issueTemporaryPasswords(
  run: ImportRun,
  newAccounts: (AccountRecord & { id: string })[],
): Promise<void> {
  let hashedCount = 0;
  const updates = await Promise.all(
    newAccounts.map(async ({ id, values }) => {
      const password = generateTemporaryPassword();
      run.reportPassword(values.authSubject, password);
      const passwordHash = await enqueueHash(hashPassword, password);
      hashedCount += 1;
      run.reportProgress(`Creating passwords: ${hashedCount} of ${newAccounts.length}`);
      return { id, passwordHash };
    }),
  );
  await updateInBatches(run.tx, accounts, updates);
}

/** Upserts accounts by login name. New accounts get a temporary password; disabled ones lose their sessions. */
export async function importAccounts<Input extends AccountRecord>(
  run: ImportRun,
  label: string,
  records: Input[],
): Promise<(Input & { id: string })[]> {
  const initialValues = { verified: true, mustChangePassword: true, createdAt: run.now };
  const results = await upsertRecords(run, accounts, {
    label,
    keyColumns: ['authSubject'],
    records: records.map((record) => ({ ...record, initialValues })),
  });
  for (const { source, values, previous } of results) {
    if (previous && previous.type !== values.type) {
      run.reportError(source, [], `"${values.authSubject}" already has an account of type ${previous.type}`);
    }
  }
  const disabledIds = results.filter(({ values }) => values.disabled).map(({ id }) => id);
  await run.tx.delete(sessions).where(equalsAny(sessions.accountId, disabledIds));
  const newAccounts = results.filter(({ outcome }) => outcome === 'added');
  if (!run.isDryRun) await issueTemporaryPasswords(run, newAccounts);
  return results;
}
