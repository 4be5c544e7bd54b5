import type { TableRow } from '@sonbit/contract/markdown';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useFontScale } from '@/theme/font-scale';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SPACING } from '@/theme/tokens';
import { Column } from './layout';
import { renderEach, renderSpans } from './markdown-spans';
import { Text } from './text';

// In a narrower column a number would wrap between its digits.
const MIN_COLUMN_WIDTH = 76;

const useStyles = createStylesHook(({ colors, tints }) => ({
  grid: { overflow: 'hidden', borderWidth: 1, borderColor: colors.line, borderRadius: RADIUS.tile },
  headerRow: { flexDirection: 'row', backgroundColor: tints.muted },
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.line },
  cell: { flex: 1, padding: SPACING.sm },
}));

interface TableProps {
  header: TableRow;
  rows: TableRow[];
}

function Grid({ header, rows }: TableProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="table" style={styles.grid}>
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
  );
}

/** Returns a table of two columns that has each cell of `row` beside its header. */
function transposeRow(header: TableRow, row: TableRow): TableProps {
  if (row.length !== header.length) return { header: row, rows: [] };
  const [firstPair = [], ...otherPairs] = header.map((headerCell, index) => [headerCell, row[index] ?? []]);
  return { header: firstPair, rows: otherPairs };
}

/** A table that is too wide is shown row by row. Scrolling sideways would hide columns, and turn a deck's card. */
export function MarkdownTable({ header, rows }: TableProps): ReactNode {
  const [width, setWidth] = useState(Number.POSITIVE_INFINITY);
  const minWidth = header.length * MIN_COLUMN_WIDTH * useFontScale();
  const isTransposed = width < minWidth && header.length > 2 && rows.length > 0;
  return (
    <Column gap="sm" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {isTransposed ? (
        renderEach(rows, (row) => <Grid {...transposeRow(header, row)} />)
      ) : (
        <Grid header={header} rows={rows} />
      )}
    </Column>
  );
}
