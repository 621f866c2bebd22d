import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { layoutStyles } from '../layout/layoutStyles';
import { Illustration } from '../ui/Illustration';
import { Text } from '../ui/Text';

export function EmptyWeekNotice() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible style={styles.notice}>
      <Illustration name="bento" size={36} />
      <View style={layoutStyles.fill}>
        <Text variant="label">{t('plan.emptyTitle')}</Text>
        <Text variant="secondary" color="textSecondary">
          {t('plan.emptyMessage')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
}));
