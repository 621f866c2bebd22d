import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { limits } from '../../services/limits';
import { createStyles, radius, spacing } from '../../theme';
import { Text } from '../ui/Text';

export const CODE_LENGTH = limits.VerifyCodeRequest.code.maxLength;

interface CodeInputProps {
  value: string;
  onChangeText(text: string): void;
  isInvalid: boolean;
}

export function CodeInput({ value, onChangeText, isInvalid }: CodeInputProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <CodeField
      autoFocus
      aria-label={t('auth.code')}
      autoComplete="one-time-code"
      inputMode="numeric"
      cellCount={CODE_LENGTH}
      // The default limit would cut a pasted "123 456" before its space is removed.
      maxLength={200}
      value={value}
      onChangeText={onChangeText}
      rootStyle={styles.row}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          style={[
            styles.cell,
            isFocused && styles.focusedCell,
            isInvalid && styles.invalidCell,
          ]}>
          <Text variant="title">{symbol}</Text>
        </View>
      )}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceVariant,
  },
  focusedCell: { borderColor: colors.text },
  invalidCell: { borderColor: colors.primary },
}));
