import type { Booking } from '@sonbit/contract/training';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { ListCard, ListRow } from '@/components/list-card';
import { Section } from '@/components/section';
import { NoticeCard } from './notice-card';

interface NoticesSectionProps {
  booking: Booking;
  /** The notice that an alert links to. */
  linkedNoticeId: string | undefined;
}

export function NoticesSection({ booking, linkedNoticeId }: NoticesSectionProps): ReactNode {
  const { t } = useTranslation();
  const { notices } = booking;
  return (
    <Section title={t('training.notices.title')}>
      {notices.map((notice) =>
        notice.locked ? (
          <ListCard key={notice.id}>
            <ListRow
              title={notice.title}
              caption={t('training.notices.locked')}
              trailing={<Icon icon={Lock} size={18} />}
            />
          </ListCard>
        ) : (
          // A correction remounts the card, so that it is collapsed and unread again, or scrolled to.
          <NoticeCard
            key={`${notice.id}/${notice.revision}`}
            booking={booking}
            notice={notice}
            isLinked={notice.id === linkedNoticeId}
          />
        ),
      )}
      {notices.length === 0 && (
        <ListCard>
          <ListRow
            icon={Megaphone}
            tone="muted"
            title={t('training.notices.empty')}
            caption={t('training.notices.emptyHint')}
          />
        </ListCard>
      )}
    </Section>
  );
}
