import {
  type Answer,
  listChosenIndexes,
  normalizeAnswer,
  type QuestionPrompt,
  UNANSWERED,
} from '@sonbit/contract/questions';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LabeledIcon } from '@/components/icon';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStylesHook, useTheme } from '@/theme/theme-provider';
import { RADIUS, SPACING } from '@/theme/tokens';
import { isAnswerComplete, listOptionStates, type OptionState } from './option-states';

export const MARK_STYLES = {
  correct: { icon: Check, tone: 'success' },
  wrong: { icon: X, tone: 'danger' },
} as const;

const useStyles = createStylesHook(({ colors, shadows }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderWidth: 2,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  enabledOption: { borderColor: colors.surface, boxShadow: shadows.raised },
  badge: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center' },
  radio: { borderRadius: RADIUS.full },
  checkbox: { borderRadius: SPACING.sm },
  idleBadge: { boxShadow: shadows.sunken },
}));

interface AnswerOptionProps {
  option: OptionState;
  role: 'radio' | 'checkbox';
  isDisabled: boolean;
  onPress(): void;
}

function AnswerOption({ option, role, isDisabled, onPress }: AnswerOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const { letter, text, isChosen, mark } = option;
  const choiceTone = isChosen ? 'primary' : undefined;
  const tone = mark ? MARK_STYLES[mark].tone : choiceTone;
  return (
    <Touchable
      role={role}
      aria-checked={isChosen}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.option,
        !isDisabled && styles.enabledOption,
        tone && { borderColor: colors[tone], backgroundColor: tints[tone] },
      ]}
    >
      <View style={[styles.badge, styles[role], tone ? { backgroundColor: colors[tone] } : styles.idleBadge]}>
        {mark ? (
          <LabeledIcon icon={MARK_STYLES[mark].icon} color="onSolid" label={t(`questions.marks.${mark}`)} />
        ) : (
          <Text variant="strong" color={tone ? 'onSolid' : 'ink'} allowFontScaling={false}>
            {letter}
          </Text>
        )}
      </View>
      <Text variant={tone ? 'strong' : 'body'} color={tone ?? 'ink'}>
        {mark ? `${letter}. ${text}` : text}
      </Text>
    </Touchable>
  );
}

export interface AnswerOptionsProps {
  question: QuestionPrompt;
  answer?: Answer;
  /** The indexes of the correct options. Passing them marks the options, and ends choosing. */
  revealedKey?: number[];
  /** Without it, the options cannot be chosen. */
  onAnswerChange?(answer: Answer): void;
}

export function AnswerOptions({
  question,
  answer = UNANSWERED,
  revealedKey,
  onAnswerChange,
}: AnswerOptionsProps): ReactNode {
  const isMultiple = question.selectCount > 1;
  const isReadOnly = revealedKey !== undefined || !onAnswerChange;
  const isFull = isMultiple && isAnswerComplete(question, answer);

  function pressOption({ index, isChosen }: OptionState): void {
    const otherIndexes = listChosenIndexes(answer).filter((chosenIndex) => chosenIndex !== index);
    const toggledIndexes = isChosen ? otherIndexes : [...otherIndexes, index];
    onAnswerChange?.(normalizeAnswer(question, isMultiple ? toggledIndexes : index));
  }

  return (
    <Column role={isMultiple ? 'group' : 'radiogroup'} aria-label={question.text}>
      {listOptionStates(question, answer, revealedKey).map((option) => (
        <AnswerOption
          key={option.letter}
          option={option}
          role={isMultiple ? 'checkbox' : 'radio'}
          isDisabled={isReadOnly || (isFull && !option.isChosen)}
          onPress={() => pressOption(option)}
        />
      ))}
    </Column>
  );
}
