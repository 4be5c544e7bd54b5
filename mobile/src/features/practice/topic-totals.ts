import type { PracticeTopic } from '@sonbit/contract/practice';

export interface TopicTotals extends Omit<PracticeTopic, 'name'> {
  unseenCount: number;
}

export function sumTopics(topics: PracticeTopic[]): TopicTotals {
  const sumField = (field: Exclude<keyof PracticeTopic, 'name'>): number =>
    topics.reduce((sum, topic) => sum + topic[field], 0);
  const questionCount = sumField('questionCount');
  const correctCount = sumField('correctCount');
  const wrongCount = sumField('wrongCount');
  return { questionCount, correctCount, wrongCount, unseenCount: questionCount - correctCount - wrongCount };
}
