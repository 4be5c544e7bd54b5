import type { BookingStatus, BookingSummary } from '@sonbit/contract/training';
import { hasSessionEnded } from '@sonbit/contract/training-rules';
import Award from 'lucide-react-native/icons/award';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '@/components/icon';
import { Pill } from '@/components/pill';
import { getCurrentTime } from '@/lib/clock';
import type { Tone } from '@/theme/palettes';

/** `undecided` is an application whose session has ended. */
type DisplayStatus = BookingStatus | 'calledOff' | 'undecided';

export const BOOKING_STATUS_STYLES: Record<DisplayStatus, { tone: Tone; icon: IconComponent }> = {
  applied: { tone: 'warning', icon: Clock },
  confirmed: { tone: 'success', icon: CircleCheck },
  rejected: { tone: 'danger', icon: CircleAlert },
  cancelled: { tone: 'muted', icon: X },
  attended: { tone: 'violet', icon: Award },
  calledOff: { tone: 'danger', icon: CalendarX },
  undecided: { tone: 'muted', icon: Clock },
};

export function getDisplayStatus({ status, calledOff, session }: BookingSummary): DisplayStatus {
  if (calledOff) return 'calledOff';
  return status === 'applied' && hasSessionEnded(session, getCurrentTime()) ? 'undecided' : status;
}

export function BookingStatusPill({ status }: { status: DisplayStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill {...BOOKING_STATUS_STYLES[status]} label={t(`training.statuses.${status}`)} />;
}
