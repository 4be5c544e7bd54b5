import type { ContinueItem } from '@sonbit/contract/learning';
import { getResumePosition } from '@sonbit/contract/learning-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/components/card';
import { Cover } from '@/components/cover';
import { HorizontalScroll } from '@/components/horizontal-scroll';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress';
import { Text } from '@/components/text';
import { describeLength, describeProgress, MATERIAL_ICONS } from '@/features/study/material-labels';
import { openMaterial } from '@/features/study/material-links';
import { joinCaption } from '@/lib/format';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useIsVeryNarrow } from '@/theme/use-is-narrow';

const MAX_CARD_WIDTH = 272;
// Part of the next card stays visible, to show that the strip scrolls.
const MAX_WINDOW_FRACTION = 0.78;

const styles = StyleSheet.create({
  card: { justifyContent: 'center', padding: SPACING.md },
  cover: { width: 56, height: 56, borderRadius: RADIUS.tile },
});

function ContinueCard({ material, width }: { material: ContinueItem; width?: number }): ReactNode {
  const { t } = useTranslation();
  const isCoverVisible = !useIsVeryNarrow();
  const fraction = material.length > 0 ? (getResumePosition(material) + 1) / material.length : 0;
  const caption = material.progress
    ? describeProgress(t, material)
    : joinCaption(t('learning.upNext'), describeLength(t, material));
  return (
    <Card
      style={[styles.card, { width }]}
      onPress={() => openMaterial(material.id, { courseId: material.courseId ?? undefined })}
    >
      <Row>
        {isCoverVisible && (
          <Cover fieldTag={material.fieldTag} icon={MATERIAL_ICONS[material.type]} style={styles.cover} />
        )}
        <Column gap="xs" isFlexible>
          <Text variant="strong" numberOfLines={isCoverVisible ? 1 : 2}>
            {material.title}
          </Text>
          <Text variant="caption">{caption}</Text>
          {material.progress && <ProgressBar label={t('learning.progress.title')} fraction={fraction} />}
        </Column>
      </Row>
    </Card>
  );
}

export function ContinueStrip({ materials }: { materials: ContinueItem[] }): ReactNode {
  const isScrollable = materials.length > 1;
  const cardWidth = Math.min(MAX_CARD_WIDTH, useWindowDimensions().width * MAX_WINDOW_FRACTION);
  const cards = materials.map((material) => (
    <ContinueCard key={material.id} material={material} width={isScrollable ? cardWidth : undefined} />
  ));
  return isScrollable ? <HorizontalScroll hasCards>{cards}</HorizontalScroll> : cards;
}
