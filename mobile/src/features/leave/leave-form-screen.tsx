import type { IsoDate } from '@sonbit/contract/dates';
import {
  HALF_DAY_PARTS,
  LEAVE_TYPES,
  leaveApi,
  leavePeriodSchema,
  newLeaveRequestSchema,
} from '@sonbit/contract/leave';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/button';
import { FormScreen } from '@/components/form-screen';
import { ListCard } from '@/components/list-card';
import { QueryState } from '@/components/query-state';
import { SelectField } from '@/components/select-field';
import { SwitchRow } from '@/components/selection-rows';
import { TextField } from '@/components/text-field';
import { TimeZoneNote } from '@/components/time-zone-note';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { showCreateResult } from '@/lib/create-result';
import { useClientId } from '@/lib/use-client-id';
import { useErrorReset } from '@/lib/use-error-reset';
import { useZodForm } from '@/lib/use-zod-form';
import { LeaveDateField } from './leave-date-field';
import { LEAVE_READS, useLeaveCalendar } from './queries';
import { useRoster } from './use-roster';
import { WorkingDaysCard } from './working-days-card';

const MIN_DATE_FIELD_WIDTH = 150;

export function LeaveFormScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useClientId();
  const { control, formState, handleSubmit, setValue, watch } = useZodForm(newLeaveRequestSchema, {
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
  const [hasPickedEnd, setHasPickedEnd] = useState(false);
  const validPeriod = leavePeriodSchema.safeParse({ start, end, halfDay }).data;
  const calendarQuery = useLeaveCalendar(start);
  const { workingDates, toggleDate } = useRoster(validPeriod, calendarQuery.data);
  const createRequest = useApiMutation(leaveApi.createRequest, {
    invalidates: LEAVE_READS,
    hasInlineError: true,
    onSuccess: (request, { body }) =>
      showCreateResult({
        sentFields: body,
        storedFields: request,
        successMessage: t('leave.form.sent'),
        mismatchMessage: t('leave.form.sentBeforeEdit'),
      }),
  });
  useErrorReset(watch, createRequest);

  function setEnd(date: IsoDate): void {
    setValue('end', date, { shouldDirty: true, shouldValidate: true });
  }

  function pickEnd(date: IsoDate): void {
    setHasPickedEnd(true);
    setEnd(date);
  }

  function adjustEndToStart(newStart: IsoDate): void {
    const keepsEnd = hasPickedEnd && !halfDay && end >= newStart;
    setHasPickedEnd(keepsEnd);
    setEnd(keepsEnd ? end : newStart);
  }

  function setHalfDay(isHalfDay: boolean): void {
    setValue('halfDay', isHalfDay, { shouldDirty: true });
    setValue('halfDayPart', isHalfDay ? 'morning' : undefined);
    if (start) setEnd(isHalfDay ? start : end);
  }

  function toggleWorkingDate(date: IsoDate): void {
    toggleDate(date);
    createRequest.reset();
  }

  return (
    <FormScreen
      title={t('leave.form.title')}
      parentHref="/work"
      submitLabel={t('leave.form.submit')}
      onSubmit={handleSubmit((values) => createRequest.mutate({ body: { ...values, workingDates } }))}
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
        <LeaveDateField
          control={control}
          name="start"
          label={t('leave.form.start')}
          onChange={adjustEndToStart}
        />
        <LeaveDateField
          control={control}
          name="end"
          label={t('leave.form.end')}
          minDate={start || undefined}
          onChange={pickEnd}
        />
      </ButtonRow>
      <TimeZoneNote />
      {validPeriod && (
        <QueryState query={calendarQuery} skeleton={['card']}>
          {(calendar) => (
            <WorkingDaysCard
              period={validPeriod}
              workingDates={workingDates}
              calendar={calendar}
              type={type}
              onToggleDate={toggleWorkingDate}
            />
          )}
        </QueryState>
      )}
      <ListCard>
        <SwitchRow
          title={t('leave.halfDay')}
          caption={t('leave.form.halfDayHint')}
          value={halfDay}
          onChange={setHalfDay}
        />
      </ListCard>
      {halfDay && (
        <SelectField
          control={control}
          name="halfDayPart"
          label={t('leave.form.halfDayPart')}
          variant="segments"
          options={HALF_DAY_PARTS.map((value) => ({ value, label: t(`leave.halfDayParts.${value}`) }))}
        />
      )}
      <TextField
        control={control}
        name="reason"
        label={t('leave.reason')}
        placeholder={t('leave.form.optional')}
        multiline
      />
    </FormScreen>
  );
}
