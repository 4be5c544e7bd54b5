import type { PreferredConditions } from '@sonbit/contract/career-conditions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useFormatter } from '@/lib/format';
import { SPACING } from '@/theme/tokens';
import { formatSalary } from './condition-labels';

// A value that wraps under its label stays aligned with the other values.
const styles = StyleSheet.create({ value: { flexGrow: 1, textAlign: 'right' } });

export function ConditionRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row gap="xs" isWrapping style={{ columnGap: SPACING.lg }}>
      <Text color="muted">{label}</Text>
      <Text variant="strong" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

interface ConditionRowsProps {
  region: PreferredConditions['prefRegion'];
  employment: PreferredConditions['prefEmployment'];
  /** Null omits the row. */
  shift: PreferredConditions['prefShift'] | null;
  salaryKrw: number | null;
  salaryLabel: string;
}

/** The working conditions that a job offers or that a résumé prefers. */
export function ConditionRows({
  region,
  employment,
  shift,
  salaryKrw,
  salaryLabel,
}: ConditionRowsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      <ConditionRow
        label={t('jobs.region')}
        value={t(region ? `jobs.regions.${region}` : 'jobs.noPreference')}
      />
      <ConditionRow
        label={t('jobs.employment')}
        value={t(employment ? `jobs.employmentTypes.${employment}` : 'jobs.noPreference')}
      />
      {shift && <ConditionRow label={t('jobs.shift')} value={t(`jobs.shifts.${shift}`)} />}
      <ConditionRow label={salaryLabel} value={formatSalary(formatter, salaryKrw)} />
    </>
  );
}
