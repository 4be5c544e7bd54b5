import { writeFile } from 'node:fs/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { importContent, tryImport } from '../../../test/admin';
import { startDatabaseProxy } from '../../../test/database-proxy';
import { countMediaFiles, createImage, createPdf } from '../../../test/files';
import { buildMaterial } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { buildProgram } from '../../../test/training';
import { connectDatabase } from '../../database/connection';
import { organizations } from '../../modules/auth/tables';
import { files } from '../../modules/files/tables';

const server = setUpTestServer();

const CONTENT = {
  organizations: [{ code: 'clinic', name: 'Clinic' }],
  staff: [{ organization: 'clinic', staffId: 'n-1', displayName: 'Nurse' }],
  materials: [buildMaterial('guide', { type: 'document', file: 'guide.pdf' })],
};
const MEDIA = { 'guide.pdf': await createPdf() };

function runBeforeTransaction(callback) {
  const { db } = server.context;
  const { transaction } = db;
  const transactionSpy = vi.spyOn(db, 'transaction').mockImplementation(async (action) => {
    await callback();
    return transaction(action);
  });
  onTestFinished(() => transactionSpy.mockRestore());
}

describe('media', () => {
  it('is all written before the transaction begins', async () => {
    const picture = await createImage();
    const content = {
      ...CONTENT,
      staff: [{ ...CONTENT.staff[0], photo: 'photo.png' }],
      materials: [...CONTENT.materials, buildMaterial('deck', { cards: 'cards.csv' })],
      programs: [
        buildProgram('Workshop', { notices: [{ key: 'map', title: 'Map', attachments: ['map.png'] }] }),
      ],
    };
    const fileCounts = [];
    runBeforeTransaction(async () => fileCounts.push(await countMediaFiles(server)));
    await importContent(server, content, {
      ...MEDIA,
      'cards.csv': 'title,text,picture\nSoap,Wash.,soap.png',
      'photo.png': picture,
      'soap.png': picture,
      'map.png': picture,
    });
    expect(fileCounts).toEqual([4]);
  });

  it('is not stored twice when another import commits the same file first', async () => {
    const { db } = server.context;
    await importContent(server, CONTENT, MEDIA);
    await db.update(files).set({ name: 'hidden.pdf' });
    runBeforeTransaction(() => db.update(files).set({ name: 'guide.pdf' }));
    expect(await importContent(server, CONTENT)).toContain('materials: 0 added, 0 changed, 1 unchanged');
    expect(await countMediaFiles(server)).toBe(1);
  });

  it('is refused with the cause when MEDIA_DIR is not writable', async () => {
    await writeFile(server.context.settings.MEDIA_DIR, '');
    expect((await tryImport(server, CONTENT, MEDIA)).stderr).toContain(
      'guide.pdf: MEDIA_DIR is full or not writable',
    );
  });
});

describe('when the reply to COMMIT is lost', () => {
  async function importWithLostReply(options) {
    const proxy = await startDatabaseProxy(server.environment.DATABASE_URL);
    const db = connectDatabase(proxy.url, server.context.logger);
    onTestFinished(() => db.$client.end());
    proxy.dropCommitReply(options);
    return tryImport({ ...server, context: { ...server.context, db } }, CONTENT, MEDIA);
  }

  it.each([true, false])('keeps the committed media (staysDown: %s)', async (staysDown) => {
    await importWithLostReply({ staysDown });
    expect([await server.context.db.$count(files), await countMediaFiles(server)]).toEqual([1, 1]);
  });

  it('prints the passwords once the database confirms the commit', async () => {
    expect(await importWithLostReply({ staysDown: false })).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('clinic/n-1\t'),
    });
  });

  it('says that the outcome is unknown while the database stays down', async () => {
    expect(await importWithLostReply({ staysDown: true })).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('the change may have been written'),
    });
  });
});

it('ends a long wait for a row lock with a plain message', async () => {
  await importContent(server, { organizations: CONTENT.organizations });
  const result = await server.context.db.transaction(async (tx) => {
    await tx.select().from(organizations).for('update');
    return tryImport(server, { organizations: [{ code: 'clinic', name: 'Renamed' }] });
  });
  expect(result).toMatchObject({
    exitCode: 1,
    stderr:
      'Someone else was changing the same data, so this change was not written. Run the command again.\n',
  });
});
