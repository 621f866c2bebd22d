import React from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../theme';
import { SelectionMark } from '../forms/SelectionMark';
import { layoutStyles } from '../layout/layoutStyles';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value> {
  isVisible: boolean;
  onClose(): void;
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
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
      <View role="radiogroup">
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            aria-label={option.label}
            onPress={() => chooseValue(option.value)}
            style={[layoutStyles.row, styles.option]}>
            <Text style={layoutStyles.fill}>{option.label}</Text>
            <SelectionMark shape="radio" isSelected={option.value === value} />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ option: { minHeight: sizes.control } });
