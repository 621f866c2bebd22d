import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { radius, spacing, useTheme } from '../../theme';
import type { Macronutrient } from '../../utils/nutrition';
import { formatInteger } from '../../utils/quantities';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { Text } from '../ui/Text';

const SIZE = 128;
const STROKE_WIDTH = 14;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const ARC_GAP = 3;
const ringProps = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

export function MacroChart({
  kcal,
  macronutrients,
}: {
  kcal: number;
  macronutrients: Macronutrient[];
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getArcStart = (index: number) =>
    macronutrients
      .slice(0, index)
      .reduce((sum, { energyShare }) => sum + energyShare * CIRCUMFERENCE, 0);
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('recipes.kcal', { kcal: formatInteger(kcal) })}
        style={styles.chart}>
        <Svg width={SIZE} height={SIZE} style={styles.ring}>
          {kcal === 0 && <Circle {...ringProps} stroke={colors.outline} />}
          {macronutrients.map(({ name, energyShare }, index) => (
            <Circle
              key={name}
              {...ringProps}
              stroke={colors[name]}
              strokeDasharray={[
                Math.max(0, energyShare * CIRCUMFERENCE - ARC_GAP),
                CIRCUMFERENCE,
              ]}
              strokeDashoffset={-getArcStart(index)}
            />
          ))}
        </Svg>
        <Text variant="title" maxFontSizeMultiplier={1.1}>
          {formatInteger(kcal)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          kcal
        </Text>
      </View>
      <View style={styles.legend}>
        {macronutrients.map(({ name, grams }) => (
          <View key={name} accessible style={layoutStyles.row}>
            <View style={[styles.dot, { backgroundColor: colors[name] }]} />
            <Text color="textSecondary" style={layoutStyles.fill}>
              {t(`recipes.nutrition.${name}`)}
            </Text>
            <Text variant="bodyStrong">{formatInteger(grams)} g</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.gutter,
  },
  chart: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  legend: { flexGrow: 1, flexBasis: 140, gap: spacing.md },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
