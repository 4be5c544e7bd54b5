import { YEAR_RANGE } from '@sonbit/contract/dates';
import { HALF_DAY } from '@sonbit/contract/leave-rules';
import * as z from 'zod';
import { equalsAny } from '../../database/queries';
import { staffReferenceShape } from '../../import/field-schemas';
import { resolveStaff } from '../../import/references';
import type { ImportSection } from '../../import/section';
import { upsertRecords } from '../../import/upsert';
import { lockAccount } from '../auth/accounts';
import { selectBalances } from './balances';
import { leaveBalances } from './tables';

const dayCountSchema = z.number().min(0).max(366).multipleOf(HALF_DAY);

const rowSchema = z.strictObject({
  ...staffReferenceShape,
  year: z.int().min(YEAR_RANGE.minimum).max(YEAR_RANGE.maximum),
  grantedDays: dayCountSchema,
  /** Days that were taken without a request in the app. */
  usedDays: dayCountSchema.optional(),
});

export const leaveBalancesSection: ImportSection<z.infer<typeof rowSchema>> = {
  name: 'leaveBalances',
  roles: ['organization'],
  rowSchema,
  async importRows(run, rows) {
    const records = (await resolveStaff(run, rows)).map((row) => {
      const { year, grantedDays, usedDays } = row.value;
      return {
        source: row,
        values: { accountId: row.accountId, year, grantedDays, importedUsedDays: usedDays },
      };
    });
    const results = await upsertRecords(run, leaveBalances, {
      label: 'leave balances',
      keyColumns: ['accountId', 'year'],
      records,
    });

    // Without the lock, a concurrent request could spend days that this import is taking away.
    for (const { outcome, values } of results) {
      if (outcome === 'changed') await lockAccount(run.tx, values.accountId);
    }
    const sourcesById = new Map(results.map(({ id, source }) => [id, source]));
    const isImported = equalsAny(leaveBalances.id, [...sourcesById.keys()]);
    for (const { id, usedDays, pendingDays, remainingDays } of await selectBalances(
      run.tx,
      isImported,
      results.length,
    )) {
      const source = sourcesById.get(id);
      if (source && remainingDays < 0) {
        run.reportError(
          source,
          ['grantedDays'],
          `Must be at least ${usedDays + pendingDays}, the days used or pending`,
        );
      }
    }
  },
};
