import { type Answer, type Question, UNANSWERED } from '@sonbit/contract/questions';
import Minus from 'lucide-react-native/icons/minus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { LabeledIcon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { CardImage } from '@/features/study/card-image';
import { MARK_STYLES } from './answer-options';
import { listOptionStates } from './option-states';
import { QuestionExplanation } from './question-explanation';

const LINE_STYLES = {
  ...MARK_STYLES,
  unanswered: { icon: Minus, tone: 'muted' },
  late: { icon: TimerOff, tone: 'warning' },
} as const;

export interface QuestionResult {
  number: number;
  question: Question;
  answer: Answer;
  isCorrect: boolean;
  isKeyCorrected?: boolean;
  /** The last choice reached the server after the exam had ended, so `answer` is an earlier one. */
  isAnswerLate?: boolean;
}

function AnswerLine({ kind, text }: { kind: keyof typeof LINE_STYLES; text: string }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = LINE_STYLES[kind];
  const label = t(kind === 'correct' ? 'questions.marks.correct' : 'questions.marks.wrong');
  return (
    <Row gap="sm">
      <LabeledIcon icon={icon} color={tone} size={17} label={label} />
      <Text variant="strong" color={tone}>
        {text}
      </Text>
    </Row>
  );
}

/** The wrongly chosen options, then the correct ones. Without an answer key, the choice is marked as a whole. */
function MarkedOptions({ result: { question, answer, isCorrect } }: { result: QuestionResult }): ReactNode {
  const options = listOptionStates(question, answer, question.answerIndexes);
  if (!question.answerIndexes) {
    const chosenTexts = options.filter(({ isChosen }) => isChosen).map(({ text }) => text);
    return (
      chosenTexts.length > 0 && (
        <AnswerLine kind={isCorrect ? 'correct' : 'wrong'} text={chosenTexts.join('\n')} />
      )
    );
  }
  return (['wrong', 'correct'] as const).flatMap((kind) =>
    options
      .filter(({ mark }) => mark === kind)
      .map(({ letter, text }) => <AnswerLine key={letter} kind={kind} text={text} />),
  );
}

/** An answered question in the result of an exam or a practice round. */
export function QuestionResultCard({ result }: { result: QuestionResult }): ReactNode {
  const { t } = useTranslation();
  const { number, question, answer, isKeyCorrected, isAnswerLate } = result;
  return (
    <Card>
      {isKeyCorrected && (
        <Row>
          <Pill tone="warning" icon={PencilLine} label={t('questions.corrected')} />
        </Row>
      )}
      <Text variant="strong">{`${number}. ${question.text}`}</Text>
      {question.imageUrl ? (
        <CardImage key={question.imageUrl} url={question.imageUrl} label={t('questions.picture')} />
      ) : null}
      {isAnswerLate && <AnswerLine kind="late" text={t('questions.lateAnswer')} />}
      {answer === UNANSWERED && !isAnswerLate && (
        <AnswerLine kind="unanswered" text={t('questions.notAnswered')} />
      )}
      <MarkedOptions result={result} />
      <QuestionExplanation question={question} />
    </Card>
  );
}
