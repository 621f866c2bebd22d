import React from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/layout/Card';
import { StackHeader } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { AccountCard } from '../../components/profile/AccountCard';
import { ProfileSummary } from '../../components/profile/ProfileSummary';
import { SettingsCard } from '../../components/profile/SettingsCard';
import type { MainScreenProps } from '../../navigation/types';

export function ProfileScreen({ navigation }: MainScreenProps<'Profile'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('common.profile')} />
      <ScrollBody>
        <ProfileSummary />
        <Card>
          <ListRow
            icon="history"
            label={t('profile.activity.title')}
            onPress={() => navigation.navigate('Activity')}
          />
        </Card>
        <SettingsCard />
        <Card>
          <ListRow
            icon="message-text-outline"
            label={t('profile.feedback.send')}
            onPress={() => navigation.navigate('Feedback')}
          />
          <ListRow
            icon="lock-outline"
            label={t('profile.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="file-document-outline"
            label={t('profile.credits.title')}
            onPress={() => navigation.navigate('Credits')}
          />
        </Card>
        <AccountCard />
      </ScrollBody>
    </Screen>
  );
}
