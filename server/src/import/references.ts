import { and, eq } from 'drizzle-orm';
import { equalsAny } from '../database/queries';
import { buildStaffSubject } from '../modules/auth/accounts';
import { buildScopeCondition, isInScope } from '../modules/auth/actor';
import { accounts, organizations } from '../modules/auth/tables';
import { PUBLIC_AUDIENCE } from './field-schemas';
import type { ImportRow, ImportRun } from './section';

/**
 * Adds `orgId` for the organization code in `field`.
 * A row whose code is unknown, or outside the actor's scope, is reported and dropped.
 */
export async function resolveOrganizations<
  Field extends string,
  Row extends ImportRow<Record<Field, string>>,
>(run: ImportRun, rows: Row[], field: Field): Promise<(Row & { orgId: string })[]> {
  const codes = rows.map((row) => row.value[field]);
  const storedRows = await run.tx
    .select()
    .from(organizations)
    .where(and(equalsAny(organizations.code, codes), buildScopeCondition(run.actor, organizations.id)));
  for (const { id } of storedRows) run.reportOrganization(id);
  const idsByCode = new Map(storedRows.map(({ code, id }) => [code, id]));
  return rows.flatMap((row) => {
    const orgId = idsByCode.get(row.value[field]);
    if (orgId) return [{ ...row, orgId }];
    const target = { sectionName: 'organizations', name: row.value[field] };
    run.reportMissingReference(row, [field], `Unknown organization "${target.name}"`, target);
    return [];
  });
}

/** Adds `orgId` for `audience`: null when public. Public rows come last in the result. */
export async function resolveAudiences<Row extends ImportRow<{ audience: string }>>(
  run: ImportRun,
  rows: Row[],
): Promise<(Row & { orgId: string | null })[]> {
  const publicRows = rows.filter((row) => row.value.audience === PUBLIC_AUDIENCE);
  const canPublish = isInScope(run.actor, null);
  if (!canPublish) {
    for (const row of publicRows)
      run.reportError(row, ['audience'], 'Only a publisher may import public content');
  }
  const organizationRows = rows.filter((row) => row.value.audience !== PUBLIC_AUDIENCE);
  return [
    ...(await resolveOrganizations(run, organizationRows, 'audience')),
    ...(canPublish ? publicRows.map((row) => ({ ...row, orgId: null })) : []),
  ];
}

/** Adds `orgId` and `accountId`. A row that names unknown staff is reported and dropped. */
export async function resolveStaff<Row extends ImportRow<{ organization: string; staffId: string }>>(
  run: ImportRun,
  rows: Row[],
): Promise<(Row & { orgId: string; accountId: string })[]> {
  const getSubject = ({ value }: Row): string => buildStaffSubject(value.organization, value.staffId);
  const storedRows = await run.tx
    .select({ id: accounts.id, authSubject: accounts.authSubject })
    .from(accounts)
    .where(and(equalsAny(accounts.authSubject, rows.map(getSubject)), eq(accounts.type, 'staff')));
  const idsBySubject = new Map(storedRows.map(({ authSubject, id }) => [authSubject, id]));
  const organizationRows = await resolveOrganizations(run, rows, 'organization');
  return organizationRows.flatMap((row) => {
    const accountId = idsBySubject.get(getSubject(row));
    if (accountId) return [{ ...row, accountId }];
    const target = { sectionName: 'staff', name: row.value.staffId };
    run.reportMissingReference(row, ['staffId'], `Unknown staff "${getSubject(row)}"`, target);
    return [];
  });
}
