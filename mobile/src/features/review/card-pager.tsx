import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/button';
import { Row } from '@/components/layout';
import { LiveText } from '@/components/live-text';

export interface CardPagerProps {
  index: number;
  cardCount: number;
  onChange(index: number): void;
}

export function CardPager({ index, cardCount, onChange }: CardPagerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label={t('learning.previousCard')}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <LiveText variant="label">{`${index + 1} / ${cardCount}`}</LiveText>
      <IconButton
        icon={ChevronRight}
        label={t('learning.nextCard')}
        isDisabled={index === cardCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}
