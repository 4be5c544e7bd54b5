import { randomUUID } from 'node:crypto';
import { authApi } from '@sonbit/contract/auth';
import { filesApi } from '@sonbit/contract/files';
import { notesApi } from '@sonbit/contract/notes';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createMember } from '../../../test/accounts';
import { createApiClient, getOutcome } from '../../../test/api-client';
import { createPdfOfSize, sendUpload } from '../../../test/files';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { getLatestCode } from '../../../test/smtp-server';
import { TEST_START_TIME } from '../../../test/test-clock';

const server = setUpTestServer();
const noteInput = {
  params: { id: randomUUID() },
  body: { text: 'confidential', updatedAt: TEST_START_TIME },
};

function getLog() {
  return server.logLines.join('');
}

describe('the log', () => {
  it('holds no password, code or token', async () => {
    const body = { email: 'new@example.com', password: 'quiet harbor lantern', displayName: 'New Member' };
    const { token } = await server.anonymous.call(authApi.signUp, { body });
    const code = getLatestCode(server.mails, body.email);
    await createApiClient(server.app, token).call(authApi.verifyEmail, { body: { code } });
    expect(getLog()).toContain(authApi.verifyEmail.path);
    expect(getLog()).not.toMatch(new RegExp(`${body.password}|${token}|[" ]${code}\\b`));
  });

  it('holds no password from a body that is not valid JSON', async () => {
    const response = await server.anonymous.send(
      authApi.signInMember,
      { body: '{"password": lantern}' },
      { 'content-type': 'application/json' },
    );
    expect(getOutcome(response)).toBe('400 malformed_request');
    expect(getLog()).not.toContain('lantern');
  });

  it('holds no file signature', async () => {
    const member = await createMember(server);
    const { id } = (await sendUpload(member, createPdfOfSize(100))).json();
    const { url } = await member.call(filesApi.createSignedUrl, { params: { id } });
    await server.app.inject(url);
    await server.app.inject(url.replace('/files/', '/unknown-route/'));
    expect(getLog()).not.toContain(new URL(url).searchParams.get('signature'));
  });

  it('holds no note or search text', async () => {
    const member = await createMember(server);
    await member.call(notesApi.saveNote, noteInput);
    await member.call(notesApi.listNotes, { query: { q: 'confidential' } });
    expect(getLog()).not.toContain('confidential');
  });

  it('holds a database error without the note text that caused it', async () => {
    const pool = server.context.db.$client;
    await pool.query('alter table notes add constraint reject_every_note check (false)');
    onTestFinished(() => pool.query('alter table notes drop constraint reject_every_note'));
    const member = await createMember(server);
    expect(getOutcome(await member.send(notesApi.saveNote, noteInput))).toBe('500 internal_error');
    expect(getLog()).toContain('reject_every_note');
    expect(getLog()).not.toContain('confidential');
  });
});
