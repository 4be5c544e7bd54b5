import { examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { expect, it } from 'vitest';
import { createMember } from '../../test/accounts';
import { tryImport } from '../../test/admin';
import {
  buildCourse,
  buildExam,
  buildMaterial,
  importCatalog,
  importUnlockedExam,
} from '../../test/learning';
import { setUpTestServer } from '../../test/set-up-test-server';

const server = setUpTestServer();
const archivedCard = { title: 'Old', text: 'Old text', archived: true };
const archivedQuestion = { text: 'Old?', options: ['Yes', 'No'], answerIndex: 0, archived: true };

it('leaves an archived card out of its deck', async () => {
  const member = await createMember(server);
  const cards = [archivedCard, { title: 'New', text: 'New text' }];
  const ids = await importCatalog(server, { materials: [buildMaterial('Deck', { cards })] });
  expect(await member.call(learningApi.getMaterial, { params: { id: ids.Deck } })).toMatchObject({
    length: 1,
    body: { cards: [{ title: 'New' }] },
  });
});

it('leaves an archived question out of its exam', async () => {
  const member = await createMember(server);
  const questions = [archivedQuestion, { text: 'New?', options: ['Yes', 'No'], answerIndex: 0 }];
  const ids = await importUnlockedExam(server, member, buildExam(0, { questions }));
  const attempt = await member.call(examsApi.startAttempt, { params: { id: ids.exam } });
  expect(attempt.questions).toMatchObject([{ text: 'New?' }]);
});

it('rejects a deck whose cards are all archived', async () => {
  const { stderr } = await tryImport(server, {
    materials: [buildMaterial('Deck', { cards: [archivedCard] })],
  });
  expect(stderr).toContain('cards: Every card is archived');
});

it('rejects an exam whose questions are all archived', async () => {
  const exam = buildExam(0, { questions: [archivedQuestion] });
  const { stderr } = await tryImport(server, {
    materials: [buildMaterial('Intro')],
    courses: [buildCourse('Basics', ['Intro'], { exam })],
  });
  expect(stderr).toContain('exam.questions: Every question is archived');
});
