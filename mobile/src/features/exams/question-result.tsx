import type { GradedAttempt, GradedQuestion } from '@sonbit/contract/exams';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { LabeledIcon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';

const ANSWER_STYLES = {
  correct: { icon: Check, color: 'success' },
  wrong: { icon: X, color: 'danger' },
  unanswered: { icon: Minus, color: 'muted' },
} as const;

interface QuestionResult extends GradedQuestion {
  number: number;
  chosenOption: string | undefined;
  isCorrect: boolean;
}

export function listQuestionResults({ questions, answers }: GradedAttempt): QuestionResult[] {
  return questions.map((question, index) => ({
    ...question,
    number: index + 1,
    chosenOption: question.options.find((_, optionIndex) => optionIndex === answers[index]),
    isCorrect: question.correct,
  }));
}

interface AnswerLineProps {
  kind: keyof typeof ANSWER_STYLES;
  text: string | undefined;
}

function AnswerLine({ kind, text }: AnswerLineProps): ReactNode {
  const { t } = useTranslation();
  const { icon, color } = ANSWER_STYLES[kind];
  const label = t(kind === 'correct' ? 'exams.correctAnswer' : 'exams.yourAnswer');
  return (
    <Row gap="sm">
      <LabeledIcon icon={icon} color={color} size={17} label={label} />
      <Text variant="strong" color={color}>
        {text}
      </Text>
    </Row>
  );
}

export function QuestionResultCard({ result }: { result: QuestionResult }): ReactNode {
  const { t } = useTranslation();
  const { number, text, options, answerIndex, explanation, chosenOption, isCorrect } = result;
  return (
    <Card>
      <Text variant="strong">{`${number}. ${text}`}</Text>
      {!isCorrect && (
        <AnswerLine
          kind={chosenOption ? 'wrong' : 'unanswered'}
          text={chosenOption ?? t('exams.notAnswered')}
        />
      )}
      {answerIndex !== undefined && <AnswerLine kind="correct" text={options[answerIndex]} />}
      {explanation ? <Text variant="caption">{explanation}</Text> : null}
    </Card>
  );
}
