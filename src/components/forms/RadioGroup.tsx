import React from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../theme';
import { layoutStyles } from '../layout/layoutStyles';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SelectionMark } from './SelectionMark';

export interface RadioGroupProps<Value> {
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function RadioGroup<Value extends string>({
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup">
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          aria-label={option.label}
          onPress={() => onChange(option.value)}
          style={[layoutStyles.row, styles.option]}>
          <Text style={layoutStyles.fill}>{option.label}</Text>
          <SelectionMark shape="radio" isSelected={option.value === value} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ option: { minHeight: sizes.control } });
