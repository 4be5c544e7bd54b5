import { access, constants, mkdir } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { destination } from 'pino';
import { buildApp } from './app';
import { closeContext, createContext } from './context';
import { createLogger } from './logger';
import { migrateDatabase } from './migrate';
import { parseSettings, SettingsError } from './settings';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function prepareMediaDirectory(path: string): Promise<void> {
  try {
    await mkdir(path, { recursive: true });
    await access(path, constants.W_OK);
  } catch (error) {
    throw new SettingsError(`MEDIA_DIR is not a writable directory: ${(error as Error).message}`);
  }
}

/** Finishes the requests in flight. Those that outlast the timeout, such as video streams, are cut. */
async function shutDown(app: FastifyInstance): Promise<void> {
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await app.close();
}

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  await prepareMediaDirectory(settings.MEDIA_DIR);
  const context = createContext(settings, createLogger(destination({ sync: false })));
  await migrateDatabase(context.db);
  const app = await buildApp(context);
  app.addHook('onClose', () => closeContext(context));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => shutDown(app));
  await app.ready();
  await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: Error) => {
    throw new SettingsError(`HOST and PORT are not usable: ${error.message}`);
  });
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
