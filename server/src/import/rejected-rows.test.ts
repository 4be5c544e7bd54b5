import { expect, it } from 'vitest';
import { tryImport } from '../../test/admin';
import { buildCourse, buildMaterial } from '../../test/learning';
import { setUpTestServer } from '../../test/set-up-test-server';

const server = setUpTestServer();

const staffReference = { organization: 'clinic', staffId: 'n-1' };
const content = {
  organizations: [{ code: 'clinic', name: 'Clinic' }],
  staff: [{ ...staffReference, displayName: 'Nurse' }],
  materials: [buildMaterial('intro', { audience: 'clinic' })],
  courses: [buildCourse('basics', ['intro'], { audience: 'clinic' })],
  assignments: [{ ...staffReference, key: 'first', course: 'basics' }],
};

it.each([
  ['an invalid organization', { organizations: [{ code: 'Clinic' }] }],
  ['an invalid staff row', { staff: [staffReference] }],
  ['a missing roster', { staff: 'missing.csv' }],
  ['an invalid material', { materials: [buildMaterial('intro', { fieldTag: 'unknown' })] }],
  ['a material with an unknown audience', { materials: [buildMaterial('intro', { audience: 'clinik' })] }],
  ['a material whose deck is missing', { materials: [buildMaterial('intro', { cards: 'missing.csv' })] }],
  ['a misspelled section', { materials: undefined, material: content.materials }],
])('does not report the rows that refer to %s', async (_, overrides) => {
  expect((await tryImport(server, { ...content, ...overrides })).stderr).toContain('Errors: 1.');
});

it('reports an unknown reference beside an unrelated error', async () => {
  const { stderr } = await tryImport(server, {
    ...content,
    materials: [buildMaterial('other', { title: '' })],
  });
  expect(stderr).toContain('courses[0].lessons[0]: No material "intro"');
});
