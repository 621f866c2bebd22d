// Polyfills for what Hermes lacks; they load before any module that uses them.
import 'intl-pluralrules';
import 'react-native-get-random-values';

import { SOKURI_API_URL } from '@env';
import React from 'react';
import { AppRegistry, Platform } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { nativeDeviceServices } from './src/device/native';
import { createHttpClient } from './src/services/httpClient';
import { createHttpProductSource } from './src/services/productSource';

// An Android emulator reaches its host computer at 10.0.2.2.
const developmentApiUrl = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:8000`;
const httpClient = createHttpClient(SOKURI_API_URL ?? developmentApiUrl);
const productSource = createHttpProductSource(httpClient);

function SokuriApp() {
  return (
    <App
      device={nativeDeviceServices}
      httpClient={httpClient}
      productSource={productSource}
    />
  );
}

AppRegistry.registerComponent(appName, () => SokuriApp);
