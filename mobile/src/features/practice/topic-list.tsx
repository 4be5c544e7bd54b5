import { computeAccuracy, type PracticeTopic, sortWeakestFirst } from '@sonbit/contract/practice';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextButton } from '@/components/button';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { ListCard } from '@/components/list-card';
import { ProgressBar } from '@/components/progress';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Tone } from '@/theme/palettes';
import { createStylesHook } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';

const COLLAPSED_TOPIC_COUNT = 6;

const useStyles = createStylesHook(({ tints }) => ({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  selectedRow: { backgroundColor: tints.primary },
  name: { flexShrink: 1 },
}));

function getAccuracyTone(accuracy: number): Tone {
  if (accuracy >= 0.8) return 'success';
  return accuracy >= 0.5 ? 'warning' : 'danger';
}

interface TopicRowProps {
  topic: PracticeTopic;
  isSelected: boolean;
  onSelect(name: string | undefined): void;
}

function TopicRow({ topic, isSelected, onSelect }: TopicRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, correctCount, wrongCount } = topic;
  const accuracy = computeAccuracy(topic);
  const caption =
    accuracy === undefined
      ? t('practice.notStarted')
      : t('practice.rightCount', { correct: correctCount, count: correctCount + wrongCount });
  const content = (
    <>
      <Row gap="xs" justify="space-between" isWrapping style={{ columnGap: SPACING.md }}>
        <Row gap="sm" style={styles.name}>
          {isSelected && <Icon icon={CircleCheck} color="primary" size={18} />}
          <Text variant="strong" color={isSelected ? 'primary' : 'ink'}>
            {name ?? t('practice.noTopic')}
          </Text>
        </Row>
        <Text variant="caption">{caption}</Text>
      </Row>
      <View aria-hidden>
        <ProgressBar label={caption} fraction={accuracy ?? 0} tone={getAccuracyTone(accuracy ?? 0)} />
      </View>
    </>
  );
  // Questions without a topic are asked only in a round of all topics.
  if (name === null) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      feedback="highlight"
      onPress={() => onSelect(isSelected ? undefined : name)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {content}
    </Touchable>
  );
}

interface TopicListProps extends Pick<TopicRowProps, 'onSelect'> {
  topics: PracticeTopic[];
  selectedTopic: PracticeTopic | undefined;
}

export function TopicList({ topics, selectedTopic, onSelect }: TopicListProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const listedTopics = sortWeakestFirst(topics).filter(
    (topic, index) => isExpanded || index < COLLAPSED_TOPIC_COUNT || topic === selectedTopic,
  );
  const clearAction = { label: t('practice.allTopics'), onPress: () => onSelect(undefined) };
  return (
    <Section title={t('practice.topics')} action={selectedTopic && clearAction}>
      <ListCard>
        {listedTopics.map((topic) => (
          <TopicRow
            key={topic.name ?? ''}
            topic={topic}
            isSelected={topic === selectedTopic}
            onSelect={onSelect}
          />
        ))}
        {listedTopics.length < topics.length && (
          <TextButton label={t('common.showMore')} onPress={() => setIsExpanded(true)} />
        )}
      </ListCard>
      <Text variant="caption">
        {selectedTopic
          ? t('practice.oneTopicHint', { topic: selectedTopic.name })
          : t('practice.allTopicsHint')}
      </Text>
    </Section>
  );
}
