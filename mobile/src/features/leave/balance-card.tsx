import type { LeaveBalance } from '@sonbit/contract/leave';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Column, Divider, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress';
import { getVisibleData, QueryFallback, type QueryResult } from '@/components/query-state';
import { Text } from '@/components/text';
import { useFormatter } from '@/lib/format';
import type { Tone } from '@/theme/palettes';

function DayFigure({ days, label, tone }: { days: number; label: string; tone: Tone }): ReactNode {
  const value = useFormatter().formatNumber(days);
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} gap="none" align="center" isFlexible>
      <Text variant="number" color={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" isCentered>
        {label}
      </Text>
    </Column>
  );
}

function BalanceFigures({ balance }: { balance: LeaveBalance }): ReactNode {
  const { t } = useTranslation();
  const { year, grantedDays, usedDays, pendingDays, remainingDays } = balance;
  return (
    <>
      <Row gap="xs" align="stretch">
        <DayFigure days={remainingDays} label={t('leave.balance.remaining')} tone="primary" />
        <Divider isVertical />
        <DayFigure days={pendingDays} label={t('leave.statuses.pending')} tone="warning" />
        <Divider isVertical />
        <DayFigure days={usedDays} label={t('leave.balance.used')} tone="muted" />
      </Row>
      <ProgressBar
        label={t('leave.balance.usedOrPending')}
        fraction={(usedDays + pendingDays) / grantedDays}
      />
      <Text variant="footnote">{t('leave.balance.granted', { year, count: grantedDays })}</Text>
    </>
  );
}

export function BalanceCard({
  year,
  query,
}: {
  year: number;
  query: QueryResult<LeaveBalance | null>;
}): ReactNode {
  const { t } = useTranslation();
  const balance = getVisibleData(query);
  if (balance === undefined) return <QueryFallback query={query} skeleton={['card']} />;
  return (
    <Card>
      {balance ? (
        <BalanceFigures balance={balance} />
      ) : (
        <Text color="muted">{t('leave.balance.none', { year })}</Text>
      )}
    </Card>
  );
}
