import React from 'react';

import { RadioGroup, type RadioGroupProps } from '../forms/RadioGroup';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> extends RadioGroupProps<Value> {
  isVisible: boolean;
  onClose(): void;
  title: string;
}

/** Radio buttons in a sheet that closes when one is chosen. */
export function ChoiceSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>) {
  function chooseValue(chosenValue: Value): void {
    sheetProps.onClose();
    onChange(chosenValue);
  }
  return (
    <Sheet {...sheetProps}>
      <RadioGroup options={options} value={value} onChange={chooseValue} />
    </Sheet>
  );
}
