import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { CardImage } from '@/features/study/card-image';
import { SPACING } from '@/theme/tokens';
import { AnswerOptions, type AnswerOptionsProps } from './answer-options';

/** A question with its picture and options, as an exam, practice and review ask it. */
export function QuestionView(props: AnswerOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { text, imageUrl, selectCount } = props.question;
  return (
    <Column>
      {imageUrl ? <CardImage key={imageUrl} url={imageUrl} label={t('questions.picture')} /> : null}
      <Column gap="sm" style={{ paddingVertical: SPACING.sm }}>
        <Text role="heading" variant="question">
          {text}
        </Text>
        {selectCount > 1 && (
          <Row>
            <Pill
              tone="primary"
              icon={ListChecks}
              label={t('questions.selectCount', { count: selectCount })}
            />
          </Row>
        )}
      </Column>
      <AnswerOptions {...props} />
    </Column>
  );
}
