import type { Account } from '@sonbit/contract/auth';
import type { Card, DeckQuery, Material, MaterialSummary } from '@sonbit/contract/learning';
import { CARD_PAGE_SIZE, getCardPageOffset, getResumePosition } from '@sonbit/contract/learning-rules';
import { and, eq, gte, not, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { buildJsonObject, selectValue } from '../../database/subqueries';
import type { Settings } from '../../settings';
import { getReadableMaterial } from '../catalog/access';
import { cards } from '../catalog/tables';
import { getFileUrl } from '../files/urls';
import { notes } from '../notes/tables';

const CARD_FIELDS = { id: cards.id, title: cards.title, text: cards.text, imageFileId: cards.imageFileId };
type CardRow = Pick<typeof cards.$inferSelect, keyof typeof CARD_FIELDS>;

export const CARD_JSON = buildJsonObject(CARD_FIELDS);

export function toCard(settings: Settings, { imageFileId, ...card }: CardRow): Card {
  return { ...card, imageUrl: imageFileId && getFileUrl(settings, imageFileId) };
}

async function selectCardPage({ db, settings }: AppContext, deckId: string, offset: number): Promise<Card[]> {
  const rows = await db
    .select(CARD_FIELDS)
    .from(cards)
    .where(and(eq(cards.materialId, deckId), not(cards.archived), gte(cards.position, offset)))
    .orderBy(cards.position)
    .limit(CARD_PAGE_SIZE);
  return rows.map((row) => toCard(settings, row));
}

export async function getCardPage(
  context: AppContext,
  account: Account,
  materialId: string,
  offset: number,
): Promise<{ cards: Card[] }> {
  const { type } = await getReadableMaterial(context.db, account, materialId);
  return { cards: type === 'card' ? await selectCardPage(context, materialId, offset) : [] };
}

/** Returns the page that holds the card with `cardId`, or else `position`, or else the account's saved position. */
export async function getPagedDeckBody(
  context: AppContext,
  account: Account,
  deck: MaterialSummary,
  { cardId, position }: DeckQuery,
): Promise<Material<'card'>['body']> {
  const notedCardIds = selectValue(notes.cardId)
    .from(notes)
    .where(and(eq(notes.accountId, account.id), eq(notes.materialId, deck.id), not(notes.deleted)));
  const anchors = await context.db
    .select({ cardId: cards.id, position: cards.position })
    .from(cards)
    .where(
      and(
        sql`${cards.id} = any(array${notedCardIds} || ${cardId ?? null}::uuid)`,
        eq(cards.materialId, deck.id),
        not(cards.archived),
      ),
    );
  const linkedPosition = anchors.find((anchor) => anchor.cardId === cardId)?.position ?? position;
  const offset = getCardPageOffset(Math.min(linkedPosition ?? getResumePosition(deck), deck.length - 1));
  return { cards: await selectCardPage(context, deck.id, offset), page: { offset, anchors } };
}
