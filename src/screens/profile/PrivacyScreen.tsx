import React from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/layout/Header';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { TextSection } from '../../components/layout/TextSection';

const SECTIONS = [
  { name: 'stored', illustration: 'parcel' },
  { name: 'visible', illustration: 'speech' },
  { name: 'imports', illustration: 'link' },
  { name: 'photos', illustration: 'camera' },
  { name: 'thirdParties', illustration: 'shield' },
  { name: 'deletion', illustration: 'lock' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('profile.privacy.title')} />
      <ScrollBody>
        {SECTIONS.map(({ name, illustration }) => (
          <TextSection
            key={name}
            illustration={illustration}
            title={t(`profile.privacy.${name}.title`)}
            body={t(`profile.privacy.${name}.body`)}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
