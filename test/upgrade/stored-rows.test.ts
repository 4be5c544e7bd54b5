import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import type { ApiClient } from '../../server/test/api-client';
import { IDS } from './released-data';
import { setUpUpgradedServer } from './set-up-upgraded-server';

const { server, users } = setUpUpgradedServer();

function sendGet({ headers }: ApiClient, url: string) {
  return server.app.inject({ url, headers });
}

async function countItemsByPath(client: ApiClient, paths: string[]) {
  const itemCounts: Record<string, number> = {};
  for (const path of paths) itemCounts[path] = (await sendGet(client, path)).json().items?.length;
  return itemCounts;
}

test('every list of a member holds its rows', async () => {
  const expected = {
    '/materials': 4,
    '/courses': 2,
    [`/exams/${IDS.exams.finished}/attempts`]: 4,
    '/notes': 6,
    '/review-items': 5,
    '/programs': 1,
    '/bookings': 5,
    '/work-history': 2,
    '/skills': 2,
    '/qualifications': 4,
    '/jobs': 1,
    '/applications': 2,
    '/alerts': 10,
  };

  expect(await countItemsByPath(users.member, Object.keys(expected))).toEqual(expected);
});

test('every list of a staff member holds its rows', async () => {
  const expected = {
    '/materials': 5,
    '/courses': 3,
    '/leave-balances': 1,
    '/leave-requests': 6,
    '/documents': 1,
    '/conduct-records': 1,
    '/missions': 2,
    '/feedback': 1,
    '/reports': 1,
  };

  expect(await countItemsByPath(users.staff, Object.keys(expected))).toEqual(expected);
});

test('study time and totals are kept', async () => {
  const progress = (await sendGet(users.member, '/progress')).json();

  expect(progress).toMatchObject({ coursesCompleted: 1, examsPassed: 1 });
  expect(progress.weeks.at(-1)).toMatchObject({ weekStart: '2027-01-04', minutes: 10 });
});

test('files are served with their stored bytes', async () => {
  const { document, handout, staffPhoto } = IDS.files;
  const readersByFileId = { [document]: users.member, [handout]: users.member, [staffPhoto]: users.staff };

  for (const [id, reader] of Object.entries(readersByFileId)) {
    const expected = await readFile(new URL(`fixture/media/${id.slice(0, 2)}/${id}`, import.meta.url));
    expect((await sendGet(reader, `/files/${id}`)).rawPayload).toEqual(expected);
  }
});
