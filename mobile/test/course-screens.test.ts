import { randomUUID } from 'node:crypto';
import { UNANSWERED } from '@sonbit/contract/questions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchForm, parseBody, pressControl, settleRequest } from './forms';
import { flushUpdates, ID, MEMBER, STAFF } from './launch-app';
import { QUESTION_PROMPT } from './question-prompt';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const COURSE_ID = randomUUID();

function buildDeck(title: string, cardCount = 3) {
  const cards = Array.from({ length: cardCount }, (_, index) => ({
    id: randomUUID(),
    title: `${title} card ${index + 1}`,
    text: '',
    imageUrl: null,
  }));
  return {
    id: randomUUID(),
    orgId: null,
    courseId: COURSE_ID,
    type: 'card',
    title,
    fieldTag: 'nursing',
    requiresVerified: false,
    length: cards.length,
    progress: null,
    assignment: null,
    body: { cards },
  };
}

const COMPLETED_LESSON = {
  ...buildDeck('First'),
  progress: { completed: true, positionSec: 0, pageIndex: 2, playedRanges: [], updatedAt: MEMBER.createdAt },
};
const SECOND_LESSON = buildDeck('Second');
const LAST_LESSON = buildDeck('Third');
const LESSONS = [COMPLETED_LESSON, SECOND_LESSON, LAST_LESSON];
const COURSE = {
  id: COURSE_ID,
  orgId: null,
  title: 'Basics',
  description: '',
  fieldTag: 'nursing',
  coverUrl: null,
  lessons: LESSONS,
  lessonIds: LESSONS.map(({ id }) => id),
  completedLessonIds: [COMPLETED_LESSON.id],
  completedLessonCount: 1,
  completionPercent: 33,
  exam: null,
  examId: null,
  examPassed: false,
  assignment: null,
};
const HOME = {
  summary: { reviewDueCount: 0, minutesThisWeek: 0, examsPassed: 0 },
  openAttempts: [],
  continue: [SECOND_LESSON],
  courses: [COURSE],
  materials: [],
};

/** Returns the writes that the app sends. They stay pending until a test answers them. */
function openScreen(initialUrl: string, responses = {}, account = MEMBER) {
  const lessonResponses = Object.fromEntries(LESSONS.map((lesson) => [`/materials/${lesson.id}`, lesson]));
  return launchForm({
    account,
    initialUrl,
    responses: { '/learn': HOME, [`/courses/${COURSE_ID}`]: COURSE, ...lessonResponses, ...responses },
  });
}

async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
  // Runs the timer of a double-tap guard that has just mounted.
  await flushUpdates();
}

describe('a lesson', () => {
  test('that is the last of its course offers an earlier, unfinished one', async () => {
    await openScreen(`/materials/${LAST_LESSON.id}?position=2`);

    await pressButton(/^Second/);

    expect(screen.getByText('Second card 1')).toBeOnTheScreen();
  });

  test('shows how much of it is left once it is started', async () => {
    await openScreen(`/courses/${COURSE_ID}`);

    for (const name of ['Continue lesson 2', 'Next card', 'Back']) await pressButton(name);

    expect(screen.getByRole('button', { name: /^2\. Second/ })).toHaveTextContent(/2 cards left/);
  });

  test('that is opened from Continue leads to the next one of the course being taken', async () => {
    await openScreen('/learn', {
      [`/materials/${SECOND_LESSON.id}`]: { ...SECOND_LESSON, courseId: randomUUID() },
    });
    expect(screen.getByRole('button', { name: /^Second/ })).toHaveTextContent(/Up next/);

    for (const name of [/^Second/, 'Next card', 'Next card']) await pressButton(name);

    expect(screen.getByRole('button', { name: /^Third/ })).toHaveTextContent(/Up next/);
  });
});

test('Learn home shows the due date of each assignment, and marks an overdue one', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T01:00:00Z') });
  const buildAssignment = (dueDate) => ({ dueDate, countsFrom: null, completedAt: null });
  const courses = ['2027-01-07', '2027-01-20'].map((dueDate) => ({
    ...COURSE,
    id: randomUUID(),
    assignment: buildAssignment(dueDate),
  }));
  const materials = [{ ...LAST_LESSON, assignment: buildAssignment('2027-01-08') }];

  await openScreen('/learn', { '/learn': { ...HOME, courses, materials } }, STAFF);

  const labels = screen.getAllByText(/^(Overdue|Due) /).map(({ props }) => props.children);
  expect(labels).toEqual(['Overdue · Jan 7', 'Due Jan 20', 'Due Jan 8']);
});

describe('the position in a deck', () => {
  const STARTED_DECK = {
    ...buildDeck('Long', 5),
    progress: { ...COMPLETED_LESSON.progress, completed: false, pageIndex: 0 },
  };
  const DECK_PATH = `/materials/${STARTED_DECK.id}`;
  const pressNextCard = () => fireEvent.press(screen.getByRole('button', { name: 'Next card' }));

  test('is reported once for cards that are turned in quick succession', async () => {
    const writes = await openScreen(DECK_PATH, { [DECK_PATH]: STARTED_DECK });

    for (let count = 0; count < 3; count++) {
      pressNextCard();
      await act(() => jest.advanceTimersByTimeAsync(200));
    }
    await flushUpdates();

    expect(writes.map(parseBody)).toMatchObject([{ pageIndex: 3, jumped: false }]);
  });

  test('is reported when the deck is closed right after a turn', async () => {
    const writes = await openScreen(DECK_PATH, { [DECK_PATH]: STARTED_DECK });

    pressNextCard();
    await pressControl('button', 'Back');
    // The outbox sends the study time first.
    await settleRequest(() => writes[0].respond(204));

    expect(writes.map(parseBody)).toContainEqual(expect.objectContaining({ pageIndex: 1 }));
  });
});

describe('the exam of a course', () => {
  const EXAM = {
    id: ID,
    title: 'Skin care',
    questionCount: 1,
    passScore: 70,
    timeLimitMin: null,
    unlocked: true,
    openAttemptId: null,
  };
  const COURSE_RESPONSES = { [`/courses/${COURSE_ID}`]: { ...COURSE, examId: EXAM.id, exam: EXAM } };
  const NEW_ATTEMPT = {
    id: randomUUID(),
    examId: EXAM.id,
    courseId: COURSE_ID,
    accountId: ID,
    title: EXAM.title,
    passScore: EXAM.passScore,
    status: 'open',
    startedAt: '2027-01-08T00:00:00.000Z',
    deadline: null,
    submittedAt: null,
    score: null,
    passed: null,
    questions: [QUESTION_PROMPT],
    answers: [UNANSWERED],
  };
  const FAILED_ATTEMPT = {
    ...NEW_ATTEMPT,
    id: randomUUID(),
    status: 'graded',
    submittedAt: '2027-01-08T00:10:00.000Z',
    score: 0,
    passed: false,
    answersHidden: true,
    questions: [{ ...QUESTION_PROMPT, correct: false, keyCorrected: false }],
    answers: [1],
  };

  async function respondToStart(writes) {
    const request = writes.find(({ url }) => url.endsWith(`/exams/${EXAM.id}/attempts`));
    act(() => request.respond(200, NEW_ATTEMPT));
    await flushUpdates();
  }

  test('can be retaken from a failed result', async () => {
    const resultPath = `/attempts/${FAILED_ATTEMPT.id}`;
    const writes = await openScreen(resultPath, { ...COURSE_RESPONSES, [resultPath]: FAILED_ATTEMPT });

    for (const name of ['Retake the exam', 'Start the exam']) await pressButton(name);
    await respondToStart(writes);

    expect(screen.getByLabelText('0 of 1 answered')).toBeOnTheScreen();
  });

  test('is offered on Learn home when it starts after its screen was closed', async () => {
    const writes = await openScreen('/learn', COURSE_RESPONSES);
    for (const name of [/^Basics/, 'Take the exam', 'Start the exam', 'Back', 'Back'])
      await pressButton(name);

    await respondToStart(writes);

    expect(screen.getByText('Unfinished exam: Skin care')).toBeOnTheScreen();
  });
});
