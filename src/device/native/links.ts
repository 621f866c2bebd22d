import { AppState, Linking, Platform } from 'react-native';

import { createTaskQueue } from '../../utils/createTaskQueue';
import type { Links } from '../types/core';
import { drainShareQueue } from './shareQueue';

export function createLinks(): Links {
  // Linking.getInitialURL returns the same URL to every subscriber. On Android, each share has a unique URL.
  const deliveredUrls = new Set<string>();
  const enqueue = createTaskQueue();

  return {
    openUrl: url => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
    subscribe(listener) {
      let isSubscribed = true;

      /** Returns false after unsubscription, which leaves `url` to the next subscriber. */
      function deliverUrl(url: string): boolean {
        if (isSubscribed) {
          deliveredUrls.add(url);
          listener(url);
        }
        return isSubscribed;
      }

      async function deliverInitialUrl(): Promise<void> {
        const url = await Linking.getInitialURL();
        if (url && !deliveredUrls.has(url)) {
          deliverUrl(url);
        }
      }

      async function deliverQueuedTexts(): Promise<void> {
        if (Platform.OS === 'ios') {
          await enqueue(() =>
            drainShareQueue(text =>
              deliverUrl(`sokuri://import?text=${encodeURIComponent(text)}`),
            ),
          );
        }
      }

      const subscriptions = [
        Linking.addEventListener('url', event => deliverUrl(event.url)),
        AppState.addEventListener('change', state => {
          if (state === 'active') {
            void deliverQueuedTexts();
          }
        }),
      ];
      void deliverInitialUrl();
      void deliverQueuedTexts();

      return () => {
        isSubscribed = false;
        subscriptions.forEach(subscription => subscription.remove());
      };
    },
  };
}
