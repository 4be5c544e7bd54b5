import type { LeaveStatus } from '@sonbit/contract/leave';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/pill';
import type { Tone } from '@/theme/palettes';

export const LEAVE_STATUS_TONES: Record<LeaveStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'muted',
};

export function LeaveStatusPill({ status }: { status: LeaveStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`leave.statuses.${status}`)} tone={LEAVE_STATUS_TONES[status]} />;
}
