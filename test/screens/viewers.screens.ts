import { getMaterialId } from '../../dev/samples/learning/catalog-lookup';
import type { ScreenContext, ScreenSpec } from './catalog';

async function getManualPath({ server }: Pick<ScreenContext, 'server'>): Promise<string> {
  return `/materials/${await getMaterialId(server.context, 'reprocessing-manual')}?position=7`;
}

export default [
  {
    name: 'reader-find',
    login: 'staff',
    path: getManualPath,
    async prepare({ app, t, translateSample }) {
      await app.pressButton(t('files.find'));
      await app.getByRole('searchbox', t('files.find')).fill(translateSample('autoclave'));
      await app.getText('1 / 4').waitFor();
    },
  },
  {
    name: 'reader-contents',
    login: 'staff',
    path: getManualPath,
    async prepare({ app, t, translateSample }) {
      await app.pressButton(t('files.contents'));
      await app.getButton(new RegExp(translateSample('Steam sterilization'))).waitFor();
    },
  },
  {
    name: 'video-full-screen',
    login: 'member',
    path: async ({ server }) => `/materials/${await getMaterialId(server.context, 'laser-safety-basics')}`,
    async prepare({ app, t }) {
      await app.getByRole('slider').waitFor();
      await app.pressButton(t('files.fullScreen'));
    },
  },
] satisfies ScreenSpec[];
