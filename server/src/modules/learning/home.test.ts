import { beforeEach, expect, it } from 'vitest';
import { createMember, createStaff, type TestUser } from '../../../test/accounts';
import { buildCourse, buildMaterial, completeLessons, importCatalog } from '../../../test/learning';
import { countQueries } from '../../../test/query-count';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { getLearnHome } from './home';

const server = setUpTestServer();
let users: TestUser[];

const getHome = ({ account }) => getLearnHome(server.context, account, '2027-01-08');

beforeEach(async () => {
  const [nurse, stylist, member] = [
    await createStaff(server),
    await createStaff(server),
    await createMember(server),
  ];
  const ids = await importCatalog(server, {
    materials: [
      buildMaterial('Open'),
      buildMaterial('Assigned'),
      buildMaterial('Clinic only', { audience: nurse.organization.code }),
      buildMaterial('Salon only', { audience: stylist.organization.code }),
    ],
    courses: [buildCourse('Basics', ['Open'])],
    assignments: [{ key: 'first', ...nurse.reference, material: 'Assigned' }],
  });
  await completeLessons(member, [ids.Open]);
  users = [nurse, member, stylist];
});

it('gives each concurrent caller the home that it gets alone', async () => {
  const expectedHomes = [];
  for (const user of users) expectedHomes.push(await getHome(user));

  expect(await Promise.all(users.map(getHome))).toEqual(expectedHomes);
});

it('answers concurrent callers with one query', async () => {
  expect(await countQueries(() => Promise.all(users.map(getHome)))).toBe(1);
});
