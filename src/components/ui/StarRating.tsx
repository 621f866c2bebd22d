import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing, useTheme } from '../../theme';
import { Touchable } from './Touchable';

const RATINGS = [1, 2, 3, 4, 5];
const STAR_PATH =
  'M12 2l3.1 6.3 6.9 1-5 4.9 1.2 6.8-6.2-3.2L5.8 21 7 14.2 2 9.3l6.9-1z';

function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={STAR_PATH}
        fill={isFilled ? colors.rating : 'none'}
        stroke={isFilled ? colors.rating : colors.outlineStrong}
        strokeWidth={1}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function StarRating({
  rating,
  size = 14,
}: {
  rating: number;
  size?: number;
}) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.ratingLabel', { count: rating })}
      style={styles.row}>
      {RATINGS.map(value => (
        <Star key={value} isFilled={value <= Math.round(rating)} size={size} />
      ))}
    </View>
  );
}

export function StarRatingInput({
  rating,
  onChange,
}: {
  rating: number;
  onChange(rating: number): void;
}) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={styles.row}>
      {RATINGS.map(value => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === rating}
          aria-label={t('common.ratingLabel', { count: value })}
          onPress={() => onChange(value)}
          style={styles.option}>
          <Star isFilled={value <= rating} size={38} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
  option: { padding: spacing.xs },
});
