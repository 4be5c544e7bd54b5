import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { createMember } from '../../../test/accounts';
import { runAdmin } from '../../../test/admin';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { bookSession, importWorkshop } from '../../../test/training';
import { accounts } from '../../modules/auth/tables';

const server = setUpTestServer();
const DISPLAY_NAME = '김\u001b[2J\u009b\u202e하나';
let bookingId: string;

beforeEach(async () => {
  const member = await createMember(server);
  bookingId = (await bookSession(member, await importWorkshop(server))).id;
  await server.context.db
    .update(accounts)
    .set({ displayName: DISPLAY_NAME })
    .where(eq(accounts.id, member.account.id));
});

it.each(['list booking', 'list booking --json', 'show booking ID', 'show booking ID --json'])(
  'escapes control and direction characters in "%s"',
  async (command) => {
    const { stdout } = await runAdmin(server, command.replace('ID', bookingId).split(' '));
    expect(stdout).toContain('\\u202e하나');
    expect(stdout.replaceAll('\n', '')).not.toMatch(/[\p{Cc}\p{Bidi_Control}]/u);
  },
);

it('keeps the exact text for a program that parses --json', async () => {
  const { stdout } = await runAdmin(server, ['list', 'booking', '--json']);
  expect(JSON.stringify(JSON.parse(stdout))).toContain(JSON.stringify(DISPLAY_NAME).slice(1, -1));
});
