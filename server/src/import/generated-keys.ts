import { randomUUID } from 'node:crypto';
import { groupBy } from './group-by';

const GENERATED_KEY_PREFIX = 'generated:';

/** What identifies a card or a question that has no key. */
interface ContentIdentity {
  parentId: string;
  text: string;
  /** Distinguishes rows that share a text: a card's title, or a question's options. */
  variant: string;
}

export type IdentityField = 'text' | 'variant';

interface KeyMatchInput<Content> {
  listedRows: (Content & { key?: string })[];
  storedRows: (Content & { key: string; archived: boolean })[];
  getIdentity(row: Content): ContentIdentity;
  /** The fields that each identify an edited row by themselves, in the order in which they are tried. */
  identifyingFields: IdentityField[];
}

/**
 * Returns a function that gives each of `listedRows` its key. A row without one takes the key of the
 * stored row with the same identity, or else with the same value in one of `identifyingFields`.
 */
export function createKeyMatcher<Content>({
  listedRows,
  storedRows,
  getIdentity,
  identifyingFields,
}: KeyMatchInput<Content>): (row: Content & { key?: string }) => string {
  function serializeFields(row: Content, fields: IdentityField[]): string {
    const identity = getIdentity(row);
    return [identity.parentId, ...fields.map((field) => identity[field])].join('\0');
  }
  const serializeIdentity = (row: Content): string => serializeFields(row, ['text', 'variant']);

  const keylessRows = listedRows.filter(({ key }) => key === undefined);
  const candidates = storedRows.filter(({ key }) => key.startsWith(GENERATED_KEY_PREFIX));
  const keysByIdentity = new Map(candidates.map((row) => [serializeIdentity(row), row.key]));
  const listUnmatchedRows = (): Content[] =>
    keylessRows.filter((row) => !keysByIdentity.has(serializeIdentity(row)));

  for (const field of identifyingFields) {
    const serializeField = (row: Content): string => serializeFields(row, [field]);
    const matchedKeys = new Set(keylessRows.map((row) => keysByIdentity.get(serializeIdentity(row))));
    const removedByField = groupBy(
      candidates.filter((row) => !row.archived && !matchedKeys.has(row.key)),
      serializeField,
    );
    for (const [value, [addedRow, otherAddedRow]] of groupBy(listUnmatchedRows(), serializeField)) {
      const [removedRow, otherRemovedRow] = removedByField.get(value) ?? [];
      // One row replacing one other is an edit. With more, the pairs cannot be determined.
      if (addedRow && removedRow && !otherAddedRow && !otherRemovedRow)
        keysByIdentity.set(serializeIdentity(addedRow), removedRow.key);
    }
  }
  for (const row of listUnmatchedRows())
    keysByIdentity.set(serializeIdentity(row), `${GENERATED_KEY_PREFIX}${randomUUID()}`);

  return (row) => {
    const key = row.key ?? keysByIdentity.get(serializeIdentity(row));
    if (key === undefined) throw new Error('row is not one of listedRows');
    return key;
  };
}
