import { parseFileId } from '@sonbit/contract/files';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { lockAccount } from '../auth/accounts';
import { attachUpload, runFileTransaction } from '../files/attachments';

export interface CareerTransaction {
  tx: Executor;
  now: Date;
  /**
   * Applies a request's file URL to a row, and returns the file id to store.
   * `undefined` or the current file's URL keeps that file. Null or a new upload's URL deletes it.
   */
  replaceFile(
    currentFileId: string | null,
    url: string | null | undefined,
    options?: { requiresImage: boolean },
  ): Promise<string | null>;
}

/** Holds the account's lock, so that a member's writes and the decisions on them run one at a time. */
export function runCareerTransaction<Result>(
  context: AppContext,
  accountId: string,
  action: (transaction: CareerTransaction) => Promise<Result>,
): Promise<Result> {
  return runFileTransaction(context, async (tx, deleteFile) => {
    await lockAccount(tx, accountId);
    return action({
      tx,
      now: context.clock.now(),
      async replaceFile(currentFileId, url, options) {
        const isUnchanged = url === undefined || (url !== null && parseFileId(url) === currentFileId);
        if (isUnchanged) return currentFileId;
        deleteFile(currentFileId);
        return url === null ? null : (await attachUpload(tx, accountId, url, options)).id;
      },
    });
  });
}
