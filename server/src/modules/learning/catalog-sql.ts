import type { Account } from '@sonbit/contract/auth';
import { getWeekStart, type IsoDate } from '@sonbit/contract/dates';
import { sql } from 'drizzle-orm';

// Who a prepared read of materials or courses is for. It is a row, so that one statement can serve several.

export interface Viewer {
  account: Account;
  now: Date;
  /** The date on the account's device. */
  today?: IsoDate;
}

/** A statement that uses the columns below selects from this, and takes `getViewerValues`. */
export const VIEWERS = sql`json_to_recordset(${sql.placeholder('viewers')})
  viewer ("viewerIndex" int, "accountId" uuid, "orgId" uuid, now timestamptz, today date, "weekStart" date)`;

export const VIEWER_INDEX = sql`viewer."viewerIndex"`;
export const ACCOUNT_ID = sql`viewer."accountId"`;
export const VIEWER = { orgId: sql`viewer."orgId"` };
export const NOW = sql`viewer.now`;
export const TODAY = sql`viewer.today`;
export const WEEK_START = sql`viewer."weekStart"`;

export function getViewerValues(...viewers: Viewer[]): { viewers: string } {
  const rows = viewers.map(({ account, now, today }, viewerIndex) => ({
    viewerIndex,
    accountId: account.id,
    orgId: account.orgId,
    now,
    today,
    weekStart: today && getWeekStart(today),
  }));
  return { viewers: JSON.stringify(rows) };
}
