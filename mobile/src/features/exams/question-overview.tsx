import { type Answer, UNANSWERED } from '@sonbit/contract/questions';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '@/components/chip';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { CompactFontScale } from '@/theme/font-scale';
import { SPACING } from '@/theme/tokens';

const MAX_SEGMENTS = 30;
const QUESTIONS_PER_RANGE = 100;

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACING.xs },
  cell: { minWidth: '20%', padding: SPACING.xs },
});

function toQuestionStates(answers: Answer[]): { index: number; isAnswered: boolean }[] {
  return answers.map((answer, index) => ({ index, isAnswered: answer !== UNANSWERED }));
}

export function countAnswered(answers: Answer[]): number {
  return answers.filter((answer) => answer !== UNANSWERED).length;
}

/** One segment per question, or one bar when there are too many to tell apart. */
export function AnswerProgress({ answers }: { answers: Answer[] }): ReactNode {
  const { t } = useTranslation();
  const answered = countAnswered(answers);
  const label = t('exams.answeredCount', { answered, count: answers.length });
  if (answers.length > MAX_SEGMENTS)
    return <ProgressBar label={label} fraction={answered / answers.length} />;
  return (
    <Row gap="xs" accessible role="img" aria-label={label}>
      {toQuestionStates(answers).map(({ index, isAnswered }) => (
        <Column key={index} isFlexible>
          <ProgressBar label={String(index + 1)} fraction={isAnswered ? 1 : 0} />
        </Column>
      ))}
    </Row>
  );
}

interface QuestionOverviewSheetProps {
  answers: Answer[];
  currentIndex: number;
  onSelect(questionIndex: number): void;
  onClose(): void;
  /** The submit button. */
  children: ReactNode;
}

export function QuestionOverviewSheet({
  answers,
  currentIndex,
  onSelect,
  onClose,
  children,
}: QuestionOverviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const [rangeStart, setRangeStart] = useState(currentIndex - (currentIndex % QUESTIONS_PER_RANGE));
  const questions = toQuestionStates(answers);
  const ranges = questions
    .filter(({ index }) => index % QUESTIONS_PER_RANGE === 0)
    .map(({ index }) => ({
      value: index,
      label: `${index + 1}–${Math.min(index + QUESTIONS_PER_RANGE, answers.length)}`,
    }));

  return (
    <Sheet title={t('exams.allQuestions')} onClose={onClose}>
      <Text color="muted">
        {t('exams.answeredCount', { answered: countAnswered(answers), count: answers.length })}
      </Text>
      {ranges.length > 1 && (
        <ChipGroup
          label={t('exams.allQuestions')}
          options={ranges}
          value={rangeStart}
          onChange={setRangeStart}
        />
      )}
      <CompactFontScale>
        <Row gap="none" isWrapping style={styles.grid}>
          {questions.slice(rangeStart, rangeStart + QUESTIONS_PER_RANGE).map(({ index, isAnswered }) => (
            <View key={index} style={styles.cell}>
              <Chip
                label={String(index + 1)}
                accessibleName={t(isAnswered ? 'exams.questionAnswered' : 'exams.questionUnanswered', {
                  number: index + 1,
                })}
                isSelected={isAnswered}
                onPress={() => onSelect(index)}
              />
            </View>
          ))}
        </Row>
      </CompactFontScale>
      {children}
    </Sheet>
  );
}
