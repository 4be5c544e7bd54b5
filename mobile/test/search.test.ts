import { fireEvent, screen } from 'expo-router/testing-library';
import { flushUpdates, ID, launchApp, MEMBER } from './launch-app';

const NOTE = {
  id: ID,
  accountId: ID,
  text: 'Ask about the steam tray',
  deleted: false,
  updatedAt: '2026-01-06T00:00:00.000Z',
  materialId: null,
  material: null,
  position: null,
  cardId: null,
};

/** Searches for "steam tray". Without `result`, the search fails. */
async function runSearch(result?) {
  await launchApp({
    account: MEMBER,
    initialUrl: '/search',
    responses: {
      '/search': result && {
        items: [{ id: ID, title: 'Manual', position: null, excerpt: null, ...result }],
        nextCursor: null,
      },
      '/notes/changes': { items: [NOTE], revision: 1, hasMore: false },
    },
    handleRequest({ url, respond }) {
      if (new URL(url).pathname === '/search') respond(500, { code: 'internal_error', reason: 'Failed' });
    },
  });
  fireEvent.changeText(screen.getByLabelText('Search lessons and notes'), 'steam tray');
  // Once for the debounce, and once for the response.
  await flushUpdates();
  await flushUpdates();
}

test.each([
  ['the phrase that the page has', 'Load the steam tray', 'steam tray'],
  ['the longest word, if the words are apart', 'A tray lets steam in', 'steam'],
])('a page opens with Find on %s', async (_name, excerpt, expected) => {
  await runSearch({ type: 'document', position: 6, excerpt });

  fireEvent.press(screen.getByText('Manual · p. 7'));
  await flushUpdates();

  expect(screen).toHaveSearchParams({ id: ID, position: '6', find: expected });
});

test('a note without a lesson opens in the editor', async () => {
  await runSearch({ type: 'note', title: '', excerpt: NOTE.text });

  fireEvent.press(screen.getByText('My note'));
  await flushUpdates();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE.text);
});

test('a locked lesson says how to open it', async () => {
  await runSearch({ type: 'card', title: 'Steam trays', locked: true });

  expect(screen.getByText('Verify your e-mail to open')).toBeOnTheScreen();
});

test('a failed search offers Retry', async () => {
  await runSearch();

  expect(screen.getByText('Retry')).toBeOnTheScreen();
});
