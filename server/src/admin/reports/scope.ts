import type { ReportFilters } from '@sonbit/contract/admin-reports';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { type Actor, buildScopeCondition } from '../../modules/auth/actor';
import { accounts, organizations } from '../../modules/auth/tables';
import { isInAudience } from '../../modules/catalog/access';
import { courses } from '../../modules/catalog/tables';
import { trainingErrors } from '../../modules/training/errors';
import { programs } from '../../modules/training/tables';
import { reportErrors } from './errors';

/** What the actor may see, narrowed by the filters. Each condition is on the table that it is named after. */
export interface ReportScope {
  actor: Actor;
  /** Set if the report is limited to one organization. */
  orgId: string | undefined;
  accountCondition: SQL | undefined;
  courseCondition: SQL | undefined;
  programCondition: SQL | undefined;
}

/** An organization outside the actor's scope is reported like an unknown one. */
async function resolveOrgId(
  db: Executor,
  actor: Actor,
  code: string | undefined,
): Promise<string | undefined> {
  if (code === undefined) return actor.role === 'organization' ? actor.orgId : undefined;
  const [organization] = await db
    .select({ id: organizations.id })
    .from(organizations)
    .where(and(eq(organizations.code, code), buildScopeCondition(actor, organizations.id)));
  if (!organization) throw reportErrors.create('unknown_organization', { code });
  return organization.id;
}

/** Throws for an unknown code or key, so that a misspelling does not look like an empty report. */
export async function resolveReportScope(
  db: Executor,
  actor: Actor,
  { organization, group, course: courseKey, program: programKey }: ReportFilters,
): Promise<ReportScope> {
  const orgId = await resolveOrgId(db, actor, organization);
  const accountCondition = and(
    buildScopeCondition(actor, accounts.orgId),
    orgId ? eq(accounts.orgId, orgId) : undefined,
    group ? sql`lower(${accounts.groupName}) = lower(${group})` : undefined,
  );

  const includesEveryAudience = actor.role === 'system' && !orgId;
  const courseCondition = and(
    includesEveryAudience ? undefined : isInAudience(courses, { orgId: orgId ?? null }),
    courseKey ? eq(courses.key, courseKey) : undefined,
  );
  if (courseKey && (await db.$count(courses, courseCondition)) === 0)
    throw reportErrors.create('unknown_course', { courseKey });

  const programCondition = programKey ? eq(programs.key, programKey) : undefined;
  if (programKey && (await db.$count(programs, programCondition)) === 0)
    throw trainingErrors.create('unknown_program', { programKey });

  return { actor, orgId, accountCondition, courseCondition, programCondition };
}
