import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Permission, PermissionStatus } from '../../device/types/core';
import { usePermission, type PermissionName } from '../../hooks/usePermission';
import { spacing, type IllustrationName } from '../../theme';
import { Button } from '../forms/Button';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { Badge, type Tone } from '../ui/Badge';
import { Illustration } from '../ui/Illustration';
import { Text } from '../ui/Text';

const TONE_BY_STATUS: Record<PermissionStatus, Tone> = {
  undetermined: 'neutral',
  granted: 'success',
  limited: 'warning',
  denied: 'warning',
  unavailable: 'neutral',
};

interface PermissionCardProps {
  name: PermissionName;
  illustration: IllustrationName;
  permission: Permission;
}

export function PermissionCard({
  name,
  illustration,
  permission,
}: PermissionCardProps) {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission(name, permission);
  const title = t(`profile.permissions.${name}.title`);
  return (
    <Card style={styles.card}>
      <View accessible style={[layoutStyles.wrappingRow, layoutStyles.stack]}>
        <Illustration name={illustration} size={28} />
        <Text variant="section" style={styles.title}>
          {title}
        </Text>
        {status && (
          <Badge
            tone={TONE_BY_STATUS[status]}
            label={t(`profile.permissions.status.${status}`)}
          />
        )}
      </View>
      <Text color="textSecondary">
        {t(`profile.permissions.${name}.purpose`)}
      </Text>
      {status === 'undetermined' && (
        <Button
          variant="tonal"
          size="small"
          label={t('profile.permissions.allow', { name: title.toLowerCase() })}
          onPress={requestPermission}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  title: { flexGrow: 1 },
});
