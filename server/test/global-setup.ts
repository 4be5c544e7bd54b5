import { createMigratedDatabase, dropDatabase } from './postgres';

/** Migrates once; each test server copies the result. Returns the teardown. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const name = await createMigratedDatabase();
  process.env.TEST_TEMPLATE_DATABASE = name;
  return () => dropDatabase(name);
}
