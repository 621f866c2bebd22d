import React, {
  useState,
  type ComponentRef,
  type ReactNode,
  type Ref,
} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import {
  createStyles,
  fontFamily,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
  error?: string;
  /** Marks the field only, for a row of narrow fields that shows the message under the row. */
  isErrorHidden?: boolean;
  /** Less padding, for a narrow field. */
  isDense?: boolean;
  /** The minimum height of a multiline field. */
  height?: number;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shown inside a multiline field, under the text. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isErrorHidden = false,
  isDense = false,
  height = 96,
  icon,
  trailing,
  footer,
  style,
  boxStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          boxStyle,
          isFocused && styles.focusedBox,
          !!error && styles.invalidBox,
        ]}>
        <View style={styles.row}>
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} size={20} color="textSecondary" />
            </View>
          )}
          <TextInput
            aria-label={label}
            placeholder={isLabelHidden ? label : undefined}
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.primary}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              isDense && styles.denseInput,
              icon && styles.inputAfterIcon,
              inputProps.multiline && [
                styles.multilineInput,
                { minHeight: height },
              ],
            ]}
            {...inputProps}
          />
          {trailing}
        </View>
        {footer}
      </View>
      {!isErrorHidden && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceVariant,
  },
  focusedBox: { borderColor: colors.outlineStrong },
  invalidBox: { borderColor: colors.primary },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 14,
    fontFamily,
    fontSize: 16,
    fontWeight: '500',
    color: colors.text,
  },
  denseInput: { paddingLeft: 10, paddingRight: spacing.xs },
  inputAfterIcon: { paddingLeft: spacing.sm, paddingRight: spacing.xs },
  multilineInput: {
    paddingVertical: spacing.md,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
}));
