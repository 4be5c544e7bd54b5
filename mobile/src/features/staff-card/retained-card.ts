import { staffCardApi } from '@sonbit/contract/staff-card';
import type { RetainedResponse } from '@/lib/storage/retained-responses';

/** The card must show offline however much else has been read or cleared. */
export const retainedCard: RetainedResponse = { endpoint: staffCardApi.getCard };
