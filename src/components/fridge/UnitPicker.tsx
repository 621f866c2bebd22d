import { Picker } from '@react-native-picker/picker';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { useLexicon } from '../../hooks/useLexicon';
import {
  createStyles,
  fontFamily,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { getLocalName } from '../../utils/foodSuggestions';

/** A wheel on iOS and a menu on Android. */
export function UnitPicker({
  value,
  onChange,
}: {
  value: string;
  onChange(unit: string): void;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const language = useLanguage();
  const unitNames = useLexicon()
    .units.filter(({ dimension }) => dimension !== 'vague')
    .map(unit => getLocalName(unit, language));
  return (
    <View style={styles.pickerBox}>
      <Picker
        aria-label={t('fridge.form.unit')}
        prompt={t('fridge.form.unit')}
        selectedValue={value}
        onValueChange={unit => onChange(unit)}
        dropdownIconColor={colors.textSecondary}
        style={styles.picker}
        itemStyle={styles.pickerItem}>
        {[...new Set(['', ...unitNames, value])].map(unitName => (
          <Picker.Item
            key={unitName}
            value={unitName}
            label={unitName || t('fridge.form.noUnit')}
          />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pickerBox: {
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  picker: {
    minHeight: sizes.control,
    borderWidth: 0,
    fontFamily,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.surfaceVariant,
  },
  pickerItem: { fontFamily, color: colors.text },
}));
