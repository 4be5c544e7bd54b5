import { type Block, parseMarkdown } from '@sonbit/contract/markdown';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { Column, Row } from './layout';
import { renderEach, renderSpans } from './markdown-spans';
import { MarkdownTable } from './markdown-table';
import { Text } from './text';

type Variant = 'body' | 'reading';

interface MarkdownProps {
  text: string;
  variant?: Variant;
}

const MAX_LIST_DEPTH = 4;

const styles = StyleSheet.create({
  listMarker: { flexShrink: 0, minWidth: 14 },
  // Consecutive items sit closer together than other blocks.
  followingItem: { marginTop: SPACING.xs - SPACING.md },
});

function renderBlock(block: Block, previousBlock: Block | undefined, variant: Variant): ReactNode {
  switch (block.type) {
    case 'paragraph':
      return <Text variant={variant}>{renderSpans(block.spans)}</Text>;
    case 'heading':
      return (
        <Text role="heading" variant={block.level <= 2 || variant === 'reading' ? 'section' : 'strong'}>
          {renderSpans(block.spans)}
        </Text>
      );
    case 'list-item':
      return (
        <Row
          gap="sm"
          align="flex-start"
          style={[
            { paddingLeft: Math.min(block.depth, MAX_LIST_DEPTH) * SPACING.lg },
            previousBlock?.type === 'list-item' && styles.followingItem,
          ]}
        >
          <Text variant={variant} style={styles.listMarker}>
            {block.marker}
          </Text>
          <Text variant={variant}>{renderSpans(block.spans)}</Text>
        </Row>
      );
    case 'table':
      return <MarkdownTable header={block.header} rows={block.rows} />;
  }
}

export function Markdown({ text, variant = 'body' }: MarkdownProps): ReactNode {
  const blocks = useMemo(() => parseMarkdown(text), [text]);
  return (
    <Column>{renderEach(blocks, (block, index) => renderBlock(block, blocks[index - 1], variant))}</Column>
  );
}
