import { lazy, type ReactNode, Suspense } from 'react';
import type { MarkdownProps } from './markdown.lazy';
import { Text } from './text';

const ParsedMarkdown = lazy(() => import('./markdown.lazy'));

/** Shows `text` unformatted until the parser has loaded. */
export function Markdown({ text, variant }: MarkdownProps): ReactNode {
  return (
    <Suspense fallback={<Text variant={variant}>{text}</Text>}>
      <ParsedMarkdown text={text} variant={variant} />
    </Suspense>
  );
}
