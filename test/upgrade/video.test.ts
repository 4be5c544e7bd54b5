import { learningApi } from '@sonbit/contract/learning';
import { beforeEach, describe, expect, test } from 'vitest';
import { backfillPassages } from '../../server/src/modules/catalog/passage-backfill';
import { importContent } from '../../server/test/admin';
import { IDS } from './released-data';
import { setUpUpgradedServer } from './set-up-upgraded-server';

const { server, users } = setUpUpgradedServer();

const getVideo = () => users.member.call(learningApi.getMaterial, { params: { id: IDS.materials.video } });

test('the seconds before the saved position of a video count as played', async () => {
  expect(await getVideo()).toMatchObject({
    progress: { completed: false, positionSec: 125, playedRanges: [{ start: 0, end: 125 }] },
    body: { subtitles: [] },
  });
});

describe('a 200-second video that was stored as 60 seconds', () => {
  beforeEach(async () => {
    await server.context.db.$client.query('update materials set length = 60 where id = $1', [
      IDS.materials.video,
    ]);
  });

  test('gets the duration of its file', async () => {
    await backfillPassages(server.context);

    expect(await getVideo()).toMatchObject({ body: { durationSec: 200 } });
  });

  test('gets it even if an import without the file precedes the backfill', async () => {
    await importContent(server, {
      materials: [{ key: 'video', type: 'video', audience: 'public', title: 'Renamed', fieldTag: 'nursing' }],
    });
    await backfillPassages(server.context);

    expect(await getVideo()).toMatchObject({ title: 'Renamed', body: { durationSec: 200 } });
  });
});
