import type { Span } from '@sonbit/contract/markdown-spans';
import { Fragment, type ReactNode } from 'react';
import { Linking, Text as NativeText, StyleSheet } from 'react-native';
import { showErrorToast } from '@/lib/toast';
import { useTheme } from '@/theme/theme-provider';

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  link: { textDecorationLine: 'underline' },
});

/** Parsed nodes have no identity and never reorder, so their index is their key. */
export function renderEach<Node>(
  nodes: Node[],
  renderNode: (node: Node, index: number) => ReactNode,
): ReactNode {
  // biome-ignore lint/suspicious/noArrayIndexKey: see above
  return nodes.map((node, index) => <Fragment key={index}>{renderNode(node, index)}</Fragment>);
}

function Link({ href, children }: { href: string; children: ReactNode }): ReactNode {
  const color = useTheme().colors.primary;
  return (
    <NativeText
      role="link"
      style={[styles.link, { color }]}
      onPress={() => Linking.openURL(href).catch(showErrorToast)}
    >
      {children}
    </NativeText>
  );
}

/** Returns the children of a `Text`. */
export function renderSpans(spans: Span[]): ReactNode {
  return renderEach(spans, ({ text, isBold, href }) => {
    const content = isBold ? <NativeText style={styles.bold}>{text}</NativeText> : text;
    return href ? <Link href={href}>{content}</Link> : content;
  });
}
