import { authApi } from '@sonbit/contract/auth';
import { trainingApi } from '@sonbit/contract/training';
import { files } from '@sonbit/server/modules/files/tables';
import { createMember } from '@sonbit/server/test/accounts';
import { dumpRows } from '@sonbit/server/test/database-dump';
import { countMediaFiles } from '@sonbit/server/test/files';
import { setUpTestServer } from '@sonbit/server/test/set-up-test-server';
import { expect, it } from 'vitest';
import { createOwners } from './owners';

const server = setUpTestServer();

async function deletePopulatedMember() {
  const { member, rows } = await createOwners(server);
  await member.call(authApi.deleteAccount, { body: { password: member.password } });
  return rows;
}

it('leaves no row that names the member', async () => {
  const { memberAccount } = await deletePopulatedMember();
  const lines = await dumpRows(server.context.db);
  expect(
    lines.filter((line) => line.includes(memberAccount.id) || line.includes(memberAccount.email)),
  ).toEqual([]);
});

it('leaves no media file without a row', async () => {
  await deletePopulatedMember();
  expect(await countMediaFiles(server)).toBe(await server.context.db.$count(files));
});

it('frees the member’s seat', async () => {
  const { program } = await deletePopulatedMember();
  const { sessions } = await (await createMember(server)).call(trainingApi.getProgram, { params: program });
  expect(sessions.map(({ booked }) => booked)).toEqual([0, 0]);
});
