import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FridgeItemForm } from '../../hooks/useFridgeItemForm';
import { useLanguage } from '../../hooks/useLanguage';
import { useLexicon } from '../../hooks/useLexicon';
import { spacing } from '../../theme';
import { getUnitName } from '../../utils/fridgeItems';
import { Chip } from '../forms/Chip';
import { ChipRow } from '../forms/ChipRow';
import { FormTextField } from '../forms/FormTextField';
import { IconButton } from '../forms/IconButton';
import { layoutStyles } from '../layout/layoutStyles';
import { Text } from '../ui/Text';
import { UnitPicker } from './UnitPicker';

const COMMON_UNIT_IDS = ['piece', 'g', 'ml'];

/** The quantity with its unit: chips for the named food's units, and a picker for all the others. */
export function QuantityField({ form }: { form: FridgeItemForm }) {
  const { t } = useTranslation();
  const lexicon = useLexicon();
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { name } = form.values;
  // An item may have been saved in the other language.
  const unit =
    getUnitName(form.values.unit, lexicon, language) || form.values.unit;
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

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  unit: { maxWidth: '35%', marginRight: spacing.sm },
});
