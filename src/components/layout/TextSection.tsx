import React from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type IllustrationName } from '../../theme';
import { IllustrationTile } from '../ui/IllustrationTile';
import { Text } from '../ui/Text';

interface TextSectionProps {
  illustration: IllustrationName;
  title: string;
  body: string;
}

export function TextSection({ illustration, title, body }: TextSectionProps) {
  return (
    <View style={styles.section}>
      <IllustrationTile name={illustration} />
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

const styles = StyleSheet.create({
  section: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1, gap: spacing.xs },
  body: { fontSize: 15, lineHeight: 22 },
});
