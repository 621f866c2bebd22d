import React, { useRef, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, radius, shadows, sizes, spacing } from '../../theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  variant?: 'filled' | 'underline';
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  variant = 'filled',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);

  function selectOption(option: Value, index: number): void {
    onChange(option);
    if (index < options.length / 2) {
      scrollView.current?.scrollTo({ x: 0, animated: false });
    } else {
      scrollView.current?.scrollToEnd({ animated: false });
    }
  }

  const tabList = (
    <View role="tablist" style={[styles.row, styles[`${variant}Row`]]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectOption(option.value, index)}
            style={styles.target}>
            <View
              style={[
                styles.segment,
                styles[`${variant}Segment`],
                isSelected && styles[`${variant}Selected`],
              ]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  // Underline tabs scroll where large text makes them wider than the screen.
  return variant === 'underline' ? (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}>
      {tabList}
    </ScrollView>
  ) : (
    tabList
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  scrollView: { flexGrow: 0 },
  scrollContent: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2 },
  filledRow: {
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  filledSegment: {
    margin: spacing.xs,
    borderRadius: radius.control - spacing.xs,
  },
  filledSelected: {
    backgroundColor: isDark ? colors.outline : colors.surface,
    boxShadow: shadows.segment,
  },
  underlineRow: {
    flexGrow: 1,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  underlineSegment: {
    marginBottom: -1,
    paddingHorizontal: 6,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  underlineSelected: { borderColor: colors.primary },
}));
