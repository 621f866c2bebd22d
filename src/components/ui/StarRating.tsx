import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing, useTheme } from '../../theme';
import { Touchable } from './Touchable';

const RATINGS = [1, 2, 3, 4, 5];
const STAR_BOX_SIZE = 24;
const STAR_GAP = 2;
/** Relative to the star's top point, which is at (12, 2) in its box. */
const STAR_OUTLINE =
  'l3.1 6.3 6.9 1-5 4.9 1.2 6.8-6.2-3.2-6.2 3.2 1.2-6.8-5-4.9 6.9-1z';

function buildStarsPath(ratings: number[]): string {
  return ratings
    .map(rating => (rating - 1) * (STAR_BOX_SIZE + STAR_GAP))
    .map(left => `M${left + 12} 2${STAR_OUTLINE}`)
    .join('');
}

interface StarsProps {
  starCount: number;
  filledCount: number;
  size: number;
}

/** One drawing for the whole row, because each Svg is a native view. */
function Stars({ starCount, filledCount, size }: StarsProps) {
  const { colors } = useTheme();
  const boxWidth = starCount * (STAR_BOX_SIZE + STAR_GAP) - STAR_GAP;
  return (
    <Svg
      width={(size * boxWidth) / STAR_BOX_SIZE}
      height={size}
      viewBox={`0 0 ${boxWidth} ${STAR_BOX_SIZE}`}>
      {filledCount > 0 && (
        <Path
          d={buildStarsPath(RATINGS.slice(0, filledCount))}
          fill={colors.rating}
          stroke={colors.rating}
          strokeLinejoin="round"
        />
      )}
      {filledCount < starCount && (
        <Path
          d={buildStarsPath(RATINGS.slice(filledCount, starCount))}
          fill="none"
          stroke={colors.outlineStrong}
          strokeLinejoin="round"
        />
      )}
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
      aria-label={t('common.ratingLabel', { count: rating })}>
      <Stars
        starCount={RATINGS.length}
        filledCount={Math.round(rating)}
        size={size}
      />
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
          <Stars
            starCount={1}
            filledCount={value <= rating ? 1 : 0}
            size={38}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
  option: { padding: spacing.xs },
});
