import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Column, Divider, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useFormatter } from '@/lib/format';
import type { Tone } from '@/theme/palettes';
import { useIsVeryNarrow } from '@/theme/use-is-narrow';
import type { TopicTotals } from './topic-totals';

function Total({ count, label, tone }: { count: number; label: string; tone: Tone }): ReactNode {
  const { formatNumber } = useFormatter();
  const isStacked = useIsVeryNarrow();
  return (
    <Column accessible gap="none" align="center" isFlexible={!isStacked}>
      <Text variant="number" color={tone}>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" isCentered>
        {label}
      </Text>
    </Column>
  );
}

export function TotalsCard({ totals }: { totals: TopicTotals }): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsVeryNarrow();
  const Layout = isStacked ? Column : Row;
  return (
    <Card>
      <Layout gap="xs" align="stretch">
        <Total count={totals.correctCount} label={t('practice.right')} tone="success" />
        <Divider isVertical={!isStacked} />
        <Total count={totals.wrongCount} label={t('practice.filters.wrong')} tone="danger" />
        <Divider isVertical={!isStacked} />
        <Total count={totals.unseenCount} label={t('practice.filters.unseen')} tone="primary" />
      </Layout>
      <Text variant="caption">{t('practice.totalsHint', { count: totals.questionCount })}</Text>
    </Card>
  );
}
