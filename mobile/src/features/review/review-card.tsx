import type { ReviewItem } from '@sonbit/contract/review';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Eye from 'lucide-react-native/icons/eye';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, TextButton } from '@/components/button';
import { Icon } from '@/components/icon';
import { Column, Divider, Row } from '@/components/layout';
import { Markdown } from '@/components/markdown';
import { PageCard } from '@/components/page-card';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { CardImage } from '@/features/study/card-image';
import { describePosition, MATERIAL_ICONS } from '@/features/study/material-labels';
import { openMaterial } from '@/features/study/material-links';
import { joinCaption } from '@/lib/format';

const SOURCE_ICONS = { question: CircleQuestionMark, card: Bookmark, note: NotebookPen };

function SourceLink({ item: { material, course } }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  if (course)
    return (
      <TextButton
        icon={BookOpen}
        label={course.title}
        onPress={() => router.navigate(`/courses/${course.id}`)}
      />
    );
  if (!material)
    return (
      <TextButton icon={NotebookPen} label={t('notes.title')} onPress={() => router.navigate('/notes')} />
    );
  const { id, title, type, position } = material;
  return (
    <TextButton
      icon={MATERIAL_ICONS[type]}
      label={joinCaption(title, position !== null && describePosition(t, type, position))}
      onPress={() => openMaterial(id, { position })}
    />
  );
}

function ItemAnswer({ item: { prompt, answer, details, imageUrl } }: { item: ReviewItem }): ReactNode {
  return (
    <>
      <Divider />
      {imageUrl && <CardImage url={imageUrl} label={prompt} />}
      {answer ? (
        <>
          <Row gap="sm">
            <Icon icon={Check} color="success" />
            <Text variant="section" color="success">
              {answer}
            </Text>
          </Row>
          <Text variant="reading">{details}</Text>
        </>
      ) : (
        <Markdown variant="reading" text={details ?? ''} />
      )}
    </>
  );
}

export function ReviewCard({ item, onRemove }: { item: ReviewItem; onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  const [revealedItemId, setRevealedItemId] = useState<string>();
  const hasAnswer = item.details !== null;
  return (
    <PageCard pageId={item.id}>
      <Row>
        <Pill icon={SOURCE_ICONS[item.sourceType]} label={t(`review.sources.${item.sourceType}`)} />
      </Row>
      <Column gap="lg" style={{ flexGrow: 1 }}>
        <Text variant={item.sourceType === 'note' ? 'reading' : 'question'}>{item.prompt}</Text>
        {hasAnswer &&
          (revealedItemId === item.id ? (
            <ItemAnswer item={item} />
          ) : (
            <Button
              variant="secondary"
              icon={Eye}
              label={t('review.showAnswer')}
              onPress={() => setRevealedItemId(item.id)}
            />
          ))}
        {!hasAnswer && item.sourceType === 'card' && (
          <Text variant="reading" color="muted">
            {t('review.materialHint')}
          </Text>
        )}
      </Column>
      <Row justify="space-between">
        <SourceLink item={item} />
        <IconButton icon={Trash} label={t('review.remove')} color="muted" isPlain onPress={onRemove} />
      </Row>
    </PageCard>
  );
}
