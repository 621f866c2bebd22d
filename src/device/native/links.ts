import { Linking } from 'react-native';

import type { Links } from '../types/core';

export const links: Links = {
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  subscribe(listener) {
    void Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', event =>
      listener(event.url),
    );
    return () => subscription.remove();
  },
};
