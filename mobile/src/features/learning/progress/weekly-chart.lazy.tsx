import type { IsoDate } from '@sonbit/contract/dates';
import type { StudyProgress } from '@sonbit/contract/learning';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useFormatter } from '@/lib/format';
import { useTheme } from '@/theme/theme-provider';
import { TYPOGRAPHY } from '@/theme/tokens';

const CHART_HEIGHT = 148;
const BAR_WIDTH = 22;
const LABEL_HEIGHT = 22;
// A week with no study still shows a thin bar, so that the axis reads as continuous.
const MIN_BAR_FRACTION = 0.025;

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
  emptyHint: { ...StyleSheet.absoluteFill, bottom: LABEL_HEIGHT },
});

// Victory clones these three with its computed props. Its own primitives pass props that the web rejects.

function ChartGroup({ children }: { children?: ReactNode }): ReactNode {
  return <G>{children}</G>;
}

function ChartBar({
  x = 0,
  y = 0,
  y0 = 0,
  datum,
}: {
  x?: number;
  y?: number;
  y0?: number;
  datum?: { isCurrent: boolean };
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Rect
      x={x - BAR_WIDTH / 2}
      y={y}
      width={BAR_WIDTH}
      height={y0 - y}
      rx={Math.min(6, (y0 - y) / 2)}
      fill={colors.primary}
      fillOpacity={datum?.isCurrent ? 1 : 0.45}
    />
  );
}

function ChartLabel({ x, y = 0, text }: { x?: number; y?: number; text?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <SvgText x={x} y={y - 7} textAnchor="middle" fontSize={TYPOGRAPHY.footnote.fontSize} fill={colors.muted}>
      {text}
    </SvgText>
  );
}

/** "11/16". All five languages put the month first, and Korean's own "11. 16." is too wide for a bar. */
function formatAxisDate(date: IsoDate): string {
  return date.split('-').slice(1).map(Number).join('/');
}

export default function WeeklyChart({ weeks }: Pick<StudyProgress, 'weeks'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [width, setWidth] = useState(0);
  const maxMinutes = Math.max(1, ...weeks.map(({ minutes }) => minutes));
  const data = weeks.map(({ minutes }, index) => ({
    x: index,
    y: Math.max(minutes / maxMinutes, MIN_BAR_FRACTION),
    label: String(minutes),
    isCurrent: index === weeks.length - 1,
  }));
  const textEquivalent = weeks
    .map(({ weekStart, minutes }) =>
      t('learning.progress.weekSummary', { date: formatDate(weekStart), count: minutes }),
    )
    .join(', ');
  const sidePadding = width / weeks.length / 2;

  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={textEquivalent}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            <VictoryBar
              standalone={false}
              width={width}
              height={CHART_HEIGHT}
              padding={{ top: LABEL_HEIGHT, left: sidePadding, right: sidePadding }}
              domain={{ x: [0, weeks.length - 1], y: [0, 1] }}
              data={data}
              groupComponent={<ChartGroup />}
              dataComponent={<ChartBar />}
              labelComponent={<ChartLabel />}
            />
          </Svg>
        )}
        {weeks.every(({ minutes }) => minutes === 0) && (
          <Column justify="center" style={styles.emptyHint}>
            <Text variant="caption" isCentered>
              {t('learning.progress.emptyChart')}
            </Text>
          </Column>
        )}
      </View>
      <Row gap="none">
        {weeks.map(({ weekStart }) => (
          <Column key={weekStart} isFlexible>
            <Text variant="axis" allowFontScaling={false} numberOfLines={1} isCentered>
              {formatAxisDate(weekStart)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}
