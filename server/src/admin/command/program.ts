import { Command, CommanderError } from 'commander';
import { isConflictError, isConnectionError, UnconfirmedCommitError } from '../../database/errors';
import { ApiError } from '../../http/api-error';
import { SettingsError } from '../../settings';
import { addAccountCommands } from './account-commands';
import { type CommandContext, CommandError } from './command-context';
import { addDecisionCommands } from './decision-commands';
import { addImportCommand } from './import-command';
import { addPruneCommand } from './prune-command';
import { addReportCommand } from './report-command';
import { createSafeConsole } from './safe-console';

const EXPECTED_ERROR_TYPES = [CommandError, ApiError, SettingsError];

/** Returns what to print in place of a stack trace, or `undefined` for an unexpected error. */
function describeExpectedError(error: unknown): string | undefined {
  if (EXPECTED_ERROR_TYPES.some((errorType) => error instanceof errorType)) return (error as Error).message;
  if (isConflictError(error))
    return 'Someone else was changing the same data, so this change was not written. Run the command again.';
  if (error instanceof UnconfirmedCommitError)
    return 'The database connection was lost, and the change may have been written. Run the command again.';
  return isConnectionError(error) ? 'The database is unavailable. Run the command again.' : undefined;
}

/** Returns the process exit code. */
export async function runAdminCommand(args: string[], environment: CommandContext): Promise<number> {
  const console = createSafeConsole(environment.console);
  const commandContext = { ...environment, console };
  const program = new Command('admin')
    .description('Sonbit administration')
    .exitOverride()
    .configureOutput({
      writeOut: (text) => console.log(text.trimEnd()),
      writeErr: (text) => console.error(text.trimEnd()),
    });
  addImportCommand(program, commandContext);
  addDecisionCommands(program, commandContext);
  addReportCommand(program, commandContext);
  addAccountCommands(program, commandContext);
  addPruneCommand(program, commandContext);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    const message = describeExpectedError(error);
    if (message === undefined) throw error;
    console.error(message);
    return 1;
  }
}
