import type { LeaveBalance } from '@sonbit/contract/leave';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Column, Divider, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress';
import { getVisibleData, QueryFallback, type QueryResult } from '@/components/query-state';
import { Text } from '@/components/text';
import { useFormatter } from '@/lib/format';
import type { Tone } from '@/theme/palettes';
import { useIsVeryNarrow } from '@/theme/use-is-narrow';

const styles = StyleSheet.create({
  figure: { flex: 1, alignItems: 'center' },
  stackedFigure: { flexDirection: 'row-reverse', alignItems: 'center', justifyContent: 'space-between' },
});

function DayFigure({ days, label, tone }: { days: number; label: string; tone: Tone }): ReactNode {
  const value = useFormatter().formatNumber(days);
  const style = useIsVeryNarrow() ? styles.stackedFigure : styles.figure;
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
      <Text variant="number" color={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" isCentered>
        {label}
      </Text>
    </View>
  );
}

function BalanceFigures({ balance }: { balance: LeaveBalance }): ReactNode {
  const { t } = useTranslation();
  const { year, grantedDays, usedDays, pendingDays, remainingDays } = balance;
  const isStacked = useIsVeryNarrow();
  const Container = isStacked ? Column : Row;
  return (
    <Card>
      <Container gap="xs" align="stretch">
        <DayFigure days={remainingDays} label={t('leave.balance.remaining')} tone="primary" />
        <Divider isVertical={!isStacked} />
        <DayFigure days={pendingDays} label={t('leave.statuses.pending')} tone="warning" />
        <Divider isVertical={!isStacked} />
        <DayFigure days={usedDays} label={t('leave.balance.used')} tone="muted" />
      </Container>
      <ProgressBar
        label={t('leave.balance.usedOrPending')}
        fraction={(usedDays + pendingDays) / grantedDays}
      />
      <Text variant="footnote">{t('leave.balance.granted', { year, count: grantedDays })}</Text>
    </Card>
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
  if (balance === null)
    return <Banner icon={Info} tone="muted" message={t('leave.balance.none', { year })} />;
  return <BalanceFigures balance={balance} />;
}
