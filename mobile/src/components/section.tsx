import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACING } from '@/theme/tokens';
import type { Action } from './banner';
import { TextButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

// The heading is as tall as its action's touch target, which supplies most of the spacing around it.
const styles = StyleSheet.create({
  heading: {
    minHeight: SIZE.touchTarget,
    marginTop: -SPACING.xs,
    rowGap: 0,
    alignContent: 'center',
    justifyContent: 'flex-end',
    zIndex: 1,
  },
  title: { flexGrow: 1, paddingVertical: SPACING.sm },
});

interface SectionProps {
  title: string;
  /** `label` is the small heading of a settings group or a form field. */
  variant?: 'section' | 'label';
  action?: Action;
  children: ReactNode;
}

export function Section({ title, variant = 'section', action, children }: SectionProps): ReactNode {
  return (
    <Column gap={variant === 'label' ? 'sm' : 'none'}>
      <Row justify="space-between" isWrapping style={variant === 'section' && styles.heading}>
        <Text role="heading" variant={variant} style={variant === 'section' && styles.title}>
          {title}
        </Text>
        {action && <TextButton {...action} align="flex-end" />}
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}
