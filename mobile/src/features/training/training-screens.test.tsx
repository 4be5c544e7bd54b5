import { randomUUID } from 'node:crypto';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import * as Location from 'expo-location';
import { getPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { setUpFileServer } from '../../../test/downloads';
import { fillField, getDayName, launchForm, parseBody, pressControl } from '../../../test/forms';
import { flushUpdates, launchApp, MEMBER } from '../../../test/launch-app';
import { buildBooking, buildNotice, buildSessionTime } from '../../../test/training';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

function buildSession(date, values = {}) {
  return {
    id: randomUUID(),
    ...buildSessionTime(date),
    capacity: 20,
    booked: 0,
    venueName: null,
    venueAddress: null,
    booking: null,
    ...values,
  };
}

const januarySession = buildSession('2099-01-15', { booked: 20 });
const februarySession = buildSession('2099-02-05');
const program = {
  ...buildBooking().program,
  id: randomUUID(),
  kind: 'program',
  title: 'Seminar',
  coverUrl: null,
  lat: 37.5,
  lng: 127,
  conditions: '',
  description: '',
  questions: [],
  sessions: [januarySession, februarySession],
  nextOpenStart: februarySession.start,
};

const buildPage = (items) => ({ items, nextCursor: null });

async function openScreen(initialUrl, responses = {}) {
  await launchApp({
    account: MEMBER,
    initialUrl,
    responses: { '/programs': buildPage([program]), [`/programs/${program.id}`]: program, ...responses },
  });
  await flushUpdates();
}

function openBooking(values) {
  const booking = buildBooking(values);
  return openScreen(`/bookings/${booking.id}`, { [`/bookings/${booking.id}`]: booking });
}

async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await flushUpdates();
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T01:00:00Z') });
});

afterEach(() => act(() => onlineManager.setOnline(true)));

describe('the list', () => {
  test('shows a program’s next session, cost and free seats', async () => {
    const sessions = [buildSession('2027-03-04')];
    await openScreen('/training', { '/programs': buildPage([{ ...program, sessions }]) });
    expect(screen.getByRole('button', { name: /^Seminar/ })).toHaveTextContent(
      /Thu, Mar 4 · 10:00–17:00.*Free20 seats left/,
    );
  });

  test('names the first date with seats when the next session is full', async () => {
    await openScreen('/training');
    expect(screen.getByText('Seats on Feb 5, 2099')).toBeVisible();
  });

  test('stops locating when no position arrives', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(jest.fn()));
    await openScreen('/training');
    await pressText('Near me');
    expect(screen.getByText('Locating…')).toBeVisible();

    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByText(/^Could not find your location/)).toBeOnTheScreen();
  });

  test('turns Near me off when the permission is revoked', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 35, longitude: 129 } });
    await openScreen('/training');
    await pressText('Near me');
    expect(await screen.findByText(/ km · /)).toBeVisible();

    act(() => focusManager.setFocused(false));
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
    act(() => focusManager.setFocused(true));
    await flushUpdates();

    expect(screen.getByRole('switch', { name: 'Near me' })).not.toBeChecked();
  });
});

describe('the filters', () => {
  /** Opens a list in which no program matches a filter. Returns the query parameters of each request. */
  async function openList() {
    const queries = [];
    await launchApp({
      account: MEMBER,
      initialUrl: '/training',
      handleRequest({ url, respond }) {
        const { pathname, search, searchParams } = new URL(url);
        if (pathname !== '/programs') return;
        queries.push(Object.fromEntries(searchParams));
        respond(200, buildPage(search ? [] : [program]));
      },
    });
    await flushUpdates();
    return queries;
  }

  test('combine the kind and the field', async () => {
    const queries = await openList();
    for (const text of ['Tours', 'Field', 'Hair']) await pressText(text);
    expect(queries.at(-1)).toEqual({ kind: 'tour', fieldTag: 'hair' });
  });

  test('request next week from Monday to Sunday', async () => {
    const queries = await openList();
    for (const text of ['Date', 'Next week']) await pressText(text);
    expect(queries.at(-1)).toEqual({ from: '2027-01-11', to: '2027-01-17' });
    expect(screen.getByRole('button', { name: 'Next week' })).toBeVisible();
  });

  test('request a chosen day', async () => {
    const queries = await openList();
    for (const text of ['Date', 'Choose a day']) await pressText(text);
    await pressControl('button', getDayName('2027-01-27'));
    expect(queries.at(-1)).toEqual({ from: '2027-01-27', to: '2027-01-27' });
  });

  test('are cleared by Show all when nothing matches', async () => {
    await openList();
    await pressText('Tours');
    expect(screen.getByText('No training matches these filters')).toBeVisible();

    await pressText('Show all');

    expect(screen.getByText('Seminar')).toBeVisible();
  });
});

describe('the form', () => {
  test('starts on the session that the card showed', async () => {
    await openScreen('/training', { '/programs': buildPage([{ ...program, sessions: [februarySession] }]) });
    await pressText('Seminar');
    await pressText('Apply');
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Feb 5/);
  });

  test('starts on no session when the person came from none', async () => {
    await openScreen(`/programs/${program.id}/apply`);
    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(2);
  });

  test('warns of an overlapping booking', async () => {
    await openScreen(`/programs/${program.id}/apply?session=${februarySession.id}`, {
      '/bookings': buildPage([buildBooking()]),
    });
    expect(screen.getByText(/^This overlaps your booking of Workshop/)).toBeVisible();
  });

  test('says that an answer edited after a lost response was not applied', async () => {
    const question = { id: randomUUID(), text: 'Workplace', options: null, required: false };
    const writes = await launchForm({
      account: MEMBER,
      initialUrl: `/programs/${program.id}/apply?session=${februarySession.id}`,
      responses: { [`/programs/${program.id}`]: { ...program, questions: [question] } },
    });
    await pressControl('button', 'Apply');
    const { id, sessionId } = parseBody(writes[0]);
    act(() => writes[0].fail({ isTimeout: false }));
    await flushUpdates();

    await fillField('Workplace (optional)', 'Ward 3');
    await pressControl('button', 'Retry');
    act(() => writes[1].respond(201, buildBooking({ id, sessionId })));
    await flushUpdates();

    expect(parseBody(writes[1])).toMatchObject({ id, answers: { [question.id]: 'Ward 3' } });
    expect(screen.getByText(/^Your application had already arrived/)).toBeOnTheScreen();
  });

  test('warns when a retry returns the booking of another session', async () => {
    const writes = await launchForm({
      account: MEMBER,
      initialUrl: `/programs/${program.id}/apply?session=${februarySession.id}`,
      responses: { [`/programs/${program.id}`]: program },
    });
    await pressControl('button', 'Apply');

    act(() => writes[0].respond(201, buildBooking({ sessionId: januarySession.id })));
    await flushUpdates();

    expect(screen.getByText(/^Your application had already arrived/)).toBeOnTheScreen();
  });
});

describe('a booking', () => {
  test('gives the venue that it had before a change', async () => {
    await openBooking({ previousVenue: { venueName: 'Pangyo Centre', venueAddress: '' } });
    expect(screen.getByText('The venue has changed. It was Pangyo Centre.')).toBeVisible();
  });

  test('holds no seat once its session has ended without a decision', async () => {
    await openBooking({ status: 'applied', session: buildSessionTime('2020-01-01') });
    expect(screen.getByText('The session ended before this booking was confirmed.')).toBeVisible();
  });

  test('calls the organizer', async () => {
    await openBooking({});
    Linking.openURL.mockResolvedValue(true);
    await pressText('Call');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:020000000');
  });

  test('copies the venue address', async () => {
    await openBooking({ program: { ...program, venueAddress: '1 Sample-ro, Seoul' } });
    await pressControl('button', 'Copy address');
    expect(setStringAsync).toHaveBeenCalledWith('1 Sample-ro, Seoul');
  });

  test('that was rejected before its cancellation shows the error and the new status', async () => {
    const booking = buildBooking({ status: 'applied' });
    await launchApp({
      account: MEMBER,
      initialUrl: `/bookings/${booking.id}`,
      handleRequest({ url, respond }) {
        if (url.endsWith(booking.id)) respond(200, booking);
        if (url.endsWith('/cancel')) respond(409, { code: 'booking_not_cancellable', reason: 'Too late' });
      },
    });
    await flushUpdates();
    await pressText('Cancel booking');
    booking.status = 'rejected';

    await pressText('Cancel booking');

    expect(screen.getByText('Too late')).toBeOnTheScreen();
    await pressText('Keep it');
    expect(screen.getByText('Not accepted')).toBeVisible();
  });

  test('that was cancelled passes a notice link to its replacement', async () => {
    const notice = buildNotice();
    const replacement = buildBooking({ notices: [notice] });
    const cancelled = buildBooking({ status: 'cancelled', replacementId: replacement.id });
    await openScreen(`/bookings/${cancelled.id}?notice=${notice.id}`, {
      [`/bookings/${cancelled.id}`]: cancelled,
      [`/bookings/${replacement.id}`]: replacement,
    });
    await flushUpdates();
    expect(screen.getByText('Room 402')).toBeVisible();
  });
});

describe('an unread notice', () => {
  const unreadValues = { notices: [buildNotice()], unreadNoticeCount: 1 };

  test('leaves the unread counts when it is read offline', async () => {
    const booking = buildBooking(unreadValues);
    await openScreen('/training', {
      '/bookings': buildPage([booking]),
      '/bookings/overview': { nextSessionStart: booking.session.start, unreadNoticeCount: 1 },
      [`/bookings/${booking.id}`]: booking,
    });
    // The count is on the My bookings card, and then on the booking's row.
    await pressText('1 new notice');
    await pressText('1 new notice');
    act(() => onlineManager.setOnline(false));

    await pressText('Where we meet');

    await pressControl('button', 'Back');
    expect(screen.getByRole('button', { name: /^Workshop/ })).not.toHaveTextContent(/new notice/);
    await pressControl('button', 'Back');
    expect(screen.getByRole('button', { name: /^My bookings/ })).not.toHaveTextContent(/new notice/);
  });

  test('of a past booking marks the Past segment, which lists the booking offline', async () => {
    const booking = buildBooking({ ...unreadValues, session: buildSessionTime('2020-01-01') });
    await launchApp({
      account: MEMBER,
      initialUrl: '/training',
      responses: { '/programs': buildPage([]) },
      handleRequest({ url, respond }) {
        const { pathname, searchParams } = new URL(url);
        if (pathname !== '/bookings') return;
        respond(200, buildPage(searchParams.get('period') === 'past' ? [booking] : []));
      },
    });
    await flushUpdates();
    act(() => onlineManager.setOnline(false));

    await pressText('My bookings');
    await pressControl('radio', 'Past · New');

    expect(screen.getByRole('button', { name: /^Workshop/ })).toHaveTextContent(/1 new notice/);
  });
});

describe('a handout', () => {
  const fileServer = setUpFileServer();
  const notices = [buildNotice({ attachments: [fileServer.addFile('Handout.pdf')] })];

  async function saveHandout() {
    // A confirmed booking would save the file automatically.
    await openBooking({ status: 'applied', notices });
    await pressControl('button', 'Save for offline: Handout');
  }

  test('shows a progress bar during its download', async () => {
    let failDownload: (error: Error) => void;
    File.downloadFileAsync.mockReturnValueOnce(
      new Promise((_resolve, reject) => {
        failDownload = reject;
      }),
    );
    await saveHandout();
    expect(screen.getByLabelText('Downloading')).toBeVisible();

    failDownload(new Error('Connection reset'));
    await flushUpdates();

    expect(screen.queryByLabelText('Downloading')).toBeNull();
  });

  test('is saved by Retry after a failed download', async () => {
    fileServer.failingRequests = ['Handout.pdf'];
    await saveHandout();
    fileServer.failingRequests = [];

    await pressControl('button', 'Retry');

    expect(screen.getByText(/^PDF.*Saved/)).toBeVisible();
  });

  test('is shared under its name', async () => {
    await saveHandout();
    await pressControl('button', 'Share or remove: Handout');
    await pressControl('button', 'Share');
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Handout\.pdf$/), {
      mimeType: 'application/pdf',
      dialogTitle: 'Handout.pdf',
    });
  });
});

test('the reminder of a week’s tour gives its first and last date', async () => {
  getPermissionsAsync.mockResolvedValue({ granted: true });
  const session = { start: buildSessionTime('2099-02-01').start, end: buildSessionTime('2099-02-08').end };
  await openScreen('/training', { '/bookings': buildPage([buildBooking({ session })]) });
  expect(scheduleNotificationAsync.mock.lastCall[0].content.body).toMatch(/^Feb 1, 2099 .* – Feb 8, 2099 /);
});
