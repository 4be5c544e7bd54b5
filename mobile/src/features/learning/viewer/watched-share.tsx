import type { Material } from '@sonbit/contract/learning';
import { VIDEO_COMPLETION_PERCENT } from '@sonbit/contract/video-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress';
import { Text } from '@/components/text';
import { joinCaption } from '@/lib/format';
import { UpNextButton } from './up-next';

export function WatchedShare({
  material,
  percent,
}: {
  material: Material<'video'>;
  percent: number;
}): ReactNode {
  const { t } = useTranslation();
  const isCompleted = material.progress?.completed;
  const status = isCompleted
    ? t('learning.lessonComplete')
    : t('files.completesAt', { percent: VIDEO_COMPLETION_PERCENT });
  return (
    <Row>
      <Column gap="sm" isFlexible>
        <Row justify="space-between">
          <Text variant="caption">{t('files.watched')}</Text>
          <Text variant="caption">{joinCaption(`${percent}%`, status)}</Text>
        </Row>
        <ProgressBar
          label={t('files.watched')}
          tone={isCompleted ? 'success' : 'primary'}
          fraction={percent / 100}
        />
      </Column>
      {isCompleted && <UpNextButton material={material} />}
    </Row>
  );
}
