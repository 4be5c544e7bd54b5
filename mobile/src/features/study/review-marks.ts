import type { EndpointInput } from '@sonbit/contract/endpoint';
import { type ReviewItem, reviewApi } from '@sonbit/contract/review';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { showToast } from '@/lib/toast';

export const REVIEW_READS = [reviewApi.listDueItems, reviewApi.listItems, reviewApi.getSchedule];

export function useMarkForReview(): UseMutationResult<
  ReviewItem,
  Error,
  EndpointInput<typeof reviewApi.markForReview>
> {
  const { t } = useTranslation();
  return useApiMutation(reviewApi.markForReview, {
    invalidates: REVIEW_READS,
    onSuccess: () => showToast(t('review.marked')),
  });
}
