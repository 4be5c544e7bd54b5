import { Command, CommanderError } from 'commander';
import { ApiError } from '../../http/api-error';
import { SettingsError } from '../../settings';
import { addAccountCommands } from './account-commands';
import { type CommandContext, CommandError } from './command-context';
import { addDecisionCommands } from './decision-commands';
import { addImportCommand } from './import-command';
import { addPruneCommand } from './prune-command';

/** These are printed without a stack trace. */
const EXPECTED_ERROR_TYPES = [CommandError, ApiError, SettingsError];

/** Returns the process exit code. */
export async function runAdminCommand(args: string[], commandContext: CommandContext): Promise<number> {
  const { console } = commandContext;
  const program = new Command('admin')
    .description('Sonbit administration')
    .exitOverride()
    .configureOutput({
      writeOut: (text) => console.log(text.trimEnd()),
      writeErr: (text) => console.error(text.trimEnd()),
    });
  addImportCommand(program, commandContext);
  addDecisionCommands(program, commandContext);
  addAccountCommands(program, commandContext);
  addPruneCommand(program, commandContext);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (!EXPECTED_ERROR_TYPES.some((errorType) => error instanceof errorType)) throw error;
    console.error((error as Error).message);
    return 1;
  }
}
