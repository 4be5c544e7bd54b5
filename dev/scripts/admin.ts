import { runAdminCommand } from '@sonbit/server/admin/command/program';
import { closeContext } from '@sonbit/server/context';
import { exitWithError, openDevContext } from './dev-context';

const context = await openDevContext().catch(exitWithError);
const workingDirectory = process.env.INIT_CWD ?? process.cwd();
process.exitCode = await runAdminCommand(process.argv.slice(2), {
  getAppContext: async () => context,
  console,
  workingDirectory,
});
await closeContext(context);
