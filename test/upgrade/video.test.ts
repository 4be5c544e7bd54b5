import { learningApi } from '@sonbit/contract/learning';
import { expect, test } from 'vitest';
import { IDS } from './released-data';
import { setUpUpgradedServer } from './set-up-upgraded-server';

const { users } = setUpUpgradedServer();

test('the seconds before the saved position of a video count as played', async () => {
  const params = { id: IDS.materials.video };

  expect(await users.member.call(learningApi.getMaterial, { params })).toMatchObject({
    progress: { completed: false, positionSec: 125, playedRanges: [{ start: 0, end: 125 }] },
    body: { subtitles: [] },
  });
});
