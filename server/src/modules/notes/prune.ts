import { milliseconds } from 'date-fns/milliseconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { lte } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { appliedNoteEdits } from './tables';

// Three times the life of an unused session. A later replay is ordered by its timestamp, like a new edit.
const APPLIED_EDIT_RETENTION_MS = milliseconds({ days: 90 });

/** Returns the number of rows removed. */
export async function pruneAppliedNoteEdits({ db, clock }: AppContext): Promise<number> {
  const { rowCount } = await db
    .delete(appliedNoteEdits)
    .where(lte(appliedNoteEdits.appliedAt, subMilliseconds(clock.now(), APPLIED_EDIT_RETENTION_MS)));
  return rowCount ?? 0;
}
