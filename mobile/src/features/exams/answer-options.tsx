import { type Answer, OPTION_LETTERS, type QuestionPrompt } from '@sonbit/contract/questions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SPACING } from '@/theme/tokens';

const useStyles = createStylesHook(({ colors, tints, shadows }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: tints.primary },
  letter: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  idleLetter: { boxShadow: shadows.sunken },
  selectedLetter: { backgroundColor: colors.primary },
}));

interface AnswerOptionsProps {
  question: QuestionPrompt;
  selectedIndex: Answer | undefined;
  isDisabled: boolean;
  onSelect(optionIndex: number): void;
}

export function AnswerOptions({
  question,
  selectedIndex,
  isDisabled,
  onSelect,
}: AnswerOptionsProps): ReactNode {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={question.text}>
      {question.options.map((option, index) => {
        const letter = OPTION_LETTERS[index];
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={letter}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(index)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <View style={[styles.letter, isSelected ? styles.selectedLetter : styles.idleLetter]}>
              <Text variant="strong" color={isSelected ? 'onSolid' : 'ink'} allowFontScaling={false}>
                {letter}
              </Text>
            </View>
            <Text variant={isSelected ? 'strong' : 'body'} color={isSelected ? 'primary' : 'ink'}>
              {option}
            </Text>
          </Touchable>
        );
      })}
    </Column>
  );
}
