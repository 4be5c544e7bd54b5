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
import { createSessionTimeFormatter } from '@/lib/format-session-time';
import { useSession } from '@/lib/session/session-provider';
import { markAlertRead } from './alert-read-outbox';
import { CATEGORY_STYLES } from './category-styles';

/** Other kinds have the icon of their category. */
const KIND_ICONS: Record<string, IconComponent> = {
  notice_published: Megaphone,
  booking_confirmed: Ticket,
  qualification_verified: BadgeCheck,
  leave_approved: CalendarDays,
  leave_rejected: CalendarDays,
  leave_cancelled: CalendarDays,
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
  const formatter = useFormatter();
  const session = useSession();
  const { icon, tone } = CATEGORY_STYLES[alert.category];

  function openAlert(): void {
    if (!alert.read) markAlertRead(session, alert.id);
    router.navigate(alert.targetRoute);
  }

  function describeSubject({ body, dates }: Alert): string {
    switch (dates?.type) {
      case 'leave':
        return t('alerts.leaveRequest', { dates: formatter.formatDateRange(dates.start, dates.end) });
      case 'due':
        return joinCaption(body, t('alerts.due', { date: formatter.formatDate(dates.date) }));
      case 'session':
        return `${body}\n${createSessionTimeFormatter(formatter).formatSession(dates)}`;
      default:
        return body;
    }
  }

  const createdAtText = isCreatedToday(alert)
    ? formatter.formatTime(alert.createdAt)
    : formatter.formatRelativeDay(alert.createdAt);
  // Beside the subject's dates, the alert's own time would read as a part of them.
  const caption = alert.dates
    ? `${describeSubject(alert)}\n${createdAtText}`
    : joinCaption(describeSubject(alert), createdAtText);
  const unreadMark = (
    <LabeledIcon icon={Circle} label={t('alerts.unread')} color="primary" size={10} isFilled />
  );
  return (
    <ListRow
      icon={KIND_ICONS[alert.kind] ?? icon}
      tone={tone}
      title={alert.title}
      caption={caption}
      trailing={!alert.read && unreadMark}
      onPress={openAlert}
    />
  );
}
