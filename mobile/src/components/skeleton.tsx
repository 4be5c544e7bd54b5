import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import { useTheme } from '@/theme/theme-provider';
import { RADIUS } from '@/theme/tokens';
import { Card } from './card';
import { Column, Row } from './layout';

function Block({ width = '100%', height = 14 }: { width?: DimensionValue; height?: number }): ReactNode {
  return (
    <View style={{ width, height, borderRadius: RADIUS.tile, backgroundColor: useTheme().tints.muted }} />
  );
}

const lines = (
  <Column gap="sm">
    <Block width="70%" />
    <Block width="45%" height={11} />
  </Column>
);

const row = (
  <Row>
    <Block width={40} height={40} />
    <Column isFlexible>{lines}</Column>
  </Row>
);

const numberCard = (
  <Card style={{ flex: 1 }}>
    <Block width={30} height={30} />
    <Block />
  </Card>
);

const SHAPES = {
  heading: <Block width="45%" height={22} />,
  rows: (
    <Card>
      <Column gap="xxl">
        {row}
        {row}
        {row}
      </Column>
    </Card>
  ),
  card: (
    <Card>
      {row}
      <Block height={8} />
    </Card>
  ),
  coverCard: (
    <Card>
      <Block height={72} />
      {lines}
    </Card>
  ),
  numberCards: (
    <Row>
      {numberCard}
      {numberCard}
      {numberCard}
    </Row>
  ),
  page: (
    <Card variant="feature">
      <Block height={150} />
      {lines}
      {lines}
    </Card>
  ),
};

export type SkeletonShape = keyof typeof SHAPES;

/** Draws `shapes` from top to bottom, in the layout of the content that is loading. */
export function Skeleton({ shapes }: { shapes: SkeletonShape[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {shapes.map((shape, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: shapes repeat and never reorder
        <View key={index}>{SHAPES[shape]}</View>
      ))}
    </Column>
  );
}
