import type { LeaveRequest } from '@sonbit/contract/leave';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/list-card';
import { joinCaption, useFormatter } from '@/lib/format';
import { LeaveStatusPill } from './leave-status';

export function useLeaveRequestLabels({ type, start, end, halfDay, halfDayPart, days }: LeaveRequest): {
  title: string;
  caption: string;
} {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const duration = halfDay ? t('leave.halfDay') : t('leave.dayCount', { count: days });
  const part = halfDayPart && t(`leave.halfDayParts.${halfDayPart}`);
  return {
    title: formatDateRange(start, end),
    caption: joinCaption(t(`leave.types.${type}`), duration, part),
  };
}

export function LeaveRequestRow({ request }: { request: LeaveRequest }): ReactNode {
  const labels = useLeaveRequestLabels(request);
  return (
    <ListRow
      {...labels}
      pill={<LeaveStatusPill status={request.status} />}
      onPress={() => router.navigate(`/leave-requests/${request.id}`)}
    />
  );
}
