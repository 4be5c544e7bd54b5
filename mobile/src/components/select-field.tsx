import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '@/lib/use-disclosure';
import { FieldFrame, PickerField } from './field-frame';
import type { IconComponent } from './icon';
import { OptionSheet } from './option-sheet';
import { Segments } from './segments';
import { type Option, RadioList } from './selection-rows';
import type { FormFieldProps } from './text-field';

interface SelectFieldProps<Values extends FieldValues, Output> extends FormFieldProps<Values, Output> {
  options: readonly Option<unknown>[];
  /** `segments` suits two or three short options, `list` a few with captions, and `sheet` many. */
  variant: 'segments' | 'list' | 'sheet';
  icon?: IconComponent;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  variant,
  icon,
}: SelectFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  const frameProps = { label, hint, error: fieldState.error?.message, focusRef: field.ref };
  const choiceProps = { label, options, value: field.value, onChange: field.onChange };

  if (variant !== 'sheet') {
    return (
      <FieldFrame {...frameProps}>
        {variant === 'segments' ? <Segments {...choiceProps} /> : <RadioList {...choiceProps} />}
      </FieldFrame>
    );
  }
  const valueText = options.find(({ value }) => value === field.value)?.label;
  return (
    <>
      <PickerField
        {...frameProps}
        icon={icon}
        valueText={valueText}
        placeholder={t('common.select')}
        hasChevron
        onPress={sheet.open}
      />
      {sheet.isOpen && <OptionSheet {...choiceProps} onClose={sheet.close} />}
    </>
  );
}
