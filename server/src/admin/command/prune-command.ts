import type { Command } from 'commander';
import { pruneCodes, pruneSessions, pruneThrottledAttempts } from '../../modules/auth/prune';
import { pruneOrphanedMedia, pruneUnattachedUploads } from '../../modules/files/prune';
import { pruneAppliedNoteEdits } from '../../modules/notes/prune';
import type { CommandContext } from './command-context';

export function addPruneCommand(program: Command, { getAppContext, console }: CommandContext): void {
  program
    .command('prune')
    .description('remove expired sessions, codes and records of note edits, and files that nothing uses')
    .action(async () => {
      const context = await getAppContext();
      console.log(`expired sessions: ${await pruneSessions(context)} removed`);
      console.log(`expired codes: ${await pruneCodes(context)} removed`);
      console.log(`expired throttle rows: ${await pruneThrottledAttempts(context)} removed`);
      console.log(`records of note edits: ${await pruneAppliedNoteEdits(context)} removed`);
      console.log(`orphaned media files: ${await pruneOrphanedMedia(context)} removed`);
      console.log(`unattached uploads: ${await pruneUnattachedUploads(context)} removed`);
    });
}
