import type { FileDetails } from '@sonbit/contract/files';
import type { AppContext } from '../../context';
import { equalsAny } from '../../database/queries';
import { files } from './tables';
import { toFileDetails } from './urls';

/** Checks no access: `fileIds` must come from rows that the reader may see. */
export async function getFileDetailsById(
  { db, settings }: AppContext,
  fileIds: string[],
): Promise<Map<string, FileDetails>> {
  const rows = await db.select().from(files).where(equalsAny(files.id, fileIds));
  return new Map(rows.map((row) => [row.id, toFileDetails(settings, row)]));
}
