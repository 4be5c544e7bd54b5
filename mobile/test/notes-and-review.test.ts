import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getNoteStore } from '@/features/notes/note-store';
import { useSessionStore } from '@/lib/session/session-store';
import { flushUpdates, ID, launchApp, MEMBER } from './launch-app';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByLabelText(name));
  await flushUpdates();
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

afterEach(() => act(() => onlineManager.setOnline(true)));

describe('Notes', () => {
  const NOTE = {
    id: ID,
    accountId: ID,
    text: 'Saved text',
    answer: null,
    deleted: false,
    updatedAt: '2026-01-06T00:00:00.000Z',
    materialId: null,
    material: null,
    position: null,
    cardId: null,
  };

  /** Opens Notes, and returns the list to which each write that the app sends is added. */
  async function openNotes(notes, draft?) {
    const writes = [];
    await launchApp({
      account: MEMBER,
      initialUrl: '/notes',
      responses: { '/notes/changes': { items: notes, revision: 1, hasMore: false } },
      handleRequest({ method, url, body, respond }) {
        if (method === 'GET') return;
        const fields = JSON.parse(body);
        writes.push({ path: new URL(url).pathname, ...fields });
        if (method === 'PUT') respond(200, { ...NOTE, ...fields, superseded: false });
      },
    });
    const { drafts } = getNoteStore(useSessionStore.getState().signedIn.session);
    if (draft) await act(() => drafts.updateEntry(draft.id, () => draft));
    return writes;
  }

  async function writeFlashCard() {
    await pressButton('New note');
    await fillField('Note', 'What does PA describe?');
    await fillField('Answer (optional)', 'UVA protection');
  }

  test('a confirmation over the editor is the only sheet that screen readers reach', async () => {
    await openNotes([NOTE]);
    await pressButton('Edit note');

    fireEvent.press(screen.getByText('Delete'));
    await flushUpdates();

    expect(screen.getByText('Delete this note?')).toBeVisible();
    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  test('adds a new note with an answer to review', async () => {
    const writes = await openNotes([]);
    await writeFlashCard();

    await pressButton('Save');

    expect(writes).toMatchObject([
      { text: 'What does PA describe?', answer: 'UVA protection' },
      { path: '/review-items', sourceId: writes[0].id },
    ]);
  });

  test('leaves a flash card out of review when the switch is turned off', async () => {
    const writes = await openNotes([]);
    await writeFlashCard();

    fireEvent.press(screen.getByText('Add to review'));
    await pressButton('Save');

    expect(writes).toMatchObject([{ answer: 'UVA protection' }]);
  });

  test('removes an answer whose field is emptied', async () => {
    const writes = await openNotes([{ ...NOTE, answer: 'Saved answer' }]);
    await pressButton('Edit note');

    await fillField('Answer (optional)', '');
    await pressButton('Save');

    expect(writes).toMatchObject([{ id: ID, answer: null }]);
  });

  test('keeps the answer when a draft of version 1.0.0 is saved', async () => {
    const draft = { ...NOTE, text: 'Draft text', answer: undefined };
    const writes = await openNotes([{ ...NOTE, answer: 'Saved answer' }], draft);
    await pressButton('Edit note');

    await pressButton('Save');

    expect(writes).toMatchObject([{ id: ID, text: 'Draft text', answer: 'Saved answer' }]);
  });

  test.each([
    ['Keep as a new note', expect.not.stringMatching(ID)],
    ['Replace the newer version', ID],
  ])('shows the newer version beside an old draft, and offers "%s"', async (buttonName, id) => {
    const writes = await openNotes([NOTE], {
      ...NOTE,
      text: 'Old draft',
      updatedAt: '2026-01-05T00:00:00.000Z',
    });
    await pressButton('Edit note');
    expect(screen.getByText(/changed on another device/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Save')).toBeNull();

    await pressButton(buttonName);

    expect(writes).toMatchObject([{ id, text: 'Old draft' }]);
  });

  test('queues no edit for a note that is saved unchanged', async () => {
    const writes = await openNotes([NOTE]);
    await pressButton('Edit note');

    await fillField('Note', NOTE.text);
    await pressButton('Save');

    expect(screen.queryByLabelText('Save')).toBeNull();
    expect(writes).toEqual([]);
  });

  test('finds a note offline by one Hangul character', async () => {
    await openNotes(['손 위생', '레이저 안전'].map((text) => ({ ...NOTE, id: randomUUID(), text })));
    expect(screen.getByText('레이저 안전')).toBeOnTheScreen();
    act(() => onlineManager.setOnline(false));

    await fillField('Search notes', '손');

    expect(screen.queryByText('레이저 안전')).toBeNull();
    expect(screen.getByText('손 위생')).toBeOnTheScreen();
  });

  test('lists a note that is created during a search', async () => {
    await openNotes([NOTE]);
    await fillField('Search notes', NOTE.text);

    await pressButton('New note');
    await fillField('Note', 'Unrelated');
    await pressButton('Save');

    expect(screen.getByText('Unrelated')).toBeOnTheScreen();
  });

  test('shows a long note to its end without the editor', async () => {
    await openNotes([{ ...NOTE, text: `${'Long text. '.repeat(100)}The end` }]);
    expect(screen.queryByText(/The end/)).toBeNull();

    fireEvent.press(screen.getByText('Read all'));

    expect(await screen.findByText(/The end/)).toBeOnTheScreen();
  });
});

describe('a review sitting', () => {
  function buildItem(number: number) {
    return {
      id: randomUUID(),
      accountId: ID,
      sourceType: 'note',
      sourceId: ID,
      intervalDays: 1,
      dueDate: '2026-01-05',
      prompt: `Prompt ${number}`,
      answer: `Answer ${number}`,
      details: null,
      imageUrl: null,
      question: null,
      file: null,
      subtitle: null,
      material: null,
      course: null,
    };
  }

  /** Opens Review, and returns the list to which each grade that the server applies is added. */
  async function openReview(itemCount: number, lostPart?: 'request' | 'response') {
    let items = Array.from({ length: itemCount }, (_, index) => buildItem(index + 1));
    const grades = [];
    await launchApp({
      account: MEMBER,
      initialUrl: '/review',
      responses: { '/health': { status: 'ok' } },
      handleRequest({ url, body, respond, fail }) {
        if (new URL(url).pathname === '/review-items')
          return respond(200, { items, nextCursor: null, dueCount: items.length });
        const item = items.find(({ id }) => url.endsWith(`${id}/grade`));
        if (!item) return;
        if (lostPart !== 'request') {
          items = items.filter((other) => other !== item);
          grades.push(`${item.prompt}: ${JSON.parse(body).result}`);
        }
        return lostPart ? fail({ isTimeout: false }) : respond(200, item);
      },
    });
    // The grade buttons ignore touches just after they appear.
    await flushUpdates();
    return grades;
  }

  test('ends with a summary after 20 cards, and Keep going starts the next', async () => {
    await openReview(21);

    for (let count = 0; count < 20; count++) await pressButton('Got it');
    expect(screen.getByText('20 cards reviewed')).toBeOnTheScreen();
    await pressButton('Keep going');

    expect(screen.getByText('Prompt 21')).toBeOnTheScreen();
  });

  test('brings back a card answered Again, and grades it once', async () => {
    const grades = await openReview(2);

    for (const buttonName of ['Again', 'Got it', 'Again']) await pressButton(buttonName);
    expect(screen.getByText('Prompt 1')).toBeOnTheScreen();
    await pressButton('Got it');

    expect(screen.getByText('Nothing left to review today')).toBeOnTheScreen();
    expect(grades).toEqual(['Prompt 1: again', 'Prompt 2: got-it']);
  });

  test('hides the answer again when a card follows itself', async () => {
    await openReview(1);
    await pressButton('Show answer');
    expect(screen.getByText('Answer 1')).toBeOnTheScreen();

    await pressButton('Again');

    expect(screen.queryByText('Answer 1')).toBeNull();
  });

  test.each([
    ['response', 'Prompt 2'],
    ['request', 'Prompt 1'],
  ])('after a grade whose %s is lost, shows %s', async (lostPart, expectedPrompt) => {
    await openReview(2, lostPart);

    await pressButton('Got it');

    expect(screen.getByText(expectedPrompt)).toBeOnTheScreen();
  });

  test('grades one item for a double tap on Got it', async () => {
    const grades = await openReview(2);

    fireEvent.press(screen.getByLabelText('Got it'));
    await pressButton('Got it');

    expect(grades).toEqual(['Prompt 1: got-it']);
  });

  test('moves past an item that was removed on another device', async () => {
    let items = [buildItem(1)];
    await launchApp({
      account: MEMBER,
      initialUrl: '/review',
      handleRequest({ url, respond }) {
        const { pathname } = new URL(url);
        if (pathname === '/review-items') respond(200, { items, nextCursor: null, dueCount: items.length });
        if (pathname.endsWith('/grade')) respond(404, { code: 'not_found', reason: 'Not found' });
      },
    });
    await flushUpdates();
    items = [];

    await pressButton('Got it');

    expect(screen.getByText('Nothing left to review today')).toBeOnTheScreen();
  });

  test('offline on the next day, shows the card that has become due', async () => {
    await openReview(1);
    for (const buttonName of ['Again', 'Got it']) await pressButton(buttonName);

    jest.setSystemTime(Date.now() + 24 * 3_600_000);
    act(() => onlineManager.setOnline(false));

    expect(screen.getByText('Prompt 1')).toBeOnTheScreen();
  });

  test('offline, pages through every due card and offers no grading', async () => {
    await openReview(21);
    act(() => onlineManager.setOnline(false));

    for (let count = 0; count < 20; count++) fireEvent.press(screen.getByLabelText('Next card'));

    expect(screen.getByText('Prompt 21')).toBeOnTheScreen();
    expect(screen.getByText(/Grading waits/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Got it')).toBeNull();
  });
});
