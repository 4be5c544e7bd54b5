import { type PositionFields, type WorkPosition, workHistoryApi } from '@sonbit/contract/career-entries';
import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/date-field';
import { ListCard } from '@/components/list-card';
import { SwitchRow } from '@/components/selection-rows';
import { TextField } from '@/components/text-field';
import { getServiceToday } from '@/lib/clock';
import { useFormatter } from '@/lib/format';
import { EditEntryScreen, EntryFormScreen } from './entry-form-screen';
import { WORK_HISTORY } from './entry-kinds';
import { EntryListScreen } from './entry-list-screen';
import { formatPeriod } from './format-period';
import { useEntryForm } from './use-entry-form';

const EMPTY_FIELDS: PositionFields = { employer: '', role: '', startDate: '', endDate: null };

export function WorkHistoryScreen(): ReactNode {
  const formatter = useFormatter();
  return (
    <EntryListScreen
      kind={WORK_HISTORY}
      getRowProps={(position) => ({
        title: position.role,
        caption: `${position.employer}\n${formatPeriod(formatter, position)}`,
      })}
    />
  );
}

export function PositionFormScreen({ entry }: { entry?: WorkPosition }): ReactNode {
  const { t } = useTranslation();
  const form = useEntryForm(workHistoryApi, entry?.id, entry ?? EMPTY_FIELDS);
  const { control, setValue, watch } = form;
  const [startDate, endDate] = watch(['startDate', 'endDate']);
  return (
    <EntryFormScreen kind={WORK_HISTORY} form={form}>
      <TextField
        control={control}
        name="employer"
        label={t('career.workHistory.employer')}
        icon={WORK_HISTORY.icon}
        autoComplete="organization"
      />
      <TextField
        control={control}
        name="role"
        label={t('career.workHistory.role')}
        icon={Briefcase}
        autoComplete="organization-title"
      />
      <DateField
        control={control}
        name="startDate"
        label={t('career.workHistory.startDate')}
        maxDate={getServiceToday()}
      />
      <ListCard>
        <SwitchRow
          title={t('career.workHistory.isCurrent')}
          value={endDate === null}
          onChange={(isCurrent) =>
            setValue('endDate', isCurrent ? null : (entry?.endDate ?? ''), { shouldDirty: true })
          }
        />
      </ListCard>
      {endDate !== null && (
        <DateField
          control={control}
          name="endDate"
          label={t('career.workHistory.endDate')}
          minDate={startDate || undefined}
        />
      )}
    </EntryFormScreen>
  );
}

export function EditPositionScreen(): ReactNode {
  return <EditEntryScreen kind={WORK_HISTORY} form={PositionFormScreen} />;
}
