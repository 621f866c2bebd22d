import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card } from '../layout/Card';
import { SectionHeader } from '../layout/SectionHeader';
import { TextSection } from '../layout/TextSection';

const METHODS = [
  { name: 'share', illustration: 'basket' },
  { name: 'copy', illustration: 'link' },
  { name: 'photo', illustration: 'camera' },
] as const;

/** Home's empty state: how a recipe gets here from another app or from paper. */
export function FirstRecipeGuide() {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t('recipes.emptyTitle')} />
      <Card style={styles.card}>
        {METHODS.map(({ name, illustration }) => (
          <TextSection
            key={name}
            illustration={illustration}
            title={t(`imports.guide.${name}.title`)}
            body={t(`imports.guide.${name}.body`)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});
