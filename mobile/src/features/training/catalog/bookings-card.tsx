import { getServiceDate } from '@sonbit/contract/dates';
import { trainingApi } from '@sonbit/contract/training';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/icon';
import { ListCard, ListRow } from '@/components/list-card';
import { Pill } from '@/components/pill';
import { useApiQuery } from '@/lib/api/use-api-query';
import { useFormatter } from '@/lib/format';

export function BookingsCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useFormatter();
  const { nextSessionStart, unreadNoticeCount = 0 } = useApiQuery(trainingApi.getOverview, {}).data ?? {};
  const caption = nextSessionStart
    ? t('training.bookings.next', { date: formatDateWithWeekday(getServiceDate(new Date(nextSessionStart))) })
    : t('training.bookings.caption');
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Ticket} isSolid />}
        title={t('training.bookings.title')}
        caption={caption}
        pill={
          unreadNoticeCount > 0 && (
            <Pill tone="primary" label={t('training.notices.unreadCount', { count: unreadNoticeCount })} />
          )
        }
        onPress={() => router.navigate('/bookings')}
      />
    </ListCard>
  );
}
