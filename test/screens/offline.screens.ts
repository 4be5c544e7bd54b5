import { learningApi } from '@sonbit/contract/learning';
import type { ScreenContext, ScreenSpec } from './catalog';

async function getCoursePath({ api, translateSample }: ScreenContext) {
  const { items } = await api.call(learningApi.listCourses, {
    query: { q: translateSample('Skin care foundations') },
  });
  return `/courses/${items[0]?.id}`;
}

async function saveCourse({ app, t }: ScreenContext) {
  await app.pressButton(new RegExp(`^${t('offline.save')} · `));
  await app.getButton(t('offline.saved')).waitFor();
}

export default [
  { name: 'course-saved', repeatsLayout: true, login: 'member', path: getCoursePath, prepare: saveCourse },
  {
    name: 'course-device-full',
    login: 'member',
    path: getCoursePath,
    async prepare({ app, t }) {
      await app.page.evaluate(() => {
        navigator.storage.estimate = async () => ({ quota: 0, usage: 0 });
      });
      await app.pressButton(new RegExp(`^${t('offline.save')} · `));
      await app.getByRole('alert').waitFor();
    },
  },
  {
    name: 'offline-data',
    login: 'member',
    path: getCoursePath,
    async prepare(context) {
      await saveCourse(context);
      await context.app.relaunch('/offline-data');
      await context.app
        .getButton(new RegExp(`^${context.translateSample('Skin care foundations')}`))
        .waitFor();
    },
  },
  { name: 'offline-data-empty', repeatsLayout: true, login: 'newMember', path: '/offline-data' },
] satisfies ScreenSpec[];
