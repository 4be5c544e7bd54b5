import { access, constants, mkdir } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { destination } from 'pino';
import { buildApp } from './app';
import { closeContext, createContext, systemClock } from './context';
import { createLogger } from './logger';
import { migrateDatabase } from './migrate';
import { runPassageBackfill } from './modules/catalog/passage-backfill';
import { parseSettings, SettingsError } from './settings';

// Leaves a second of the documented 25 for the exit itself.
const SHUTDOWN_TIMEOUT_MS = 24_000;
const QUERY_TIMEOUT_MS = 15_000;

async function prepareMediaDirectory(path: string): Promise<void> {
  try {
    await mkdir(path, { recursive: true });
    await access(path, constants.W_OK);
  } catch (error) {
    throw new SettingsError(`MEDIA_DIR is not a writable directory: ${(error as Error).message}`);
  }
}

/** Finishes the requests in flight. Those that outlast the timeout, such as video streams or queries to a hung database, are cut. */
async function shutDown(app: FastifyInstance): Promise<void> {
  setTimeout(() => {
    app.log.warn('shutdown timed out with requests in flight');
    process.exit();
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await app.close();
}

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  await prepareMediaDirectory(settings.MEDIA_DIR);
  const logger = createLogger(destination({ sync: false }));
  const context = createContext(settings, logger, systemClock, { queryTimeoutMs: QUERY_TIMEOUT_MS });
  await migrateDatabase(context.db);
  const app = await buildApp(context);
  const backfillController = new AbortController();
  app.addHook('preClose', async () => backfillController.abort());
  app.addHook('onClose', () => closeContext(context));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => shutDown(app));
  await app.ready();
  await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
    throw new SettingsError(`HOST and PORT are not usable: ${error.message}`);
  });
  void runPassageBackfill(context, backfillController.signal);
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
