import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { getLocales, getTimeZone } from 'react-native-localize';
import Share from 'react-native-share';

import type { CoreServices } from '../types/core';
import { createLinks } from './links';
import { secureStorage } from './secureStorage';

// On iOS, the library would poll a Google server for `isInternetReachable`, which the app does not read.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeCoreServices: CoreServices = {
  secureStorage,
  links: createLinks(),
  storage: createAsyncStorage('sokuri'),
  network: {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    openSocket: url => new WebSocket(url),
  },
  clipboard: { readText: () => Clipboard.getString() },
  sharing: {
    async shareText(message) {
      await Share.open({ message, failOnCancel: false });
    },
  },
  locale: {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getTimeZone,
  },
};
