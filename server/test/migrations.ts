import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { TestServer } from './test-server';

/** Drops every table, and applies only the first `migrationCount` migrations. */
export async function recreateSchema(
  { context: { db }, directory }: TestServer,
  migrationCount: number,
): Promise<void> {
  const migrationsDirectory = join(directory, 'migrations');
  await cp(new URL('../migrations', import.meta.url), migrationsDirectory, { recursive: true });
  const journalPath = join(migrationsDirectory, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ entries: entries.slice(0, migrationCount) }));

  await db.$client.query('drop schema public, drizzle cascade; create schema public');
  await migrate(db, { migrationsFolder: migrationsDirectory });
}
