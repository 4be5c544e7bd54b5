import { type AppContext, closeContext, createContext } from '../context';
import { createLogger } from '../logger';
import { migrateDatabase } from '../migrate';
import { parseSettings } from '../settings';
import { runAdminCommand } from './command/program';

const logger = createLogger(process.stderr);
let context: AppContext | undefined;

async function getAppContext(): Promise<AppContext> {
  context ??= createContext(parseSettings(process.env), logger);
  await migrateDatabase(context.db);
  return context;
}

try {
  // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  process.exitCode = await runAdminCommand(process.argv.slice(2), {
    getAppContext,
    console,
    workingDirectory,
  });
} catch (error) {
  logger.error({ err: error }, 'command failed');
  process.exitCode = 1;
} finally {
  if (context) await closeContext(context);
}
