import type * as z from 'zod';
import type { AppContext } from '../context';
import type { Executor } from '../database/connection';

export type FieldPath = readonly PropertyKey[];

/** Where an imported value came from. */
export interface ImportSource {
  /** The base directory of relative file paths. */
  directory: string;
  /** Returns the file, line and field of `fieldPath`, which is relative to this value. */
  describeLocation(fieldPath: FieldPath): string;
}

export interface ImportRow<Value> extends ImportSource {
  value: Value;
}

export type ImportOutcome = 'added' | 'changed' | 'unchanged';

/** One execution of the import. The transaction commits only if no error was reported. */
export interface ImportRun {
  tx: Executor;
  settings: AppContext['settings'];
  now: Date;
  isDryRun: boolean;
  /** Records an error. Skip the row and continue, so that all errors are reported at once. */
  reportError(source: ImportSource, fieldPath: FieldPath, message: string): void;
  countOutcome(label: string, outcome: ImportOutcome): void;
  reportPassword(authSubject: string, password: string): void;
  /** Registers file-system cleanup to run after the transaction has ended that way. */
  onRollback(callback: () => Promise<void>): void;
  onCommit(callback: () => Promise<void>): void;
}

/** One top-level key of an import file. Sections run in module order, each over the rows of all files. */
export interface ImportSection<Value = unknown> {
  name: string;
  rowSchema: z.ZodType<Value>;
  importRows(run: ImportRun, rows: ImportRow<Value>[]): Promise<void>;
}

/** Returns the source of the value nested at `basePath` in `parent`. */
export function getNestedSource(parent: ImportSource, basePath: FieldPath): ImportSource {
  return {
    directory: parent.directory,
    describeLocation: (fieldPath) => parent.describeLocation([...basePath, ...fieldPath]),
  };
}
