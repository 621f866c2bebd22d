import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { useRecords } from '../../hooks/useRecords';
import { useToast } from '../../hooks/useToast';
import { LANGUAGES } from '../../i18n';
import { useLanguageSetting } from '../../i18n/LanguageProvider';
import { useMainNavigation } from '../../navigation/types';
import type { Retailer } from '../../services/types';
import { RETAILERS } from '../../utils/retailers';
import { Card } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { ChoiceSheet } from '../modals/ChoiceSheet';

export function SettingsCard() {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { preferredRetailer } = useProfile();
  const updateProfile = useUpdateProfile();
  const language = useLanguageSetting();
  const brandCount = useRecords('brand-prefs').length;
  const [openSheet, setOpenSheet] = useState<'retailer' | 'language' | null>(
    null,
  );

  function saveRetailer(retailer: Retailer): void {
    updateProfile.mutate(
      { preferredRetailer: retailer },
      { onError: error => showToast({ message: getErrorMessage(error) }) },
    );
  }

  return (
    <Card>
      <ListRow
        icon="storefront-outline"
        label={t('profile.retailer')}
        value={t(`common.retailers.${preferredRetailer}`)}
        onPress={() => setOpenSheet('retailer')}
      />
      <ListRow
        icon="tag-outline"
        label={t('profile.brands')}
        value={
          brandCount > 0
            ? t('profile.brandCount', { count: brandCount })
            : undefined
        }
        onPress={() => navigation.navigate('BrandPreferences')}
      />
      <ListRow
        icon="bell-outline"
        label={t('profile.notifications')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ListRow
        icon="shield-check-outline"
        label={t('profile.permissions.title')}
        onPress={() => navigation.navigate('Permissions')}
      />
      <ListRow
        icon="translate"
        label={t('profile.language')}
        value={t(`profile.languages.${language.preference}`)}
        onPress={() => setOpenSheet('language')}
      />
      <ListRow
        icon="account-cancel-outline"
        label={t('profile.blockedCooks')}
        onPress={() => navigation.navigate('BlockedCooks')}
      />
      <ChoiceSheet
        isVisible={openSheet === 'retailer'}
        onClose={() => setOpenSheet(null)}
        title={t('profile.retailer')}
        options={RETAILERS.map(value => ({
          value,
          label: t(`common.retailers.${value}`),
        }))}
        value={preferredRetailer}
        onChange={saveRetailer}
      />
      <ChoiceSheet
        isVisible={openSheet === 'language'}
        onClose={() => setOpenSheet(null)}
        title={t('profile.language')}
        options={(['system', ...LANGUAGES] as const).map(value => ({
          value,
          label: t(`profile.languages.${value}`),
        }))}
        value={language.preference}
        onChange={language.setPreference}
      />
    </Card>
  );
}
