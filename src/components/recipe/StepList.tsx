import React from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { layoutStyles } from '../layout/layoutStyles';
import { Text } from '../ui/Text';

export function StepList({ steps }: { steps: readonly string[] }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={index} accessible role="listitem" style={styles.row}>
          <StepNumber position={index + 1} />
          <Text style={[layoutStyles.fill, styles.text]}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

export function StepNumber({ position }: { position: number }) {
  return (
    <View style={useStyles().number}>
      <Text variant="label" color="primaryText" allowFontScaling={false}>
        {position}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.gutter, paddingTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { lineHeight: 26 },
}));
