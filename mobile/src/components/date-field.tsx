import type { IsoDate } from '@sonbit/contract/dates';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/lib/format';
import { useDisclosure } from '@/lib/use-disclosure';
import { CompactFontScale } from '@/theme/font-scale';
import { Calendar, type CalendarProps } from './calendar';
import { PickerField } from './field-frame';
import { Sheet } from './sheet';
import type { FormFieldProps } from './text-field';

interface CalendarSheetProps extends CalendarProps {
  title: string;
  onClose(): void;
  /** Shown under the calendar. */
  children?: ReactNode;
}

export function CalendarSheet({
  title,
  onClose,
  onChange,
  children,
  ...calendarProps
}: CalendarSheetProps): ReactNode {
  function selectDate(date: IsoDate): void {
    onClose();
    onChange(date);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <CompactFontScale>
        <Calendar {...calendarProps} onChange={selectDate} />
      </CompactFontScale>
      {children}
    </Sheet>
  );
}

export type DateFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Partial<Omit<CalendarProps, 'value'>>;

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onChange,
  ...calendarProps
}: DateFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useFormatter();
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  const value: IsoDate | undefined = field.value || undefined;

  function changeDate(date: IsoDate): void {
    field.onChange(date);
    onChange?.(date);
  }

  return (
    <>
      <PickerField
        focusRef={field.ref}
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        icon={CalendarIcon}
        valueText={value && formatDateWithWeekday(value)}
        placeholder={t('common.select')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <CalendarSheet
          {...calendarProps}
          title={label}
          value={value}
          onChange={changeDate}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
