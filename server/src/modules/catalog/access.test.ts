import { randomUUID } from 'node:crypto';
import { examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { notesApi } from '@sonbit/contract/notes';
import { reviewApi } from '@sonbit/contract/review';
import { describe, expect, it } from 'vitest';
import { createMember, createOperator, createOrganization, createStaff } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { createImage, readTestVideo } from '../../../test/files';
import { buildCourse, buildExam, buildMaterial, buildVideo, importCatalog } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { organizations } from '../auth/tables';

const server = setUpTestServer();
const ENDPOINTS = [learningApi, examsApi, notesApi, reviewApi].flatMap(Object.values);

async function getDistinctOutcomes(requests) {
  return [...new Set((await Promise.all(requests)).map(getOutcome))];
}

/** Imports a course with one file of each kind, and reads the file URLs as `reader`. */
async function importCourse(reader, { audience = 'public', requiresVerified = false } = {}) {
  const cards = [{ title: 'Card', text: 'Text', picture: 'picture.png' }];
  const ids = await importCatalog(
    server,
    {
      materials: [
        buildMaterial('Deck', { audience, requiresVerified, cards }),
        buildVideo('Clip', { audience, requiresVerified }),
      ],
      courses: [
        buildCourse('Course', ['Deck', 'Clip'], { audience, cover: 'cover.png', exam: buildExam(1) }),
      ],
    },
    {
      'picture.png': await createImage(),
      'cover.png': await createImage({ width: 50 }),
      'video.mp4': await readTestVideo(),
    },
  );
  const [card] = (await reader.call(learningApi.getMaterial, { params: { id: ids.Deck } })).body.cards;
  const { file } = (await reader.call(learningApi.getMaterial, { params: { id: ids.Clip } })).body;
  const { coverUrl } = await reader.call(learningApi.getCourse, { params: { id: ids.Course } });
  return { ids: { ...ids, card: card.id }, lessonUrls: [card.imageUrl, file.url], coverUrl };
}

function sendMaterialRequests(user, ids) {
  return [
    user.send(learningApi.getMaterial, { params: { id: ids.Deck } }),
    user.send(learningApi.saveProgress, { params: { id: ids.Deck }, body: { completed: true } }),
    user.send(reviewApi.markForReview, { body: { sourceType: 'card', sourceId: ids.card } }),
    user.send(reviewApi.markForReview, { body: { sourceType: 'card', sourceId: ids.Clip } }),
  ];
}

function sendFileRequests({ headers }, urls) {
  return urls.map((url) => server.app.inject({ url, headers }));
}

describe('every learning, exam, note and review route', () => {
  async function createStaffWithoutFlags() {
    return createStaff(server, { organization: await createOrganization(server, { featureFlags: {} }) });
  }

  it.each([
    ['a signed-out client', async () => server.anonymous, '401 unauthenticated'],
    ['an operator', () => createOperator(server), '403 account_type'],
    ['staff without the learning flag', createStaffWithoutFlags, '403 feature_flag'],
  ])('rejects %s', async (_, createClient, expectedOutcome) => {
    const client = await createClient();
    const requests = ENDPOINTS.map((endpoint) => client.send(endpoint, { params: { id: randomUUID() } }));
    expect(await getDistinctOutcomes(requests)).toEqual([expectedOutcome]);
  });
});

describe('content that requires verification', () => {
  it('stays in an unverified member’s list, without its body', async () => {
    await importCatalog(server, { materials: [buildMaterial('Deck', { requiresVerified: true })] });
    const member = await createMember(server, { verified: false });
    const { items } = await member.call(learningApi.listMaterials);
    expect(items).toMatchObject([{ title: 'Deck', requiresVerified: true }]);
    expect(items[0]).not.toHaveProperty('body');
  });

  it('cannot be read, completed or marked by an unverified member', async () => {
    const { ids } = await importCourse(await createMember(server), { requiresVerified: true });
    const member = await createMember(server, { verified: false });
    expect(await getDistinctOutcomes(sendMaterialRequests(member, ids))).toEqual([
      '403 verification_required',
    ]);
  });

  it('hides its files from an unverified member', async () => {
    const { lessonUrls } = await importCourse(await createMember(server), { requiresVerified: true });
    const member = await createMember(server, { verified: false });
    expect(await getDistinctOutcomes(sendFileRequests(member, lessonUrls))).toEqual(['404 not_found']);
  });
});

describe('an organization’s content', () => {
  async function importOrganizationCourse() {
    const staff = await createStaff(server);
    const { ids, lessonUrls, coverUrl } = await importCourse(staff, { audience: staff.organization.code });
    return { staff, ids, fileUrls: [...lessonUrls, coverUrl] };
  }

  it('serves its files to its staff until the learning flag is turned off', async () => {
    const { staff, fileUrls } = await importOrganizationCourse();
    expect(await getDistinctOutcomes(sendFileRequests(staff, fileUrls))).toEqual(['200']);
    await server.context.db.update(organizations).set({ featureFlags: {} });
    expect(await getDistinctOutcomes(sendFileRequests(staff, fileUrls))).toEqual(['404 not_found']);
  });

  describe.each([
    ['a member', createMember],
    ['another organization’s staff', createStaff],
  ])('for %s', (_, createUser) => {
    it('is in no list', async () => {
      await importOrganizationCourse();
      const user = await createUser(server);
      expect(await user.call(learningApi.getHome)).toMatchObject({ courses: [], materials: [] });
      expect(await user.call(learningApi.listMaterials)).toMatchObject({ items: [] });
      expect(await user.call(learningApi.listCourses)).toMatchObject({ items: [] });
    });

    it('is not found by id', async () => {
      const { ids, fileUrls } = await importOrganizationCourse();
      const user = await createUser(server);
      const note = { text: 'Note', updatedAt: server.clock.now(), materialId: ids.Deck };
      const requests = [
        ...sendMaterialRequests(user, ids),
        ...sendFileRequests(user, fileUrls),
        user.send(learningApi.getCourse, { params: { id: ids.Course } }),
        user.send(examsApi.startAttempt, { params: { id: ids.exam } }),
        user.send(notesApi.saveNote, { params: { id: randomUUID() }, body: note }),
      ];
      expect(await getDistinctOutcomes(requests)).toEqual(['404 not_found']);
    });
  });
});
