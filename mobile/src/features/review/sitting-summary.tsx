import { addDaysToDate } from '@sonbit/contract/dates';
import { reviewApi } from '@sonbit/contract/review';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { NumberCard, NumberCardRow } from '@/components/number-card';
import { NotificationPermissionBanner } from '@/features/alerts/notification-permission-banner';
import { useApiQuery } from '@/lib/api/use-api-query';
import { getLocalToday } from '@/lib/clock';
import { useFormatter } from '@/lib/format';
import { countGrades, type Sitting } from './sitting';

function NothingDueState(): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useFormatter();
  const nextDay = useApiQuery(reviewApi.getSchedule, {}).data?.upcoming[0];

  function getMessage(): string {
    if (!nextDay) return t('review.emptyHint');
    const isTomorrow = nextDay.dueDate === addDaysToDate(getLocalToday(), 1);
    return t(isTomorrow ? 'review.nextTomorrow' : 'review.nextOnDate', {
      count: nextDay.itemCount,
      date: formatDateWithWeekday(nextDay.dueDate),
    });
  }

  return (
    <>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('review.finished')}
        message={getMessage()}
        action={{ label: t('learning.browseMaterials'), onPress: () => router.replace('/materials') }}
      />
      {nextDay && <NotificationPermissionBanner message={t('review.reminderOffer')} />}
    </>
  );
}

interface SittingSummaryProps {
  sitting: Sitting;
  dueCount: number;
  onContinue(): void;
}

export function SittingSummary({ sitting, dueCount, onContinue }: SittingSummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {sitting.grades.length > 0 && (
        <NumberCardRow>
          <NumberCard
            icon={Check}
            tone="success"
            value={countGrades(sitting, 'got-it')}
            label={t('review.summary.known')}
          />
          <NumberCard
            icon={RotateCcw}
            tone="warning"
            value={countGrades(sitting, 'again')}
            label={t('review.summary.repeated')}
          />
        </NumberCardRow>
      )}
      {dueCount > 0 ? (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('review.summary.title', { count: sitting.grades.length })}
          message={t('review.leftToday', { count: dueCount })}
          action={{ label: t('review.summary.keepGoing'), onPress: onContinue }}
        />
      ) : (
        <NothingDueState />
      )}
    </>
  );
}
