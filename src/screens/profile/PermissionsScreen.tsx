import React from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/forms/Button';
import { StackHeader } from '../../components/layout/Header';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { Footer, Screen, ScrollBody } from '../../components/layout/Screen';
import { PermissionCard } from '../../components/profile/PermissionCard';
import { Text } from '../../components/ui/Text';
import { useDevice } from '../../device/DeviceServices';

export function PermissionsScreen() {
  const { t } = useTranslation();
  const { camera, links, notifications, photoPicker } = useDevice();
  return (
    <Screen>
      <StackHeader title={t('profile.permissions.title')} />
      <ScrollBody>
        <Text color="textSecondary">
          {t('profile.permissions.introduction')}
        </Text>
        <PermissionCard
          name="camera"
          illustration="camera"
          permission={camera.permission}
        />
        <PermissionCard
          name="photos"
          illustration="picture"
          permission={photoPicker.permission}
        />
        <PermissionCard
          name="notifications"
          illustration="bell"
          permission={notifications.permission}
        />
      </ScrollBody>
      <Footer>
        <Button
          variant="secondary"
          icon="cog-outline"
          label={t('common.openSettings')}
          onPress={links.openSettings}
          style={layoutStyles.fill}
        />
      </Footer>
    </Screen>
  );
}
