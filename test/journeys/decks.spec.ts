import { randomUUID } from 'node:crypto';
import { learningApi } from '@sonbit/contract/learning';
import { notesApi } from '@sonbit/contract/notes';
import { createMember } from '@sonbit/server/test/accounts';
import { createImage } from '@sonbit/server/test/files';
import { buildCards, buildCourse, buildMaterial, importCatalog } from '@sonbit/server/test/learning';
import { expect, test } from '../support/fixtures';
import { getServerProgress } from '../support/lessons';

const CARDS = buildCards('Deck', 250).with(0, { title: 'Tray', text: 'A packed tray', picture: 'tray.png' });

async function importDeck(server, cards = CARDS) {
  const content = {
    materials: [buildMaterial('Deck', { type: 'card', cards })],
    courses: [buildCourse('Basics', ['Deck'])],
  };
  return importCatalog(server, content, { 'tray.png': await createImage() });
}

test('a card’s picture enlarges on a tap', async ({ app, server }) => {
  const ids = await importDeck(server, CARDS.slice(0, 2));
  await app.open(`/materials/${ids.Deck}`, await createMember(server));

  await app.pressButton('Enlarge the picture');

  await expect(app.getByRole('heading', 'Picture')).toBeVisible();
});

test('a jump to the last card completes nothing', async ({ app, server }) => {
  const ids = await importDeck(server);
  const member = await createMember(server);
  await app.open(`/materials/${ids.Deck}`, member);

  await app.pressButton(/^All cards/);
  await app.page.getByLabel('Card, 1 to 250').fill('247');
  await app.pressButton('Go');
  await app.pressButton('All cards · 247 / 250');
  await app.pressButton('250 Deck card 250');

  await expect(app.getText('Deck text 250')).toBeVisible();
  await expect
    .poll(() => getServerProgress(member, ids.Deck))
    .toMatchObject({ pageIndex: 249, completed: false });
});

test('a note opens at its card after the cached deck is reordered', async ({ app, server }) => {
  const { Deck: materialId } = await importDeck(server);
  const member = await createMember(server);
  const { body } = await member.call(learningApi.getMaterial, { params: { id: materialId } });
  const note = {
    text: 'Ask about this',
    materialId,
    cardId: body.cards[4].id,
    position: 4,
    updatedAt: server.clock.now().toISOString(),
  };
  await member.call(notesApi.saveNote, { params: { id: randomUUID() }, body: note });
  await app.open('/notes', member);
  await app.pressButton(/^Ask about this/);
  await expect(app.getText('5 / 250')).toBeVisible();
  await app.pressButton('Back');

  await importDeck(server, CARDS.toReversed());
  await app.pressButton(/^Ask about this/);

  await expect(app.getText('246 / 250')).toBeVisible();
  await expect(app.getText('Deck text 5')).toBeVisible();
});

test('opening a course caches every page of its deck', async ({ app, server }) => {
  const ids = await importDeck(server);
  await app.open(`/courses/${ids.Basics}`, await createMember(server));
  await expect.poll(() => app.readStoredData()).toContain('Deck text 250');
  await app.goOffline();

  await app.pressButton('Start the course');
  await app.pressButton(/^All cards/);
  await app.page.getByLabel('Card, 1 to 250').fill('150');
  await app.pressButton('Go');

  await expect(app.getText('Deck text 150')).toBeVisible();
});
