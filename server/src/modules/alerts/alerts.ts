import { canUseFeature } from '@sonbit/contract/access';
import type { Alert, AlertDates } from '@sonbit/contract/alerts';
import type { Account } from '@sonbit/contract/auth';
import { formatMessage, type Locale } from '@sonbit/contract/locale';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { and, desc, eq, not, type SQL } from 'drizzle-orm';
import { insertInBatches } from '../../database/batches';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import type { AlertDefinition } from './alert-definition';
import { ALERT_KINDS, type AlertKind } from './kinds';
import { alerts } from './tables';

export interface NewAlert {
  /** Defaults to a random id. */
  id?: string;
  accountId: string;
  kind: AlertKind;
  /** The subject's name. It is shown as it is in every language. */
  body: string;
  dates?: AlertDates;
  /** Above 1, the title is the kind's `summary`. */
  itemCount?: number;
  targetRoute: string;
}

/** Call in the transaction of the change that the alerts announce. */
export function createAlerts(tx: Executor, createdAt: Date, newAlerts: NewAlert[]): Promise<void> {
  return insertInBatches(
    tx,
    alerts,
    newAlerts.map((alert) => ({ ...alert, createdAt })),
  );
}

function isVisibleTo(account: Account): SQL | undefined {
  const visibleKinds = Object.entries(ALERT_KINDS)
    .filter(([, { feature }]) => canUseFeature(account, feature))
    .map(([kind]) => kind);
  return and(eq(alerts.accountId, account.id), equalsAny(alerts.kind, visibleKinds));
}

function toAlert(row: typeof alerts.$inferSelect, locale: Locale): Alert {
  const definition: AlertDefinition = ALERT_KINDS[row.kind];
  const title = row.itemCount > 1 && definition.summary ? definition.summary : definition;
  return {
    ...row,
    category: definition.category,
    title: formatMessage(title, locale, { count: row.itemCount }),
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listAlerts(
  db: Executor,
  account: Account,
  { cursor, limit }: PageQuery,
  locale: Locale,
): Promise<Page<Alert>> {
  const afterCursor = buildCursorCondition(cursor, {
    columns: [alerts.createdAt, alerts.id],
    direction: 'desc',
  });
  const rows = await db
    .select()
    .from(alerts)
    .where(and(isVisibleTo(account), afterCursor))
    .orderBy(desc(alerts.createdAt), desc(alerts.id))
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: (row) => [row.createdAt, row.id],
    toItem: (row) => toAlert(row, locale),
  });
}

export async function countUnreadAlerts(db: Executor, account: Account): Promise<number> {
  return db.$count(alerts, and(isVisibleTo(account), not(alerts.read)));
}

export async function markAlertRead(
  db: Executor,
  account: Account,
  alertId: string,
  locale: Locale,
): Promise<Alert> {
  const [row] = await db
    .update(alerts)
    .set({ read: true })
    .where(and(isVisibleTo(account), eq(alerts.id, alertId)))
    .returning();
  return toAlert(requireFound(row), locale);
}

export async function markAllAlertsRead(db: Executor, account: Account): Promise<void> {
  await db
    .update(alerts)
    .set({ read: true })
    .where(and(isVisibleTo(account), not(alerts.read)));
}
