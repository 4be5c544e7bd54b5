import type { ProgramNotice } from '@sonbit/contract/training';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { ListCard, ListRow } from '@/components/list-card';
import { Section } from '@/components/section';
import { NoticeCard } from './notice-card';

interface NoticesSectionProps {
  notices: ProgramNotice[];
  /** The notice that an alert links to. */
  linkedNoticeId: string | undefined;
}

export function NoticesSection({ notices, linkedNoticeId }: NoticesSectionProps): ReactNode {
  const { t } = useTranslation();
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
          <NoticeCard key={notice.id} notice={notice} isLinked={notice.id === linkedNoticeId} />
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
