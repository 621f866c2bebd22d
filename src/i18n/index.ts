import { josa } from 'es-hangul';
import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { ko } from './ko';

export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** `{{name, object}}` appends the Korean particle that fits the value: 양파를, 당근을. */
const PARTICLES_BY_FORMAT = {
  subject: '이/가',
  topic: '은/는',
  object: '을/를',
  with: '와/과',
  to: '으로/로',
} as const;

export function selectLanguage(languageTags: string[]): Language {
  const languages = languageTags.map(tag =>
    LANGUAGES.find(language => tag.split('-')[0] === language),
  );
  return languages.find(Boolean) ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    initAsync: false,
    resources: { en: { translation: en }, ko: { translation: ko } },
    // React Native renders strings as text, so escaping would show entities.
    interpolation: { escapeValue: false },
  });
  for (const [formatName, particles] of Object.entries(PARTICLES_BY_FORMAT)) {
    instance.services.formatter?.add(formatName, (value: string) =>
      josa(value, particles),
    );
  }
  return instance;
}
