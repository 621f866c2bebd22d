import { act, render, screen, userEvent } from '@testing-library/react-native';
import React from 'react';

import { App } from '../src/App';
import { createFakeDevice } from './fakes/device';
import { FakeServer } from './fakes/FakeServer';
import { createFakeProductSource } from './fakes/productSource';

export const user = userEvent.setup({
  advanceTimers: jest.advanceTimersByTime,
});

/** Advances the fake clock, so that pending storage operations, requests and transitions finish. */
export async function advanceTime(milliseconds = 500) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressButton(name) {
  await user.press(await screen.findByRole('button', { name }));
  await advanceTime();
}

export async function pressTab(name) {
  await user.press(await screen.findByRole('tab', { name }));
  await advanceTime();
}

/** Renders the whole app, in English and signed in by default. `records` are the server's, by entity. */
export async function renderApp({
  records = {},
  server = new FakeServer(records),
  device = createFakeDevice(),
  productSource = createFakeProductSource(),
  isSignedIn = true,
} = {}) {
  if (isSignedIn) {
    await device.secureStorage.setItem(
      'session',
      JSON.stringify({
        token: 'token',
        profile: server.profile,
        issuedAt: Date.now(),
      }),
    );
  }
  async function launchApp() {
    await render(
      <App
        device={device}
        httpClient={server.http}
        productSource={productSource}
      />,
    );
    await advanceTime(0);
    await advanceTime();
  }
  await launchApp();
  return {
    device,
    server,
    async restartApp() {
      await advanceTime(1500);
      await screen.unmount();
      await launchApp();
    },
    async setOnline(isOnline) {
      await act(() => device.network.setOnline(isOnline));
      await advanceTime();
    },
  };
}

export async function fillField(label, text) {
  await user.paste(await screen.findByLabelText(label), text);
  await advanceTime();
}
