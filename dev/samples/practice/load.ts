import { practiceApi } from '@sonbit/contract/practice';
import { buildWrongAnswer, getCourseId } from '../learning/catalog-lookup';
import type { SampleContext } from '../sample-context';

const ROUNDS = [
  { day: -3, topic: 'Anatomy', limit: 12, wrongQuestionIndexes: [8] },
  { day: -2, topic: 'Skin types', limit: 10, wrongQuestionIndexes: [3, 5, 7] },
  { day: -1, topic: 'UV light', limit: 10, wrongQuestionIndexes: [0, 2, 4, 5, 6, 8] },
];

export default async function loadPracticeSamples(samples: SampleContext): Promise<void> {
  const params = { id: await getCourseId(samples.appContext, 'skin-care-foundations') };
  for (const { day, topic, limit, wrongQuestionIndexes } of ROUNDS) {
    samples.setDay(day, '21:30');
    const api = await samples.signIn('member');
    const query = { topic: samples.translate(topic), limit };
    const { items } = await api.call(practiceApi.listQuestions, { params, query });
    for (const [index, question] of items.entries()) {
      const answer = wrongQuestionIndexes.includes(index)
        ? buildWrongAnswer(question)
        : question.answerIndexes;
      await api.call(practiceApi.saveAnswer, { body: { questionId: question.id, answer } });
    }
  }
}
