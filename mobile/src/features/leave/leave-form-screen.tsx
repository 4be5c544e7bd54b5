import type { IsoDate } from '@sonbit/contract/dates';
import { LEAVE_TYPES, leaveApi, leavePeriodSchema, newLeaveRequestSchema } from '@sonbit/contract/leave';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/button';
import { DateField } from '@/components/date-field';
import { FormScreen } from '@/components/form-screen';
import { ListCard } from '@/components/list-card';
import { SelectField } from '@/components/select-field';
import { SwitchRow } from '@/components/selection-rows';
import { TextField } from '@/components/text-field';
import { TimeZoneNote } from '@/components/time-zone-note';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { showToast } from '@/lib/toast';
import { useClientId } from '@/lib/use-client-id';
import { useZodForm } from '@/lib/use-zod-form';
import { LEAVE_READS } from './queries';
import { WorkingDaysCard } from './working-days-card';

const MIN_DATE_FIELD_WIDTH = 150;
const LEAVE_FIELD_NAMES = ['type', 'start', 'end', 'halfDay', 'reason'] as const;

export function LeaveFormScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useClientId();
  const { control, formState, handleSubmit, setValue, trigger, watch } = useZodForm(newLeaveRequestSchema, {
    id,
    type: 'annual',
    start: '',
    end: '',
    halfDay: false,
    reason: '',
  });
  const [type, start, end, halfDay = false] = useWatch({
    control,
    name: ['type', 'start', 'end', 'halfDay'],
  });
  const validPeriod = leavePeriodSchema.safeParse({ start, end, halfDay }).data;
  const createRequest = useApiMutation(leaveApi.createRequest, {
    invalidates: LEAVE_READS,
    hasInlineError: true,
    onSuccess(request, { body }) {
      // A retry after a lost response returns the first request, without the edits made since.
      const matchesInput = LEAVE_FIELD_NAMES.every((name) => request[name] === body[name]);
      if (matchesInput) showToast(t('leave.form.sent'));
      else showToast(t('leave.form.sentBeforeEdit'), 'danger');
    },
  });

  // A refusal names the days that were sent, so it is cleared when the input changes.
  const { isError, reset: clearError } = createRequest;
  useEffect(() => {
    if (isError) return watch(clearError).unsubscribe;
  }, [isError, clearError, watch]);

  function setEnd(date: IsoDate): void {
    setValue('end', date, { shouldDirty: true, shouldValidate: true });
  }

  function adjustEndToStart(newStart: IsoDate): void {
    setEnd(halfDay || end < newStart ? newStart : end);
  }

  function setHalfDay(isHalfDay: boolean): void {
    setValue('halfDay', isHalfDay, { shouldDirty: true });
    if (start) setEnd(isHalfDay ? start : end);
  }

  return (
    <FormScreen
      title={t('leave.form.title')}
      parentHref="/work"
      submitLabel={t('leave.form.submit')}
      onSubmit={handleSubmit((body) => createRequest.mutate({ body }))}
      mutation={createRequest}
      isDirty={formState.isDirty}
    >
      <SelectField
        control={control}
        name="type"
        label={t('leave.form.type')}
        variant="segments"
        options={LEAVE_TYPES.map((value) => ({ value, label: t(`leave.types.${value}`) }))}
      />
      <ButtonRow minWidth={MIN_DATE_FIELD_WIDTH}>
        <DateField control={control} name="start" label={t('leave.form.start')} onChange={adjustEndToStart} />
        <DateField
          control={control}
          name="end"
          label={t('leave.form.end')}
          minDate={start || undefined}
          onChange={() => trigger('end')}
        />
      </ButtonRow>
      <TimeZoneNote />
      <ListCard>
        <SwitchRow
          title={t('leave.halfDay')}
          caption={t('leave.form.halfDayHint')}
          value={halfDay}
          onChange={setHalfDay}
        />
      </ListCard>
      <TextField
        control={control}
        name="reason"
        label={t('leave.reason')}
        placeholder={t('leave.form.optional')}
        icon={MessageSquare}
      />
      {validPeriod && <WorkingDaysCard period={validPeriod} type={type} />}
    </FormScreen>
  );
}
