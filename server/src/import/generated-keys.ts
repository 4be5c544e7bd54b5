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

interface KeyMatchInput<Content> {
  listedRows: (Content & { key?: string })[];
  storedRows: (Content & { key: string; archived: boolean })[];
  getIdentity(row: Content): ContentIdentity;
}

/**
 * Returns a function that gives each of `listedRows` its key. A row without one takes the key of the
 * stored row with the same text, so it keeps its id when the list is reordered or its other fields change.
 */
export function createKeyMatcher<Content>({
  listedRows,
  storedRows,
  getIdentity,
}: KeyMatchInput<Content>): (row: Content & { key?: string }) => string {
  function serializeText(row: Content): string {
    const { parentId, text } = getIdentity(row);
    return `${parentId}\0${text}`;
  }
  const serializeIdentity = (row: Content): string => `${serializeText(row)}\0${getIdentity(row).variant}`;

  const keylessRows = listedRows.filter(({ key }) => key === undefined);
  const candidates = storedRows.filter(({ key }) => key.startsWith(GENERATED_KEY_PREFIX));
  const keysByIdentity = new Map(candidates.map((row) => [serializeIdentity(row), row.key]));
  const listedIdentities = new Set(keylessRows.map(serializeIdentity));
  const addedByText = groupBy(
    keylessRows.filter((row) => !keysByIdentity.has(serializeIdentity(row))),
    serializeText,
  );
  const removedByText = groupBy(
    candidates.filter((row) => !row.archived && !listedIdentities.has(serializeIdentity(row))),
    serializeText,
  );

  for (const [text, addedRows] of addedByText) {
    const removedRows = removedByText.get(text) ?? [];
    // One row of a text replacing one other is an edit. With more, the pairs cannot be determined.
    const editedRow = addedRows.length === 1 && removedRows.length === 1 ? removedRows[0] : undefined;
    for (const row of addedRows)
      keysByIdentity.set(serializeIdentity(row), editedRow?.key ?? `${GENERATED_KEY_PREFIX}${randomUUID()}`);
  }

  return (row) => {
    const key = row.key ?? keysByIdentity.get(serializeIdentity(row));
    if (key === undefined) throw new Error('row is not one of listedRows');
    return key;
  };
}
