import { addDaysToDate } from '@sonbit/contract/dates';
import { type ReviewResult, reviewApi } from '@sonbit/contract/review';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DoubleTapGuard } from '@/components/double-tap-guard';
import { EmptyState } from '@/components/empty-state';
import { DetailHeader } from '@/components/header';
import { Pill } from '@/components/pill';
import { ProgressBar } from '@/components/progress';
import { getVisibleData, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { NotificationPermissionBanner } from '@/features/alerts/notification-permission-banner';
import { useApiQuery } from '@/lib/api/use-api-query';
import { getLocalToday } from '@/lib/clock';
import { useFormatter } from '@/lib/format';
import { useDisclosure } from '@/lib/use-disclosure';
import { useStableCallback } from '@/lib/use-stable-callback';
import { GradeButtons } from './grade-buttons';
import { ReviewCard } from './review-card';
import { useReviewQueue } from './use-review-queue';

function FinishedState(): ReactNode {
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

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, remainingCount, finishedCount, gradeItem, removeItem } = useReviewQueue();
  const removeSheet = useDisclosure();
  const item = getVisibleData(query)?.[0];
  const gradeShownItem = useStableCallback((result: ReviewResult) => item && gradeItem(item, result));

  function confirmRemoval(): void {
    removeSheet.close();
    if (item) removeItem(item);
  }

  return (
    <Screen
      layout={item ? 'fixed' : 'scroll'}
      header={
        <DetailHeader
          title={t('review.title')}
          parentHref="/learn"
          trailing={item && <Pill tone="violet" label={t('review.leftToday', { count: remainingCount })} />}
          isModal
        />
      }
      footer={
        item && (
          <DoubleTapGuard resetKey={item.id}>
            <GradeButtons intervalDays={item.intervalDays} onGrade={gradeShownItem} />
          </DoubleTapGuard>
        )
      }
    >
      {item && (
        <ProgressBar
          label={t('review.title')}
          tone="violet"
          fraction={finishedCount / (finishedCount + remainingCount)}
        />
      )}
      <QueryState query={query} skeleton={['page']}>
        {() => (item ? <ReviewCard item={item} onRemove={removeSheet.open} /> : <FinishedState />)}
      </QueryState>
      {removeSheet.isOpen && (
        <ConfirmSheet
          icon={Trash}
          title={t('review.removeTitle')}
          message={t('review.removeMessage')}
          confirmLabel={t('common.remove')}
          onConfirm={confirmRemoval}
          onClose={removeSheet.close}
        />
      )}
    </Screen>
  );
}
