import { randomUUID } from 'node:crypto';
import * as Location from 'expo-location';
import { getPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { launchForm, pressControl } from '../../../test/forms';
import { flushUpdates, launchApp, MEMBER } from '../../../test/launch-app';
import { buildBooking, buildNotice, buildSessionTime } from '../../../test/training';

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

describe('the list', () => {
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

test('the reminder of a week’s tour gives its first and last date', async () => {
  getPermissionsAsync.mockResolvedValue({ granted: true });
  const session = { start: buildSessionTime('2099-02-01').start, end: buildSessionTime('2099-02-08').end };
  await openScreen('/training', { '/bookings': buildPage([buildBooking({ session })]) });
  expect(scheduleNotificationAsync.mock.lastCall[0].content.body).toMatch(/^Feb 1, 2099 .* – Feb 8, 2099 /);
});
