import type { Logger } from 'pino';
import { connectDatabase, type Database, type DatabaseOptions } from './database/connection';
import { createSmtpMailer, type Mailer } from './mailer';
import type { Settings } from './settings';

export interface Clock {
  now(): Date;
}

/** Everything that modules use from outside the process. */
export interface AppContext {
  settings: Settings;
  db: Database;
  clock: Clock;
  mailer: Mailer;
  logger: Logger;
}

export const systemClock: Clock = { now: () => new Date() };

export function createContext(
  settings: Settings,
  logger: Logger,
  clock: Clock = systemClock,
  databaseOptions?: DatabaseOptions,
): AppContext {
  return {
    settings,
    logger,
    clock,
    db: connectDatabase(settings.DATABASE_URL, logger, databaseOptions),
    mailer: createSmtpMailer(settings),
  };
}

export async function closeContext(context: AppContext): Promise<void> {
  context.mailer.close();
  await context.db.$client.end();
}
