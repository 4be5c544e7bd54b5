import type { ReviewItem } from '@sonbit/contract/review';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, TextButton } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { PageCard } from '@/components/page-card';
import { Pill } from '@/components/pill';
import { MATERIAL_ICONS } from '@/features/study/material-labels';
import { openMaterial } from '@/features/study/material-links';
import { useStudyTimer } from '@/features/study/use-study-timer';
import { ItemContent } from './item-content';
import { describeMaterial, describeSourceType, SOURCE_ICONS } from './item-labels';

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
  return (
    <TextButton
      icon={MATERIAL_ICONS[material.type]}
      label={describeMaterial(t, material)}
      onPress={() => openMaterial(material.id, { position: material.position })}
    />
  );
}

interface ReviewCardProps {
  item: ReviewItem;
  /** Hides the answer and scrolls to the top when this value changes. */
  resetKey: string;
  onRemove(): void;
}

export function ReviewCard({ item, resetKey, onRemove }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const [revealedKey, setRevealedKey] = useState<string>();
  const isRevealed = revealedKey === resetKey;
  const hasAnswer = item.answer !== null || item.details !== null;
  useStudyTimer();
  return (
    <PageCard pageId={resetKey}>
      <Row>
        <Pill icon={SOURCE_ICONS[item.sourceType]} label={describeSourceType(t, item)} />
      </Row>
      <Column gap="lg" style={{ flexGrow: 1 }}>
        <ItemContent item={item} isRevealed={isRevealed} />
        {hasAnswer && !isRevealed && (
          <Button
            variant="secondary"
            icon={Eye}
            label={t('review.showAnswer')}
            onPress={() => setRevealedKey(resetKey)}
          />
        )}
      </Column>
      <Row justify="space-between">
        <SourceLink item={item} />
        <IconButton icon={Trash} label={t('review.remove')} color="muted" isPlain onPress={onRemove} />
      </Row>
    </PageCard>
  );
}
