import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Card } from '../../components/layout/Card';
import { StackHeader } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ExactAlarmBanner } from '../../components/plan/ExactAlarmBanner';
import { MealTimeSheet } from '../../components/plan/MealTimeSheet';
import { NotificationPermissionBanner } from '../../components/plan/NotificationPermissionBanner';
import type { IconName } from '../../components/ui/Icon';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useDateFormat } from '../../hooks/useLanguage';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { useToast } from '../../hooks/useToast';
import type { Meal } from '../../services/types';
import { spacing } from '../../theme';
import { MEALS } from '../../utils/mealPlan';
import { getMealTimeOfDay } from '../../utils/mealReminders';

const SWITCH_NAMES = ['notifyMeals', 'notifyRecs'] as const;
const ICON_BY_MEAL: Record<Meal, IconName> = {
  breakfast: 'weather-sunset-up',
  lunch: 'white-balance-sunny',
  dinner: 'weather-night',
};

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const profile = useProfile();
  const { mutate: updateProfile } = useUpdateProfile();
  const { status, requestIfUndetermined } = useNotificationPermission();
  const [editedMeal, setEditedMeal] = useState<Meal | null>(null);

  function changeSwitch(name: (typeof SWITCH_NAMES)[number], isOn: boolean) {
    updateProfile(
      { [name]: isOn },
      { onError: error => showToast({ message: getErrorMessage(error) }) },
    );
    if (isOn) {
      void requestIfUndetermined();
    }
  }

  return (
    <Screen>
      <StackHeader title={t('plan.settings.title')} />
      <ScrollBody>
        {status === 'granted' && (
          <Banner
            tone="success"
            icon="bell-check-outline"
            message={t('plan.permission.granted')}
          />
        )}
        <NotificationPermissionBanner subject="all" />
        <ExactAlarmBanner />
        <Card style={styles.switches}>
          {SWITCH_NAMES.map(name => (
            <SwitchRow
              key={name}
              label={t(`plan.settings.${name}`)}
              description={t(`plan.settings.${name}Description`)}
              isOn={profile[name]}
              onChange={isOn => changeSwitch(name, isOn)}
            />
          ))}
        </Card>
        <View>
          <SectionHeader title={t('plan.settings.mealTimes')} />
          <Card>
            {MEALS.map(meal => (
              <ListRow
                key={meal}
                icon={ICON_BY_MEAL[meal]}
                label={t(`common.meals.${meal}`)}
                value={formatDate(getMealTimeOfDay(meal, profile), 'time')}
                onPress={() => setEditedMeal(meal)}
              />
            ))}
          </Card>
        </View>
      </ScrollBody>
      {editedMeal && (
        <MealTimeSheet meal={editedMeal} onClose={() => setEditedMeal(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switches: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
