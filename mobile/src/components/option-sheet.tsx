import type { ReactNode } from 'react';
import { type ChoiceProps, RadioList } from './selection-rows';
import { Sheet } from './sheet';

export function OptionSheet<Value>({
  onClose,
  onChange,
  ...choiceProps
}: ChoiceProps<Value> & { onClose(): void }): ReactNode {
  function selectOption(value: Value): void {
    onClose();
    onChange(value);
  }
  return (
    <Sheet title={choiceProps.label} onClose={onClose}>
      <RadioList {...choiceProps} onChange={selectOption} />
    </Sheet>
  );
}
