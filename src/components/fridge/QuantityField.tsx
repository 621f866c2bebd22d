import { Picker } from '@react-native-picker/picker';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FridgeItemForm } from '../../hooks/useFridgeItemForm';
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
import { getUnitName } from '../../utils/fridgeItems';
import { Chip, ChipRow } from '../forms/Chip';
import { FormTextField } from '../forms/FormTextField';
import { IconButton } from '../forms/IconButton';
import { layoutStyles } from '../layout/layoutStyles';
import { Text } from '../ui/Text';

const COMMON_UNIT_IDS = ['piece', 'g', 'ml'];

/** The quantity with its unit: chips for the named food's units, and a picker for all the others. */
export function QuantityField({ form }: { form: FridgeItemForm }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const lexicon = useLexicon();
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { name, unit } = form.values;
  const unitIds = [lexicon.findFood(name)?.defaultUnit ?? [], COMMON_UNIT_IDS];
  const unitNames = unitIds
    .flat()
    .map(unitId => getUnitName(unitId, lexicon, language));

  return (
    <View style={styles.field}>
      <FormTextField
        control={form.control}
        name="quantity"
        label={t('fridge.form.quantity')}
        inputMode="decimal"
        selectTextOnFocus
        onChangeText={text => form.changeField('quantity', text)}
        trailing={
          <>
            <Text color="textSecondary" numberOfLines={1} style={styles.unit}>
              {unit}
            </Text>
            <IconButton
              icon="minus"
              label={t('fridge.form.less')}
              onPress={() => form.stepQuantity(-1)}
            />
            <IconButton
              icon="plus"
              label={t('fridge.form.more')}
              onPress={() => form.stepQuantity(1)}
            />
          </>
        }
      />
      <View style={layoutStyles.fullBleed}>
        <ChipRow>
          {[...new Set([...unitNames, unit])].filter(Boolean).map(unitName => (
            <Chip
              key={unitName}
              label={unitName}
              isSelected={unitName === unit}
              onPress={() => form.changeUnit(unitName)}
            />
          ))}
          <Chip
            label={t('fridge.form.otherUnits')}
            trailingIcon={isPickerOpen ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        </ChipRow>
      </View>
      {isPickerOpen && <UnitPicker value={unit} onChange={form.changeUnit} />}
    </View>
  );
}

/** A wheel on iOS and a menu on Android. */
function UnitPicker({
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
  field: { gap: spacing.xs },
  unit: { maxWidth: '35%', marginRight: spacing.sm },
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
