import { getMaterialId } from '../../dev/samples/learning/catalog-lookup';
import type { ScreenContext, ScreenSpec } from './catalog';

async function searchSamples({ app, translateSample }: ScreenContext): Promise<void> {
  await app.getByRole('searchbox').fill(translateSample('wavelength'));
  await app
    .getButton(new RegExp(translateSample('wavelength'), 'i'))
    .first()
    .waitFor();
}

export default [
  { name: 'search-prompt', login: 'member', path: '/search', repeatsLayout: true },
  { name: 'search-results', login: 'member', path: '/search', prepare: searchSamples },
  {
    name: 'search-offline',
    login: 'member',
    path: '/learn',
    repeatsLayout: true,
    async prepare({ app, t, translateSample }) {
      await app.getText(t('learning.examsPassed')).waitFor();
      await app.goOffline();
      await app.pressButton(t('common.search'));
      await app.getByRole('searchbox').fill(translateSample('laser'));
      await app
        .getButton(new RegExp(translateSample('laser'), 'i'))
        .first()
        .waitFor();
    },
  },
  {
    name: 'card-list',
    login: 'member',
    path: async ({ server }) =>
      `/materials/${await getMaterialId(server.context, 'hand-hygiene')}?position=2`,
    async prepare({ app, t }) {
      await app.pressButton(new RegExp(`^${t('learning.cardList.title')}`));
      await app.getButton(/^3 /).waitFor();
    },
  },
] satisfies ScreenSpec[];
