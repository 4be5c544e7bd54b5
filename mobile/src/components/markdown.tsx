import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { Fragment, type ReactNode, useMemo } from 'react';
import { Linking, Text as NativeText, StyleSheet } from 'react-native';
import { showErrorToast } from '@/lib/toast';
import { useTheme } from '@/theme/theme-provider';
import { Column, Row } from './layout';
import { Text } from './text';

type Variant = 'body' | 'reading';

interface MarkdownProps {
  text: string;
  variant?: Variant;
}

const styles = StyleSheet.create({
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' },
  listMarker: { flexShrink: 0, minWidth: 14 },
});

/** Tokens have no identity and never reorder, so their index is their key. */
function renderEach<Item>(items: Item[], renderItem: (item: Item, index: number) => ReactNode): ReactNode {
  // biome-ignore lint/suspicious/noArrayIndexKey: see above
  return items.map((item, index) => <Fragment key={index}>{renderItem(item, index)}</Fragment>);
}

function Link({ token }: { token: Tokens.Link }): ReactNode {
  const color = useTheme().colors.primary;
  return (
    <NativeText
      role="link"
      style={[styles.link, { color }]}
      onPress={() => Linking.openURL(token.href).catch(showErrorToast)}
    >
      {renderEach(token.tokens, renderInline)}
    </NativeText>
  );
}

/** CommonMark leaves `**(A)**는` unparsed, because a particle follows the closing punctuation. */
function renderPlainText(text: string): ReactNode {
  return renderEach(text.split(/\*\*(\S(?:[^*]*\S)?)\*\*/), (part, index) =>
    index % 2 === 1 ? <NativeText style={styles.strong}>{part}</NativeText> : part,
  );
}

/** Anything but emphasis and https links, HTML included, is shown as it was typed. */
function renderInline(anyToken: Token): ReactNode {
  const token = anyToken as MarkedToken;
  switch (token.type) {
    case 'strong':
    case 'em':
      return <NativeText style={styles[token.type]}>{renderEach(token.tokens, renderInline)}</NativeText>;
    case 'link':
      return token.href.startsWith('https://') ? <Link token={token} /> : token.raw;
    case 'escape':
      return token.text;
    case 'br':
      return '\n';
    case 'text':
      return renderPlainText(token.raw);
    default:
      return token.raw;
  }
}

function renderBlock(anyToken: Token, variant: Variant): ReactNode {
  const token = anyToken as MarkedToken;
  switch (token.type) {
    case 'space':
      return null;
    case 'paragraph':
    case 'text':
      return <Text variant={variant}>{renderEach(token.tokens ?? [], renderInline)}</Text>;
    case 'list':
      return (
        <Column gap="xs">
          {renderEach(token.items, (item, index) => (
            <Row gap="sm" align="flex-start">
              <Text variant={variant} color="muted" style={styles.listMarker}>
                {token.ordered ? `${Number(token.start) + index}.` : '•'}
              </Text>
              <Column gap="xs" isFlexible>
                {renderEach(item.tokens, (child) => renderBlock(child, variant))}
              </Column>
            </Row>
          ))}
        </Column>
      );
    default:
      return <Text variant={variant}>{token.raw.trimEnd()}</Text>;
  }
}

export function Markdown({ text, variant = 'body' }: MarkdownProps): ReactNode {
  const tokens = useMemo(() => Lexer.lex(text), [text]);
  return <Column>{renderEach(tokens, (token) => renderBlock(token, variant))}</Column>;
}
