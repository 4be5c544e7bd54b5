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

interface QuestionState {
  index: number;
  isAnswered: boolean;
}

function countAnswered(questions: QuestionState[]): number {
  return questions.filter(({ isAnswered }) => isAnswered).length;
}

/** One segment per question, or one bar when there are too many to tell apart. */
export function AnswerProgress({ questions }: { questions: QuestionState[] }): ReactNode {
  const { t } = useTranslation();
  const answered = countAnswered(questions);
  const label = t('exams.answeredCount', { answered, count: questions.length });
  if (questions.length > MAX_SEGMENTS)
    return <ProgressBar label={label} fraction={answered / questions.length} />;
  return (
    <Row gap="xs" accessible role="img" aria-label={label}>
      {questions.map(({ index, isAnswered }) => (
        <Column key={index} isFlexible>
          <ProgressBar label={String(index + 1)} fraction={isAnswered ? 1 : 0} />
        </Column>
      ))}
    </Row>
  );
}

interface QuestionOverviewSheetProps {
  questions: QuestionState[];
  currentIndex: number;
  onSelect(questionIndex: number): void;
  onClose(): void;
  /** The submit button. */
  children: ReactNode;
}

export function QuestionOverviewSheet({
  questions,
  currentIndex,
  onSelect,
  onClose,
  children,
}: QuestionOverviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const [rangeStart, setRangeStart] = useState(currentIndex - (currentIndex % QUESTIONS_PER_RANGE));
  const ranges = questions
    .filter(({ index }) => index % QUESTIONS_PER_RANGE === 0)
    .map(({ index }) => ({
      value: index,
      label: `${index + 1}–${Math.min(index + QUESTIONS_PER_RANGE, questions.length)}`,
    }));

  return (
    <Sheet title={t('exams.allQuestions')} onClose={onClose}>
      <Text color="muted">
        {t('exams.answeredCount', { answered: countAnswered(questions), count: questions.length })}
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
