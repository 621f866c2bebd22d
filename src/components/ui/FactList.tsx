import React from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { layoutStyles } from '../layout/layoutStyles';
import { Text } from './Text';

interface FactListProps {
  /** Falsy items are left out. */
  facts: (string | false | undefined)[];
}

/** Short facts with dots between them. A line breaks between two facts rather than inside one. */
export function FactList({ facts }: FactListProps) {
  const shownFacts = facts.filter(Boolean);
  return (
    <View style={styles.list}>
      {shownFacts.map((fact, index) => (
        <Text
          key={index}
          variant="secondary"
          color="textSecondary"
          style={layoutStyles.shrink}>
          {index < shownFacts.length - 1 ? `${fact}\u00A0·` : fact}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
  },
});
