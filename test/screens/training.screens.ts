import { type BookingStatus, trainingApi } from '@sonbit/contract/training';
import type { ScreenContext, ScreenSpec } from './catalog';

function buildProgramPath(title: string, suffix = '') {
  return async ({ api, translateSample }: ScreenContext) => {
    const { items } = await api.call(trainingApi.listPrograms);
    return `/programs/${items.find((program) => program.title === translateSample(title))?.id}${suffix}`;
  };
}

function buildBookingPath(status: BookingStatus, { calledOff = false } = {}) {
  return async ({ api }: ScreenContext) => {
    const { items } = await api.call(trainingApi.listBookings);
    return `/bookings/${items.find((booking) => booking.status === status && booking.calledOff === calledOff)?.id}`;
  };
}

export default [
  {
    name: 'training-list',
    login: 'member',
    path: '/training',
    prepare: ({ app }) => app.page.locator('img[src^="blob:"]').nth(2).waitFor(),
  },
  {
    name: 'training-near-me',
    repeatsLayout: true,
    login: 'member',
    path: '/training',
    async prepare({ app, t }) {
      await app.page.context().grantPermissions(['geolocation']);
      await app.page.context().setGeolocation({ latitude: 37.48, longitude: 127.01 });
      await app.getByRole('switch', t('training.location.nearMe')).click();
      await app
        .getText(/ km · /)
        .first()
        .waitFor();
    },
  },
  {
    name: 'training-location-denied',
    login: 'newMember',
    path: '/training',
    async prepare({ app, t }) {
      await app.page.context().grantPermissions([]);
      await app.getByRole('switch', t('training.location.nearMe')).click();
      await app.pressButton(t('common.continue'));
      await app.getButton(t('common.openSettings')).waitFor();
    },
  },
  {
    name: 'training-date-filter',
    login: 'member',
    path: '/training',
    prepare: ({ app, t }) => app.pressButton(t('training.filters.date')),
  },
  { name: 'training-program', login: 'member', path: buildProgramPath('Hands-on skin analysis') },
  { name: 'training-apply', login: 'member', path: buildProgramPath('Hands-on skin analysis', '/apply') },
  {
    name: 'training-apply-full',
    repeatsLayout: true,
    login: 'member',
    path: buildProgramPath('Laser safety lab', '/apply'),
    async prepare({ app, t }) {
      await app.pressButton(t('training.apply.submit'));
      await app.getByRole('alert').waitFor();
    },
  },
  { name: 'training-bookings', login: 'member', path: '/bookings' },
  {
    name: 'training-bookings-past',
    repeatsLayout: true,
    login: 'member',
    path: '/bookings',
    prepare: ({ app, t }) => app.getByRole('radio', t('training.bookings.periods.past')).click(),
  },
  { name: 'training-bookings-empty', repeatsLayout: true, login: 'newMember', path: '/bookings' },
  {
    name: 'training-booking-attended',
    repeatsLayout: true,
    login: 'member',
    path: buildBookingPath('attended'),
  },
  { name: 'training-booking', login: 'member', path: buildBookingPath('confirmed') },
  {
    name: 'training-booking-applied',
    login: 'member',
    path: buildBookingPath('applied'),
    prepare: ({ app, translateSample }) =>
      app.pressButton(new RegExp(`^${translateSample('The itinerary is ready')}`)),
  },
  {
    name: 'training-booking-called-off',
    login: 'member',
    path: buildBookingPath('cancelled', { calledOff: true }),
  },
  {
    name: 'training-booking-rejected',
    repeatsLayout: true,
    login: 'member',
    path: buildBookingPath('rejected'),
  },
  {
    name: 'training-booking-cancel',
    repeatsLayout: true,
    login: 'member',
    path: buildBookingPath('confirmed'),
    prepare: ({ app, t }) => app.pressButton(t('training.cancel.button')),
  },
  {
    name: 'training-saved-file',
    login: 'member',
    path: buildBookingPath('confirmed'),
    async prepare({ app, t, translateSample }) {
      await app.pressButton(
        t('training.materials.manage').replace('{{name}}', translateSample('Floor plan')),
      );
    },
  },
  {
    name: 'training-handout',
    repeatsLayout: true,
    login: 'member',
    path: buildBookingPath('confirmed'),
    async prepare({ app, translateSample }) {
      await app.pressButton(new RegExp(`^${translateSample('Workshop handbook')}`));
      await app.getText(translateSample('The day')).waitFor();
    },
  },
] satisfies ScreenSpec[];
