import type { Question } from '@sonbit/contract/questions';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout';
import { Markdown } from '@/components/markdown';
import { Pill } from '@/components/pill';
import { Touchable } from '@/components/touchable';
import { MATERIAL_ICONS } from '@/features/study/material-labels';
import { openMaterial } from '@/features/study/material-links';
import { SPACING } from '@/theme/tokens';

const styles = StyleSheet.create({
  // The touch targets are taller than what they show, and supply the spacing.
  links: { marginVertical: -SPACING.sm, rowGap: 0 },
  lessonLink: { flexShrink: 1, justifyContent: 'center' },
});

interface QuestionExplanationProps {
  question: Question;
  /** A text button beside the link to the lesson. */
  action?: ReactNode;
}

/** A question's explanation, and the link to the lesson that teaches it. */
export function QuestionExplanation({
  question: { explanation, lesson },
  action,
}: QuestionExplanationProps): ReactNode {
  return (
    <>
      {explanation ? <Markdown text={explanation} /> : null}
      {lesson || action ? (
        <Row justify="space-between" isWrapping style={styles.links}>
          {lesson && (
            <Touchable
              role="link"
              feedback="fade"
              onPress={() => openMaterial(lesson.id)}
              style={styles.lessonLink}
            >
              <Pill tone="primary" icon={MATERIAL_ICONS[lesson.type]} label={lesson.title} />
            </Touchable>
          )}
          {action}
        </Row>
      ) : null}
    </>
  );
}
