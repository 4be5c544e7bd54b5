import type { Material } from '@sonbit/contract/learning';
import List from 'lucide-react-native/icons/list';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { ListModal } from '@/components/list-modal';
import { LiveText } from '@/components/live-text';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { PositionField } from '@/features/files/position-field';
import { PositionList } from '@/features/files/position-list';
import { useIsOnline } from '@/lib/connectivity';
import { joinCaption } from '@/lib/format';
import { SIZE, SPACING } from '@/theme/tokens';
import { useCard } from './use-card';

// Rows mount all through a scroll, and each would refetch a stale page.
const ROW_STALE_TIME_MS = 60_000;

const styles = StyleSheet.create({
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    minHeight: SIZE.touchTarget,
  },
});

interface DeckPosition {
  deck: Material<'card'>;
  position: number;
}

function CardTitle({ deck, position, isCurrent }: DeckPosition & { isCurrent: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { card, pageQuery } = useCard(deck, position, ROW_STALE_TIME_MS);
  if (!card && !isOnline) return <Text color="muted">{t('common.needsConnection')}</Text>;
  if (!card) return <Text color="muted">{t(pageQuery.error ? 'common.loadFailed' : 'common.loading')}</Text>;
  return (
    <Text variant={isCurrent ? 'strong' : 'body'} color={isCurrent ? 'primary' : 'ink'} numberOfLines={2}>
      {card.title}
    </Text>
  );
}

/** The number of the current card, as the button that opens the list. */
export function CardCounter({ deck, position, onPress }: DeckPosition & { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const counterText = `${position + 1} / ${deck.length}`;
  return (
    <Touchable
      aria-label={joinCaption(t('learning.cardList.title'), counterText)}
      feedback="fade"
      onPress={onPress}
      style={styles.counter}
    >
      <Icon icon={List} color="primary" size={18} />
      <LiveText variant="label" color="primary">
        {counterText}
      </LiveText>
    </Touchable>
  );
}

interface CardListProps extends DeckPosition {
  onSelect(position: number): void;
  onAddToReview(): void;
  onClose(): void;
}

export function CardList({ deck, position, onSelect, onAddToReview, onClose }: CardListProps): ReactNode {
  const { t } = useTranslation();
  const cardCount = deck.length;
  const cardNumbers = useMemo(() => Array.from({ length: cardCount }, (_, index) => index + 1), [cardCount]);

  function selectPosition(newPosition: number): void {
    onClose();
    onSelect(newPosition);
  }

  function renderRow(cardNumber: number, isCurrent: boolean): ReactNode {
    return (
      <>
        <View>
          <Pill tone={isCurrent ? 'primary' : 'muted'} label={String(cardNumber)} />
        </View>
        <CardTitle deck={deck} position={cardNumber - 1} isCurrent={isCurrent} />
      </>
    );
  }

  return (
    <ListModal
      title={t('learning.cardList.title')}
      footer={
        <Button variant="secondary" icon={Repeat} label={t('review.deck.add')} onPress={onAddToReview} />
      }
      onClose={onClose}
    >
      <PositionList
        listKey={deck.id}
        items={cardNumbers}
        currentIndex={position}
        toolbar={
          <PositionField
            label={t('learning.cardList.range', { cardCount })}
            errorMessage={t('learning.cardList.invalidNumber', { cardCount })}
            count={cardCount}
            onSelect={selectPosition}
          />
        }
        renderItem={renderRow}
        onSelect={(cardNumber) => selectPosition(cardNumber - 1)}
      />
    </ListModal>
  );
}
