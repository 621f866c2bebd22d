import React, {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n, LANGUAGES, selectLanguage, type Language } from '.';
import { useDevice } from '../device/DeviceServices';
import { useHttpClient } from '../session/contexts';
import { createRequiredContext } from '../utils/createRequiredContext';

const PREFERENCE_KEY = 'language';

type LanguagePreference = Language | 'system';

interface LanguageSetting {
  preference: LanguagePreference;
  setPreference(preference: LanguagePreference): Promise<void>;
}

const [LanguageSettingContext, useLanguageSetting] =
  createRequiredContext<LanguageSetting>('LanguageSettingContext');
export { useLanguageSetting };

/** Translates into the chosen language, by default the device's. Renders nothing until the choice is read. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const { locale, storage } = useDevice();
  const http = useHttpClient();
  const [i18n] = useState(() =>
    createI18n(selectLanguage(locale.getLanguageTags())),
  );
  const [preference, setPreference] = useState<LanguagePreference>();

  const applyPreference = useCallback(
    async (nextPreference: LanguagePreference) => {
      const language =
        nextPreference === 'system'
          ? selectLanguage(locale.getLanguageTags())
          : nextPreference;
      http.defaults.headers.common['Accept-Language'] = language;
      await i18n.changeLanguage(language);
      setPreference(nextPreference);
    },
    [http, i18n, locale],
  );

  useEffect(() => {
    storage.getItem(PREFERENCE_KEY).then(
      stored =>
        applyPreference(
          LANGUAGES.find(language => language === stored) ?? 'system',
        ),
      () => applyPreference('system'),
    );
  }, [applyPreference, storage]);

  const setting = useMemo<LanguageSetting | undefined>(
    () =>
      preference && {
        preference,
        async setPreference(nextPreference) {
          await applyPreference(nextPreference);
          await storage.setItem(PREFERENCE_KEY, nextPreference);
        },
      },
    [applyPreference, preference, storage],
  );

  if (!setting) {
    return null;
  }
  return (
    <I18nextProvider i18n={i18n}>
      <LanguageSettingContext value={setting}>
        {children}
      </LanguageSettingContext>
    </I18nextProvider>
  );
}
