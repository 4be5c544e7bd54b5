import { createMigratedDatabase, dropDatabase } from './postgres';

/** Builds the server for its child processes, and migrates once; each test server copies the result. Returns the teardown. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  await import('../build');
  const name = await createMigratedDatabase();
  process.env.TEST_TEMPLATE_DATABASE = name;
  return () => dropDatabase(name);
}
