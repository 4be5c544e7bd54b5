import { type ReviewItem, type ReviewMark, type ReviewResult, reviewApi } from '@sonbit/contract/review';
import type { ApiClient } from './api-client';
import { listAllPages } from './pages';

export function markSource(
  client: ApiClient,
  sourceType: ReviewMark['sourceType'],
  sourceId: string,
  values: Partial<ReviewMark> = {},
): Promise<ReviewItem> {
  return client.call(reviewApi.markForReview, { body: { sourceType, sourceId, ...values } });
}

export function gradeItem(client: ApiClient, { id }: ReviewItem, result: ReviewResult): Promise<ReviewItem> {
  return client.call(reviewApi.gradeItem, { params: { id }, body: { result } });
}

export function listDueItems(client: ApiClient, query: { limit?: number } = {}): Promise<ReviewItem[]> {
  return listAllPages<ReviewItem>(client, reviewApi.listDueItems, { query });
}
