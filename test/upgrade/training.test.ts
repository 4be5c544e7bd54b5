import { trainingApi } from '@sonbit/contract/training';
import { expect, test } from 'vitest';
import { IDS } from './released-data';
import { setUpUpgradedServer } from './set-up-upgraded-server';

const { users } = setUpUpgradedServer();

test('a booking shows no change, and its notices keep their read state', async () => {
  const booking = await users.member.call(trainingApi.getBooking, { params: { id: IDS.bookings.confirmed } });

  expect(booking).toMatchObject({ calledOff: false, previousTime: null, previousVenue: null });
  expect(Object.fromEntries(booking.notices.map((notice) => [notice.id, notice]))).toMatchObject({
    [IDS.notices.read]: { read: true, updatedAt: null },
    [IDS.notices.unread]: { read: false, updatedAt: null },
  });
});
