import { reviewApi } from '@sonbit/contract/review';
import { createMember } from '@sonbit/server/test/accounts';
import { markSource } from '@sonbit/server/test/review';
import { getMaterialId } from '../../dev/samples/learning/catalog-lookup';
import { saveServerNote } from '../support/notes';
import type { ScreenSpec } from './catalog';

const NOTE_LINE = 'Clean, rinse and dry each instrument before it is packed.';

/** Opens Review for a new member, whose only item is `position` of the sample material `materialKey`. */
function reviewPosition(materialKey: string, position: number): ScreenSpec['prepare'] {
  return async ({ app, server, t }) => {
    const member = await createMember(server);
    await markSource(member, 'card', await getMaterialId(server.context, materialKey), { position });
    await app.open('/review', member);
    await app.getButton(t('review.results.again')).waitFor();
  };
}

export default [
  {
    name: 'notes-flash-card',
    login: 'member',
    path: '/notes',
    async prepare({ app, t, translateSample }) {
      await app.pressButton(t('notes.new'));
      await app.fillFields({
        [t('notes.text')]: translateSample('What does PA++++ describe?'),
        [t('notes.answerField')]: translateSample('Protection from UVA. SPF is about UVB.'),
      });
    },
  },
  {
    name: 'notes-reader',
    path: '/',
    async prepare({ app, server, t, translateSample }) {
      const member = await createMember(server);
      await saveServerNote(member, { text: `${translateSample(NOTE_LINE)}\n`.repeat(8) });
      await app.open('/notes', member);
      await app.pressButton(t('notes.readAll'));
    },
  },
  { name: 'review-items', login: 'member', path: '/review-items' },
  { name: 'review-page', path: '/', prepare: reviewPosition('cleaning-instruments', 1) },
  { name: 'review-moment', path: '/', repeatsLayout: true, prepare: reviewPosition('gloves-and-masks', 5) },
  {
    name: 'review-offline',
    login: 'member',
    path: '/review',
    async prepare({ app, t }) {
      await app.getButton(t('review.results.again')).waitFor();
      await app.goOffline();
    },
  },
  {
    name: 'review-summary',
    path: '/',
    async prepare({ app, server, t }) {
      const member = await createMember(server);
      const params = { id: await getMaterialId(server.context, 'hand-hygiene') };
      const { itemCount } = await member.call(reviewApi.addDeck, { params });
      await app.open('/review', member);
      // A key press does not wait for the double-tap interval.
      await app.getButton(t('review.results.again')).press('Enter');
      for (let count = 0; count < itemCount; count++)
        await app.getButton(t('review.results.got-it')).press('Enter');
      await app.waitForIdleNetwork();
    },
  },
] satisfies ScreenSpec[];
