import { type Alias, type Document, type Node, visit } from 'yaml';
import { InputFileError } from './file-source';

// Aliases may add this many characters, plus a multiple of the file's own length.
const BASE_EXPANSION_LENGTH = 1024 ** 2;
const EXPANSION_RATIO = 10;

/**
 * Replaces each alias with the node that it names. Nested aliases grow exponentially, so their expanded length
 * is checked first. The parser's own `maxAliasCount` also refuses defaults that every row merges.
 */
export function expandAliases(document: Document, textLength: number): void {
  const nodesByAnchor = new Map<string, Node>();
  const targetsByAlias = new Map<Alias, Node>();
  // How many characters the aliases inside a node add to it.
  const addedLengths = new Map<unknown, number>();
  const getAddedLength = (node: unknown): number => addedLengths.get(node) ?? 0;

  visit(document, {
    Value(_, node) {
      if (node.anchor) nodesByAnchor.set(node.anchor, node);
    },
    Alias(_, alias, ancestors) {
      const target = nodesByAnchor.get(alias.source);
      if (!target?.range) return;
      if (ancestors.includes(target))
        throw new InputFileError(`The alias *${alias.source} is inside the value that it names`);
      targetsByAlias.set(alias, target);
      const length = target.range[1] - target.range[0] + getAddedLength(target);
      for (const ancestor of ancestors) addedLengths.set(ancestor, getAddedLength(ancestor) + length);
      if (getAddedLength(document) > BASE_EXPANSION_LENGTH + EXPANSION_RATIO * textLength)
        throw new InputFileError(
          `Aliases and merges such as *${alias.source} repeat too much text. Nest them less, or write the values out`,
        );
    },
  });
  if (targetsByAlias.size > 0) visit(document, { Alias: (_, alias) => targetsByAlias.get(alias) });
}
