import type * as z from 'zod';
import type { AppContext } from '../context';
import type { Database, Executor } from '../database/connection';
import type { Actor, OperatorRole } from '../modules/auth/actor';
import type { MediaStaging } from '../modules/files/media-staging';
import type { FileSource } from './file-source';
import type { RowReference } from './rejected-rows';
import type { SheetKind } from './spreadsheets/headings';

export type FieldPath = readonly PropertyKey[];

/** Where an imported value came from. */
export interface ImportSource {
  /** Resolves the file paths in the value. */
  files: FileSource;
  /** Returns the file, line and field of `fieldPath`, which is relative to this value. */
  describeLocation(fieldPath: FieldPath): string;
}

export interface ImportRow<Value> extends ImportSource {
  value: Value;
  /** The source of each item in the lists that named a spreadsheet, by the list's dotted field path. */
  spreadsheetSources?: Record<string, ImportSource[]>;
  /** Set once the row's structure has been reported as wrong, so that its fields are not validated. */
  isMalformed?: boolean;
}

export type ImportOutcome = 'added' | 'changed' | 'unchanged';

export interface ImportDiagnostics {
  /** Records an error. Skip the row and continue, so that all errors are reported at once. */
  reportError(source: ImportSource, fieldPath: FieldPath, message: string): void;
  /** Records something to check that does not stop the import. */
  reportWarning(source: ImportSource, fieldPath: FieldPath, message: string): void;
  /** Cheap enough to call for every row. */
  reportProgress(message: string): void;
}

export type TransactionAction = (tx: Executor, now: Date) => Promise<void>;

/** One execution of the import. The transaction commits only if no error was reported. */
export interface ImportRun extends ImportDiagnostics {
  tx: Executor;
  actor: Actor;
  settings: AppContext['settings'];
  media: MediaStaging;
  now: Date;
  isDryRun: boolean;
  /** Like `reportError`, but records nothing if `target` is missing only because of its own error. */
  reportMissingReference(
    row: ImportRow<unknown>,
    fieldPath: FieldPath,
    message: string,
    target: RowReference,
  ): void;
  countOutcome(label: string, outcome: ImportOutcome): void;
  /** Adds `count` to a consequence for people, such as "people told". A dry run reports it too. */
  reportEffect(label: string, count: number): void;
  /** Records, for the organization's audit report, that a row belongs to `orgId`. */
  reportOrganization(orgId: string): void;
  reportPassword(authSubject: string, password: string): void;
  /** Runs `action` in a transaction of its own if the import commits. Its failure is only logged. */
  runAfterCommit(action: TransactionAction): void;
}

/** A list inside a row that may be given as the name of a spreadsheet. */
interface SpreadsheetField {
  /** The field that holds the list, if it is not directly in the row. */
  parentName?: string;
  name: string;
  /** Selects the usual headings. */
  kind: SheetKind;
  /** Its fields are the columns, and its output is one item of the list. */
  rowSchema: z.ZodType;
}

/** One top-level key of an import file. Sections run in module order, each over the rows of all files. */
export interface ImportSection<Value = unknown> {
  name: string;
  /** The operators that may import the section. `references.ts` keeps their rows inside their scope. */
  roles: readonly OperatorRole[];
  rowSchema: z.ZodType<Value>;
  spreadsheetFields?: SpreadsheetField[];
  /** Does a row's slow work on its files before the transaction, where `media` keeps the result. */
  stageRow?(db: Database, media: MediaStaging, row: ImportRow<Value>): Promise<void>;
  importRows(run: ImportRun, rows: ImportRow<Value>[]): Promise<void>;
}

/** Returns the source of the value nested at `basePath` in `parent`. */
export function getNestedSource(parent: ImportSource, basePath: FieldPath): ImportSource {
  return {
    files: parent.files,
    describeLocation: (fieldPath) => parent.describeLocation([...basePath, ...fieldPath]),
  };
}

/** Pairs each item of the list at `listPath` with its YAML or spreadsheet source. */
export function getItemRows<Item>(
  parent: ImportRow<unknown>,
  listPath: FieldPath,
  items: Item[],
): ImportRow<Item>[] {
  return items.map((value, index) => ({
    ...(parent.spreadsheetSources?.[listPath.join('.')]?.[index] ??
      getNestedSource(parent, [...listPath, index])),
    value,
  }));
}
