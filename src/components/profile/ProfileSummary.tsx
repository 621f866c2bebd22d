import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLikedPostCount } from '../../hooks/useLikes';
import { useProfile } from '../../hooks/useProfile';
import { usePullState, useRecords } from '../../hooks/useRecords';
import type { Entity } from '../../services/syncService';
import { spacing } from '../../theme';
import { formatInteger } from '../../utils/quantities';
import { Chip } from '../forms/Chip';
import { layoutStyles } from '../layout/layoutStyles';
import { StatisticsRow } from '../layout/StatisticsRow';
import { useWindowClass } from '../layout/useWindowClass';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileSummary() {
  const { t } = useTranslation();
  const { displayName, email } = useProfile();
  const { isNarrow } = useWindowClass();
  const [isEditing, setIsEditing] = useState(false);
  const counts = {
    recipes: useRecordCount('recipes'),
    entries: useRecordCount('diary-entries'),
    likes: useLikedPostCount(),
  };
  const statistics = (['recipes', 'entries', 'likes'] as const).map(name => ({
    label: t(`profile.statistics.${name}`),
    value: counts[name] === undefined ? '–' : formatInteger(counts[name]),
  }));
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={displayName} size={isNarrow ? 44 : 60} />
        <View style={layoutStyles.fill}>
          <Text variant={isNarrow ? 'section' : 'heading'} numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {email}
          </Text>
        </View>
        <Chip label={t('common.edit')} onPress={() => setIsEditing(true)} />
      </View>
      <StatisticsRow statistics={statistics} />
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

/** Undefined until the first pull has succeeded. */
function useRecordCount(entity: Entity): number | undefined {
  const { isFirstPull, hasFirstPullFailed } = usePullState(entity);
  const records = useRecords(entity);
  return isFirstPull || hasFirstPullFailed ? undefined : records.length;
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
