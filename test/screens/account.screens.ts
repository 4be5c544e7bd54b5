import { createStaff } from '@sonbit/server/test/accounts';
import type { ScreenSpec } from './catalog';

export default [
  {
    name: 'welcome',
    path: '/',
    async prepare({ app, t }) {
      await app.page.evaluate(() => localStorage.clear());
      await app.page.reload();
      await app.getButton(t('auth.welcome.accept')).waitFor();
    },
  },
  { name: 'sign-in', path: '/' },
  {
    name: 'sign-in-staff-refused',
    path: '/',
    async prepare({ app, t }) {
      await app.getByRole('radio', t('auth.accountTypes.staff')).click();
      await app.fillFields({
        [t('auth.organizationCode')]: 'unknown',
        [t('auth.staffId')]: 'n-017',
        [t('auth.password')]: 'wrong',
      });
      await app.pressButton(t('auth.signIn'));
      await app.getByRole('alert').waitFor();
    },
  },
  { name: 'sign-up', path: '/sign-up', prepare: ({ app, t }) => app.pressButton(t('auth.signUp')) },
  { name: 'forgot-password', repeatsLayout: true, path: '/forgot-password' },
  {
    name: 'reset-password',
    path: '/forgot-password',
    async prepare({ app, t }) {
      await app.fillFields({ [t('auth.email')]: 'name@example.com' });
      await app.pressButton(t('auth.reset.sendCode'));
      await app.getField(t('auth.code')).waitFor();
    },
  },
  { name: 'verify-email', login: 'newMember', path: '/verify-email' },
  {
    name: 'verify-email-not-sent',
    login: 'newMember',
    path: '/verify-email?codeSent=false',
    repeatsLayout: true,
  },
  { name: 'change-email', login: 'newMember', path: '/change-email', repeatsLayout: true },
  { name: 'privacy-notice', path: '/privacy-notice' },
  {
    name: 'update-required',
    repeatsLayout: true,
    login: 'member',
    path: '/me',
    async prepare({ app, t }) {
      const json = { code: 'update_required', reason: 'Update Sonbit' };
      await app.page.route('**/api/me', (route) => route.fulfill({ status: 426, json }));
      await app.relaunch('/me');
      await app.getText(t('auth.update.title')).waitFor();
    },
  },
  { name: 'operator-notice', login: 'operator', path: '/' },
  {
    name: 'required-password',
    repeatsLayout: true,
    path: '/',
    async prepare({ app, server, t }) {
      await app.open('/', await createStaff(server, { mustChangePassword: true }));
      await app.getField(t('auth.newPassword')).waitFor();
    },
  },
  { name: 'me', login: 'member', path: '/me' },
  { name: 'me-unverified', login: 'newMember', path: '/me' },
  { name: 'me-staff', repeatsLayout: true, login: 'staff', path: '/me' },
  {
    name: 'me-language',
    login: 'member',
    path: '/me',
    prepare: ({ app, t }) => app.getText(t('settings.language')).click(),
  },
  {
    name: 'me-offline-data',
    repeatsLayout: true,
    login: 'member',
    path: '/me',
    prepare: ({ app, t }) => app.getText(t('offline.title')).click(),
  },
  {
    name: 'me-notification-permission',
    login: 'member',
    path: '/me',
    prepare: ({ app, t }) => app.pressButton(t('alerts.permission.turnOn')),
  },
  { name: 'privacy', repeatsLayout: true, login: 'member', path: '/privacy' },
  { name: 'change-password', login: 'member', path: '/change-password' },
  { name: 'delete-account', repeatsLayout: true, login: 'member', path: '/delete-account' },
  { name: 'alerts', login: 'member', path: '/alerts' },
  { name: 'alerts-staff', repeatsLayout: true, login: 'staff', path: '/alerts' },
  { name: 'alerts-empty', repeatsLayout: true, login: 'newMember', path: '/alerts' },
  { name: 'gated', login: 'staff', path: '/delete-account' },
  { name: 'not-found', repeatsLayout: true, login: 'member', path: '/no-such-page' },
] satisfies ScreenSpec[];
