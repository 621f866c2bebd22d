import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLikedPostCount } from '../../hooks/useLikes';
import { useProfile } from '../../hooks/useProfile';
import { useRecords } from '../../hooks/useRecords';
import { createStyles, radius, spacing } from '../../theme';
import { formatInteger } from '../../utils/quantities';
import { Chip } from '../forms/Chip';
import { layoutStyles } from '../layout/layoutStyles';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileSummary() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { displayName, email } = useProfile();
  const [isEditing, setIsEditing] = useState(false);
  const statistics = [
    {
      label: t('profile.statistics.recipes'),
      count: useRecords('recipes').length,
    },
    {
      label: t('profile.statistics.entries'),
      count: useRecords('diary-entries').length,
    },
    { label: t('profile.statistics.likes'), count: useLikedPostCount() },
  ];
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={displayName} size={60} />
        <View style={layoutStyles.fill}>
          <Text variant="heading" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {email}
          </Text>
        </View>
        <Chip label={t('common.edit')} onPress={() => setIsEditing(true)} />
      </View>
      <View style={styles.statistics}>
        {statistics.map(({ label, count }) => (
          <View key={label} accessible style={layoutStyles.fill}>
            <Text variant="heading" align="center">
              {count === undefined ? '–' : formatInteger(count)}
            </Text>
            <Text variant="secondary" color="textSecondary" align="center">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  statistics: {
    flexDirection: 'row',
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
