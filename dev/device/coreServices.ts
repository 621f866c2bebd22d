import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { CoreServices } from '../../src/device/types/core';
import { readPreviewState, writePreviewState } from './previewState';

export const browserCoreServices: CoreServices = {
  storage: createAsyncStorage('sokuri'),
  secureStorage: {
    getItem: async key => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    removeItem: async key => localStorage.removeItem(`secure.${key}`),
  },
  network: {
    subscribe(listener) {
      const reportState = () =>
        listener(
          navigator.onLine && !readPreviewState('isAirplaneMode', false),
        );
      const subscription = new AbortController();
      window.addEventListener('online', reportState, subscription);
      window.addEventListener('offline', reportState, subscription);
      reportState();
      return () => subscription.abort();
    },
    openSocket: url => new WebSocket(url),
  },
  links: {
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    openSettings: async () => writePreviewState('hasOpenedSettings', true),
    /** `/?link=<sokuri:// URL>` simulates a cold start, and a `preview-link` event a warm one. */
    subscribe(listener) {
      const launchUrl = new URLSearchParams(location.search).get('link');
      if (launchUrl) {
        history.replaceState(null, '', '/');
        listener(launchUrl);
      }
      const subscription = new AbortController();
      window.addEventListener(
        'preview-link',
        event => listener((event as CustomEvent<string>).detail),
        subscription,
      );
      return () => subscription.abort();
    },
  },
  clipboard: { readText: () => navigator.clipboard.readText() },
  sharing: {
    async shareText(text) {
      writePreviewState('sharedText', text);
      console.info(`Shared text:\n${text}`);
    },
  },
  locale: {
    getLanguageTags: () => [...navigator.languages],
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
};
