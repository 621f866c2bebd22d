import React from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../components/layout/Header';
import { Screen, ScrollBody } from '../../components/layout/Screen';
import { TextSection } from '../../components/layout/TextSection';

const SECTIONS = [
  { name: 'rda', illustration: 'rice' },
  { name: 'usda', illustration: 'apple' },
  { name: 'products', illustration: 'tag' },
  { name: 'illustrations', illustration: 'picture' },
  { name: 'fonts', illustration: 'memo' },
  { name: 'speech', illustration: 'speech' },
  { name: 'software', illustration: 'parcel' },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('profile.credits.title')} />
      <ScrollBody>
        {SECTIONS.map(({ name, illustration }) => (
          <TextSection
            key={name}
            illustration={illustration}
            title={t(`profile.credits.${name}.title`)}
            body={t(`profile.credits.${name}.body`)}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
