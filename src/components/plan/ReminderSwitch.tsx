import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormat } from '../../hooks/useLanguage';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePlanActions } from '../../hooks/usePlan';
import { useProfile } from '../../hooks/useProfile';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { PlannedMeal } from '../../utils/mealPlan';
import {
  getReminderTimeOfDay,
  getReminderTimestamp,
} from '../../utils/mealReminders';
import { Banner } from '../feedback/Banner';
import { SwitchRow } from '../forms/SwitchRow';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';

interface ReminderSwitchProps {
  planned: PlannedMeal;
  onOpenSettings(): void;
}

/** The choice is saved even if this phone cannot notify: another device may, and this one may later. */
export function ReminderSwitch({
  planned,
  onOpenSettings,
}: ReminderSwitchProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const profile = useProfile();
  const { setReminder } = usePlanActions();
  const { requestIfUndetermined } = useNotificationPermission();
  const timeZone = useTimeZone();
  const hasPassed =
    getReminderTimestamp(planned, profile, timeZone) <= Date.now();

  function changeReminder(isOn: boolean): void {
    void setReminder(planned, isOn);
    if (isOn) {
      void requestIfUndetermined();
    }
  }

  const notice = profile.notifyMeals ? (
    <NotificationPermissionBanner subject="reminder" />
  ) : (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t('plan.remindersOff')}
      action={{ label: t('plan.permission.settings'), onPress: onOpenSettings }}
    />
  );
  return (
    <View>
      <SwitchRow
        label={t('plan.remind')}
        description={t(hasPassed ? 'plan.remindPassed' : 'plan.remindAt', {
          time: formatDate(getReminderTimeOfDay(planned.meal, profile), 'time'),
        })}
        isOn={planned.remind}
        onChange={changeReminder}
      />
      {planned.remind && !hasPassed && notice}
    </View>
  );
}
