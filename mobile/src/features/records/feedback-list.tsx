import { MAX_RATING, recordsApi } from '@sonbit/contract/records';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { useApiList } from '@/lib/api/use-api-query';
import { DatedCard } from './dated-card';
import { RecordList } from './record-list';

const STAR_VALUES = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

function RatingStars({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('records.feedback.rating', { rating, maximum: MAX_RATING })}
      gap="xs"
    >
      {STAR_VALUES.map((value) => (
        <Icon
          key={value}
          icon={Star}
          size={16}
          color={value <= rating ? 'warning' : 'muted'}
          isFilled={value <= rating}
        />
      ))}
    </Row>
  );
}

export function FeedbackList(): ReactNode {
  const { t } = useTranslation();
  const feedbackQuery = useApiList(recordsApi.listFeedback, { query: {} });
  return (
    <RecordList
      query={feedbackQuery}
      variant="cards"
      renderItem={({ rating, comment, date }) => (
        <DatedCard leading={<RatingStars rating={rating} />} date={date} text={comment} />
      )}
      empty={{ icon: Star, title: t('records.feedback.empty') }}
    />
  );
}
