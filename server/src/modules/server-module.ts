import type { Account } from '@sonbit/contract/auth';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';
import type { ImportRun, ImportSection } from '../import/section';
import type { DecisionKind } from './decision-kind';

/** What one feature contributes to the API and to the administration command. */
export interface ServerModule {
  registerRoutes?(
    app: FastifyInstance,
    context: AppContext,
    modules: readonly ServerModule[],
  ): void | Promise<void>;
  importSections?: ImportSection[];
  /** Runs in every import's transaction, once all sections are written. */
  afterImport?(run: ImportRun): Promise<void>;
  decisionKinds?: DecisionKind[];
  /** Whether `fileId` belongs to one of this module's rows that `account` may see. */
  canReadFile?(context: AppContext, account: Account, fileId: string): Promise<boolean>;
  /** Gives the files that `canReadFile` opens a generic name. */
  hidesFileNames?: boolean;
  /** Undoes what `ON DELETE CASCADE` cannot, in the transaction that deletes the account. */
  beforeAccountDelete?(tx: Executor, accountId: string): Promise<void>;
  /** Removes what refers to a note, in the transaction that replaces the note with a tombstone. */
  afterNoteDelete?(tx: Executor, accountId: string, noteId: string): Promise<void>;
}
