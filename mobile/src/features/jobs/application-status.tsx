import type { ApplicationStatus } from '@sonbit/contract/jobs';
import Award from 'lucide-react-native/icons/award';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import Undo from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '@/components/icon';
import { Pill } from '@/components/pill';
import type { Tone } from '@/theme/palettes';

export const APPLICATION_STATUS_STYLES: Record<ApplicationStatus, { icon: IconComponent; tone: Tone }> = {
  submitted: { icon: Send, tone: 'primary' },
  viewed: { icon: Eye, tone: 'teal' },
  interview: { icon: Users, tone: 'violet' },
  offered: { icon: Award, tone: 'success' },
  declined: { icon: CircleX, tone: 'danger' },
  withdrawn: { icon: Undo, tone: 'muted' },
};

export function ApplicationStatusPill({ status }: { status: ApplicationStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={APPLICATION_STATUS_STYLES[status].tone} label={t(`jobs.statuses.${status}.label`)} />;
}
