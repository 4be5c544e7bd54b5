import type { Alert } from '@sonbit/contract/alerts';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Circle from 'lucide-react-native/icons/circle';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Target from 'lucide-react-native/icons/target';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type IconComponent, LabeledIcon } from '@/components/icon';
import { ListRow } from '@/components/list-card';
import { getLocalDate, getLocalToday } from '@/lib/clock';
import { joinCaption, useFormatter } from '@/lib/format';
import { useSession } from '@/lib/session/session-provider';
import { markAlertRead } from './alert-read-outbox';
import { CATEGORY_STYLES } from './category-styles';

const ISO_DATE_PATTERN = /\d{4}-\d{2}-\d{2}/g;

/** Other kinds have the icon of their category. */
const KIND_ICONS: Record<string, IconComponent> = {
  notice_published: Megaphone,
  booking_confirmed: Ticket,
  qualification_verified: BadgeCheck,
  leave_approved: CalendarDays,
  leave_rejected: CalendarDays,
  conduct_recorded: ClipboardList,
  mission_assigned: Target,
  feedback_received: MessageSquare,
  report_published: FileText,
};

export function isCreatedToday({ createdAt }: Alert): boolean {
  return getLocalDate(new Date(createdAt)) === getLocalToday();
}

export function AlertRow({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatRelativeDay, formatTime } = useFormatter();
  const session = useSession();
  const { icon, tone } = CATEGORY_STYLES[alert.category];

  function openAlert(): void {
    if (!alert.read) markAlertRead(session, alert.id);
    router.navigate(alert.targetRoute);
  }

  /** The body of a leave alert is the request's date or date range, in ISO format. */
  function formatBody(): string {
    const [start, end] = alert.body.match(ISO_DATE_PATTERN) ?? [];
    if (!alert.kind.startsWith('leave_') || !start) return alert.body;
    return t('alerts.leaveRequest', { dates: formatDateRange(start, end ?? start) });
  }

  const createdAtText = isCreatedToday(alert)
    ? formatTime(alert.createdAt)
    : formatRelativeDay(alert.createdAt);
  const unreadMark = (
    <LabeledIcon icon={Circle} label={t('alerts.unread')} color="primary" size={10} isFilled />
  );
  return (
    <ListRow
      icon={KIND_ICONS[alert.kind] ?? icon}
      tone={tone}
      title={alert.title}
      caption={joinCaption(formatBody(), createdAtText)}
      trailing={!alert.read && unreadMark}
      onPress={openAlert}
    />
  );
}
