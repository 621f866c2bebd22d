import React from 'react';
import { View } from 'react-native';

import {
  createStyles,
  radius,
  sizes,
  spacing,
  type IllustrationName,
} from '../../theme';
import { Illustration } from '../ui/Illustration';
import { Text } from '../ui/Text';

interface TextSectionProps {
  illustration: IllustrationName;
  title: string;
  body: string;
}

export function TextSection({ illustration, title, body }: TextSectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.tile}>
        <Illustration name={illustration} size={26} />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text color="textSecondary" style={styles.body}>
          {body}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant,
  },
  texts: { flex: 1, gap: spacing.xs },
  body: { fontSize: 15, lineHeight: 22 },
}));
