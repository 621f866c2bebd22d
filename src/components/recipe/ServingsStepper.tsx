import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { limits } from '../../services/limits';
import { createStyles, radius } from '../../theme';
import { IconButton } from '../forms/IconButton';
import { Text } from '../ui/Text';

const { minimum, maximum } = limits.RecipeRequest.servings;

export function ServingsStepper({
  servings,
  onChange,
}: {
  servings: number;
  onChange(servings: number): void;
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        iconSize={20}
        label={t('recipes.fewerServings')}
        isDisabled={servings <= minimum}
        onPress={() => onChange(servings - 1)}
      />
      <Text
        aria-live="polite"
        variant="bodyStrong"
        align="center"
        style={styles.value}>
        {t('recipes.servings', { count: servings })}
      </Text>
      <IconButton
        icon="plus"
        iconSize={20}
        label={t('recipes.moreServings')}
        isDisabled={servings >= maximum}
        onPress={() => onChange(servings + 1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  value: { minWidth: 48 },
}));
