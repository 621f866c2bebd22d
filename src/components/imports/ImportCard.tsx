import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMainNavigation } from '../../navigation/types';
import { createStyles, radius, spacing } from '../../theme';
import { Button } from '../forms/Button';
import { layoutStyles } from '../layout/layoutStyles';
import { useWindowClass } from '../layout/useWindowClass';
import { Illustration } from '../ui/Illustration';
import { Text } from '../ui/Text';
import { LinkField } from './LinkField';
import { PhotoImportButton } from './PhotoImportButton';

/** The top of Home: the link field and the other ways to add a recipe. */
export function ImportCard() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { isNarrow } = useWindowClass();
  return (
    <View style={styles.card}>
      <View style={layoutStyles.row}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {t('imports.prompt')}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t('imports.sourcesHint')}
          </Text>
        </View>
        {!isNarrow && <Illustration name="basket" size={40} />}
      </View>
      <LinkField />
      <View style={styles.alternatives}>
        <PhotoImportButton
          label={t('imports.fromPhoto')}
          variant="surface"
          style={layoutStyles.sharedButton}
        />
        <Button
          variant="surface"
          size="small"
          icon="pencil-outline"
          label={t('imports.writeOwn')}
          onPress={() => navigation.navigate('RecipeEdit')}
          style={layoutStyles.sharedButton}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  titles: { flex: 1, gap: 2 },
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
