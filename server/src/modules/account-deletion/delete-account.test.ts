import { randomUUID } from 'node:crypto';
import { authApi } from '@sonbit/contract/auth';
import { examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { notesApi } from '@sonbit/contract/notes';
import { reviewApi } from '@sonbit/contract/review';
import { describe, expect, it } from 'vitest';
import { createMember, createStaff } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { countMediaFiles, createPdfOfSize, sendUpload } from '../../../test/files';
import { buildExam, importUnlockedExam } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { TEST_START_TIME } from '../../../test/test-clock';

const server = setUpTestServer();

async function deleteAccount(user, password = user.password) {
  return getOutcome(await user.send(authApi.deleteAccount, { body: { password } }));
}

async function findTablesContaining(text) {
  const pool = server.context.db.$client;
  const { rows: tables } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const selections = tables.map(
    ({ tablename }) =>
      `select '${tablename}' as name from "${tablename}" whole_row where whole_row::text like $1`,
  );
  const { rows } = await pool.query(selections.join(' union '), [`%${text}%`]);
  return rows.map(({ name }) => name);
}

describe('DELETE /me', () => {
  it('removes the account’s rows from every table', async () => {
    const member = await createMember(server);
    const ids = await importUnlockedExam(server, member, buildExam(1));
    await member.call(examsApi.startAttempt, { params: { id: ids.exam } });
    await member.call(learningApi.reportStudyTime, { body: { seconds: 60 } });
    const note = await member.call(notesApi.saveNote, {
      params: { id: randomUUID() },
      body: { text: 'Private', updatedAt: TEST_START_TIME },
    });
    await member.call(reviewApi.markForReview, { body: { sourceType: 'note', sourceId: note.id } });
    expect(await findTablesContaining(member.account.id)).toContain('notes');

    expect(await deleteAccount(member)).toBe('204');
    expect(await findTablesContaining(member.account.id)).toEqual([]);
  });

  it('removes the bytes of the account’s uploads, and no others', async () => {
    const [member, otherMember] = [await createMember(server), await createMember(server)];
    await sendUpload(member, createPdfOfSize(100));
    await sendUpload(otherMember, createPdfOfSize(100));
    await deleteAccount(member);
    expect(await countMediaFiles(server)).toBe(1);
  });

  it('frees the e-mail address', async () => {
    const member = await createMember(server);
    await deleteAccount(member);
    const body = { email: member.account.email, password: member.password, displayName: 'Returning Member' };
    expect(getOutcome(await server.anonymous.send(authApi.signUp, { body }))).toBe('201');
  });

  it('does not reset the count of wrong codes for the e-mail address', async () => {
    const member = await createMember(server, { verified: false });
    const request = { body: { code: '000000' } };
    for (let attempt = 0; attempt < 10; attempt++) await member.send(authApi.verifyEmail, request);
    await deleteAccount(member);
    const newMember = await createMember(server, { email: member.account.email, verified: false });
    expect(getOutcome(await newMember.send(authApi.verifyEmail, request))).toBe('429 too_many_code_attempts');
  });

  it('keeps the account when the password is wrong', async () => {
    const member = await createMember(server);
    expect(await deleteAccount(member, 'wrong')).toBe('400 wrong_password');
    expect(getOutcome(await member.send(authApi.getAccount))).toBe('200');
  });

  it('is not available to staff', async () => {
    expect(await deleteAccount(await createStaff(server))).toBe('403 account_type');
  });
});
