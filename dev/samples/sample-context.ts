import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Credentials } from '@sonbit/contract/auth';
import { addDaysToDate, getServiceDate, type IsoDate } from '@sonbit/contract/dates';
import { getYearOfDate } from '@sonbit/contract/leave-rules';
import { buildApp } from '@sonbit/server/app';
import type { AppContext } from '@sonbit/server/context';
import { getOnlyRow } from '@sonbit/server/database/queries';
import { createSession } from '@sonbit/server/modules/auth/sessions';
import { accounts } from '@sonbit/server/modules/auth/tables';
import { requireSuccess, runAdmin } from '@sonbit/server/test/admin';
import { type ApiClient, createApiClient } from '@sonbit/server/test/api-client';
import { TestClock } from '@sonbit/server/test/test-clock';
import { eq } from 'drizzle-orm';
import { SAMPLE_LOGINS, type SampleLogin } from './logins';
import { createTranslator, type SampleLanguage, type Translator, translateYaml } from './translation';

/** What a sample loader uses. Day offsets count from the day of loading in Seoul. */
export interface SampleContext {
  appContext: AppContext;
  language: SampleLanguage;
  translate: Translator;
  getDate(dayOffset: number): IsoDate;
  /** Moves the sample clock to a day and a Seoul time, but never past the moment of loading. */
  setDay(dayOffset: number, time?: string): void;
  /** Translates and imports a YAML file, replacing `{{day:+7}}` with a date and `{{year:0}}` with a year. */
  importFile(fileUrl: URL): Promise<void>;
  /** Runs the administration command, and throws if it fails. */
  runCommand(args: string[]): Promise<void>;
  /** Signs in at the sample clock's time. The session ends if the clock then jumps 30 days. */
  signIn(login: SampleLogin): Promise<ApiClient>;
}

export async function createSampleSession(
  { db, clock }: AppContext,
  login: SampleLogin,
): Promise<Credentials> {
  const { id } = getOnlyRow(
    await db.select().from(accounts).where(eq(accounts.authSubject, SAMPLE_LOGINS[login].authSubject)),
  );
  return createSession(db, id, clock.now());
}

/** Runs `action` against the real routes and the real administration command, on a clock of its own. */
export async function runWithSampleContext(
  context: AppContext,
  action: (samples: SampleContext) => Promise<void>,
  language: SampleLanguage = 'en',
): Promise<void> {
  const loadedAt = context.clock.now();
  const clock = new TestClock();
  const appContext = { ...context, clock };
  const app = await buildApp(appContext);
  const directory = await mkdtemp(join(tmpdir(), 'sonbit-samples-'));
  const copiedDirectories = new Set<string>();
  const translate = createTranslator(language);
  const getDate = (dayOffset: number): IsoDate => addDaysToDate(getServiceDate(loadedAt), dayOffset);

  async function runCommand(args: string[]): Promise<void> {
    requireSuccess(await runAdmin({ context: appContext, directory }, args));
  }

  async function importFile(fileUrl: URL): Promise<void> {
    const sourcePath = fileURLToPath(fileUrl);
    const yaml = translateYaml(await readFile(sourcePath, 'utf8'), translate)
      .replace(/\{\{day:([+-]?\d+)\}\}/g, (_, offset) => getDate(Number(offset)))
      .replace(/\{\{year:([+-]?\d+)\}\}/g, (_, offset) => String(getYearOfDate(getDate(0)) + Number(offset)));
    const sourceDirectory = dirname(sourcePath);
    if (!copiedDirectories.has(sourceDirectory)) await cp(sourceDirectory, directory, { recursive: true });
    copiedDirectories.add(sourceDirectory);
    await writeFile(join(directory, basename(sourcePath)), yaml);
    await runCommand(['import', basename(sourcePath)]);
  }

  try {
    await action({
      appContext,
      language,
      translate,
      getDate,
      importFile,
      runCommand,
      setDay: (dayOffset, time = '10:00') =>
        clock.setTime(
          new Date(Math.min(Date.parse(`${getDate(dayOffset)}T${time}+09:00`), loadedAt.getTime())),
        ),
      signIn: async (login) => createApiClient(app, (await createSampleSession(appContext, login)).token),
    });
  } finally {
    await app.close();
    await rm(directory, { recursive: true });
  }
}
