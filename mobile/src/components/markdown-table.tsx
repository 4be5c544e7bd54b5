import type { TableRow } from '@sonbit/contract/markdown';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useFontScale } from '@/theme/font-scale';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SPACING } from '@/theme/tokens';
import { renderEach, renderSpans } from './markdown-spans';
import { Text } from './text';

// A table scrolls sideways before its columns get so narrow that a number would wrap.
const MIN_COLUMN_WIDTH = 76;

const useStyles = createStylesHook(({ colors, tints }) => ({
  frame: { flexGrow: 0, borderWidth: 1, borderColor: colors.line, borderRadius: RADIUS.tile },
  table: { flex: 1 },
  headerRow: { flexDirection: 'row', backgroundColor: tints.muted },
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.line },
  cell: { flex: 1, padding: SPACING.sm },
}));

export function MarkdownTable({ header, rows }: { header: TableRow; rows: TableRow[] }): ReactNode {
  const styles = useStyles();
  const minWidth = header.length * MIN_COLUMN_WIDTH * useFontScale();
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      alwaysBounceHorizontal={false}
      style={styles.frame}
      contentContainerStyle={{ width: '100%', minWidth }}
    >
      <View role="table" style={styles.table}>
        <View role="row" style={styles.headerRow}>
          {renderEach(header, (cell) => (
            <View role="columnheader" style={styles.cell}>
              <Text variant="strong">{renderSpans(cell)}</Text>
            </View>
          ))}
        </View>
        {renderEach(rows, (row) => (
          <View role="row" style={styles.row}>
            {renderEach(row, (cell) => (
              <View role="cell" style={styles.cell}>
                <Text>{renderSpans(cell)}</Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
