import type { LeaveRequest, LeaveStatus } from '@sonbit/contract/leave';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/list-card';
import { Pill } from '@/components/pill';
import { joinCaption, useFormatter } from '@/lib/format';
import type { Tone } from '@/theme/palettes';

export const STATUS_TONES: Record<LeaveStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'muted',
};

export function LeaveStatusPill({ status }: { status: LeaveStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`leave.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function useLeaveRequestLabels({ type, start, end, halfDay, days }: LeaveRequest): {
  title: string;
  caption: string;
} {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const duration = halfDay ? t('leave.halfDay') : t('leave.dayCount', { count: days });
  return { title: formatDateRange(start, end), caption: joinCaption(t(`leave.types.${type}`), duration) };
}

export function LeaveRequestRow({ request }: { request: LeaveRequest }): ReactNode {
  const labels = useLeaveRequestLabels(request);
  return (
    <ListRow
      {...labels}
      trailing={<LeaveStatusPill status={request.status} />}
      onPress={() => router.push(`/leave-requests/${request.id}`)}
    />
  );
}
