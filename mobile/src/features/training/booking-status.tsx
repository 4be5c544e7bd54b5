import type { BookingStatus } from '@sonbit/contract/training';
import Award from 'lucide-react-native/icons/award';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '@/components/icon';
import { Pill } from '@/components/pill';
import type { Tone } from '@/theme/palettes';

export const BOOKING_STATUS_STYLES: Record<BookingStatus, { tone: Tone; icon: IconComponent }> = {
  applied: { tone: 'warning', icon: Clock },
  confirmed: { tone: 'success', icon: CircleCheck },
  rejected: { tone: 'danger', icon: CircleAlert },
  cancelled: { tone: 'muted', icon: X },
  attended: { tone: 'violet', icon: Award },
};

export function BookingStatusPill({ status }: { status: BookingStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill {...BOOKING_STATUS_STYLES[status]} label={t(`training.statuses.${status}`)} />;
}
