import { buildApp } from './app';
import { closeContext, createContext } from './context';
import { createLogger } from './logger';
import { migrateDatabase } from './migrate';
import { parseSettings, SettingsError } from './settings';

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const context = createContext(settings, createLogger(process.stdout));
  await migrateDatabase(context.db);
  const app = await buildApp(context);
  app.addHook('onClose', () => closeContext(context));
  await app.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
