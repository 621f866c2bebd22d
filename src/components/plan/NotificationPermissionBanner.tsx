import React from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceServices';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Banner } from '../feedback/Banner';

/** Explains why `subject` will not notify, and offers the way to allow it. Renders nothing once it is allowed. */
export function NotificationPermissionBanner({
  subject,
}: {
  subject: 'reminder' | 'timer' | 'all';
}) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { status, requestPermission } = useNotificationPermission();
  if (status === undefined || status === 'granted') {
    return null;
  }
  return status === 'undetermined' ? (
    <Banner
      icon="bell-outline"
      message={t(`plan.permission.undetermined.${subject}`)}
      action={{ label: t('plan.permission.allow'), onPress: requestPermission }}
    />
  ) : (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t(`plan.permission.denied.${subject}`)}
      action={{
        label: t('plan.permission.settings'),
        onPress: links.openSettings,
      }}
    />
  );
}
