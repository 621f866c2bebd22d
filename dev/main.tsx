import React from 'react';
import { AppRegistry } from 'react-native';

import { App } from '../src/App';
import type { DeviceServices } from '../src/device/DeviceServices';
import { createHttpClient } from '../src/services/httpClient';
import { createHttpProductSource } from '../src/services/productSource';
import { browserAccountServices } from './device/accountServices';
import { browserCoreServices } from './device/coreServices';
import { browserNotificationServices } from './device/notificationServices';
import { browserPhotoServices } from './device/photoServices';

const device: DeviceServices = {
  ...browserCoreServices,
  ...browserPhotoServices,
  ...browserNotificationServices,
  ...browserAccountServices,
};
const httpClient = createHttpClient(`${location.origin}/api`);
const productSource = createHttpProductSource(httpClient);

function PreviewApp() {
  return (
    <App
      device={device}
      httpClient={httpClient}
      productSource={productSource}
    />
  );
}

AppRegistry.registerComponent('Sokuri', () => PreviewApp);
// react-native-web takes a DOM element where React Native's types expect a number.
AppRegistry.runApplication('Sokuri', {
  initialProps: {},
  rootTag: document.getElementById('root') as never,
});
