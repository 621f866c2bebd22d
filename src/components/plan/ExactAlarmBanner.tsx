import { useQuery } from '@tanstack/react-query';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceServices';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Banner } from '../feedback/Banner';

/** Shown when notifications are allowed but Android may delay them. */
export function ExactAlarmBanner() {
  const { t } = useTranslation();
  const { exactAlarms } = useDevice().notifications;
  const { status } = useNotificationPermission();
  const { data: isAllowed = true } = useQuery({
    queryKey: ['permission', 'exact-alarms'],
    queryFn: () => exactAlarms.isAllowed(),
    networkMode: 'always',
  });
  return status === 'granted' && !isAllowed ? (
    <Banner
      icon="alarm"
      message={t('plan.permission.inexactAlarms')}
      action={{
        label: t('plan.permission.settings'),
        onPress: exactAlarms.openSettings,
      }}
    />
  ) : null;
}
