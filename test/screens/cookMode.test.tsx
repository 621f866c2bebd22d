import { act, screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { buildIngredient, buildRecipe } from '../factories';
import { createFakeDevice } from '../fakes/device';
import { advanceTime, pressButton, renderApp } from '../renderApp';

const stew = buildRecipe({
  title: '김치찌개',
  servings: 2,
  sourceUrl: 'https://example.com/stew',
  ingredients: [
    buildIngredient('돼지고기', 200, 'g', { note: '앞다리살' }),
    buildIngredient('양파', 1, '개'),
    buildIngredient('소금', null, '약간', { group: '양념' }),
  ],
  steps: [
    '돼지고기를 30초 볶아요.',
    '양파를 넣고 15분 끓여요.',
    '소금으로 간해요.',
  ],
});

async function openRecipe(permission = 'granted') {
  const device = createFakeDevice();
  device.notifications.permission.status = permission;
  const app = await renderApp({ device, records: { recipes: [stew] } });
  await pressButton(/김치찌개/);
  return { ...app, notifications: device.notifications };
}

async function startCooking(permission) {
  const app = await openRecipe(permission);
  await pressButton('Cook');
  return app;
}

async function startStewTimer(permission) {
  const app = await startCooking(permission);
  await pressButton('Next');
  await pressButton('Start timer: Step 2 · 15분');
  return app;
}

describe('steps', () => {
  test('show their own ingredients at the chosen servings', async () => {
    await openRecipe();
    await pressButton('More servings');

    await pressButton('Cook');

    expect(screen.getByText('돼지고기를 30초 볶아요.')).toBeOnTheScreen();
    expect(screen.getByText('300 g')).toBeOnTheScreen();
    expect(screen.queryByText('양파')).toBeNull();
  });

  test('give access to all ingredients', async () => {
    await startCooking();

    await pressButton('All ingredients');

    expect(screen.getByText('양파')).toBeOnTheScreen();
  });

  test('end with a diary entry for the recipe', async () => {
    await startCooking();
    await pressButton('Next');
    await pressButton('Next');

    await pressButton('I cooked this');

    expect(screen.getByDisplayValue('김치찌개')).toBeOnTheScreen();
  });

  test('keep the screen awake until cook mode closes', async () => {
    const { device } = await startCooking();
    expect(device.keepAwake.isActive).toBe(true);

    await pressButton('Close');

    expect(device.keepAwake.isActive).toBe(false);
  });
});

describe('a timer', () => {
  test('counts the time that the app was suspended', async () => {
    await startStewTimer();

    jest.setSystemTime(Date.now() + 10 * 60_000);
    await advanceTime(1000);

    expect(screen.getByText('4:59')).toBeOnTheScreen();
  });

  test('runs beside the timer of another step', async () => {
    const { notifications } = await startStewTimer();

    await pressButton('Previous');
    await pressButton(/Start timer/);

    expect(
      screen.getByRole('button', { name: /^14:5\d · Step 2$/ }),
    ).toBeOnTheScreen();
    expect(notifications.getPending().map(({ body }) => body)).toEqual([
      '김치찌개 · Step 1 · 30초',
      '김치찌개 · Step 2 · 15분',
    ]);
  });

  test('holds its time and has no notification while paused', async () => {
    const { notifications } = await startStewTimer();

    await pressButton(/Pause timer/);
    await advanceTime(5000);

    expect(screen.getByText('15:00')).toBeOnTheScreen();
    expect(notifications.getPending()).toEqual([]);
  });

  test('postpones its notification when a minute is added', async () => {
    const { notifications } = await startStewTimer();
    const [{ fireAt }] = notifications.getPending();

    await pressButton('+1 min');

    expect(notifications.getPending()).toMatchObject([
      { fireAt: fireAt + 60_000 },
    ]);
  });

  test('cancels its notification when it is reset', async () => {
    const { notifications } = await startStewTimer();

    await pressButton('Reset');

    expect(notifications.getPending()).toEqual([]);
  });

  test('survives a restart, and cook mode resumes at its step', async () => {
    const { restartApp } = await startStewTimer();

    await restartApp();
    await pressButton(/김치찌개/);
    await pressButton('Cook');

    expect(
      screen.getByRole('button', { name: 'Pause timer: Step 2 · 15분' }),
    ).toBeOnTheScreen();
  });

  test('opens its step from its notification', async () => {
    const { notifications } = await startStewTimer();
    await pressButton('Close');

    await act(() =>
      notifications.openNotification(notifications.getPending()[0]),
    );

    expect(
      await screen.findByText('양파를 넣고 15분 끓여요.'),
    ).toBeOnTheScreen();
  });

  test('alerts inside the app without permission, on any screen', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
    const { notifications } = await startCooking('denied');
    await pressButton(/Start timer/);
    await pressButton('Close');

    await advanceTime(30_000);

    expect(screen.getByText(/Time’s up/)).toBeOnTheScreen();
    expect(vibrate).toHaveBeenCalledTimes(1);
    expect(notifications.schedule).not.toHaveBeenCalled();
  });

  test('gets a notification once the user allows them', async () => {
    const { notifications } = await startStewTimer('undetermined');

    await pressButton('Allow');

    expect(notifications.getPending()).toMatchObject([{ title: 'Time’s up' }]);
  });
});

describe('sharing', () => {
  test('sends the recipe as text at the chosen servings', async () => {
    const { device } = await openRecipe();
    await pressButton('More servings');

    await pressButton('Share as text');

    expect(device.sharing.shareText).toHaveBeenCalledWith(
      [
        '김치찌개',
        '',
        'Ingredients (3 servings)',
        '- 돼지고기 300 g (앞다리살)',
        '- 양파 1½개',
        '[양념]',
        '- 소금 약간',
        '',
        'Steps',
        '1. 돼지고기를 30초 볶아요.',
        '2. 양파를 넣고 15분 끓여요.',
        '3. 소금으로 간해요.',
        '',
        'Source: https://example.com/stew',
      ].join('\n'),
    );
  });

  test('reports a failure', async () => {
    const { device } = await openRecipe();
    device.sharing.shareText.mockRejectedValue(new Error('No share target.'));

    await pressButton('Share as text');

    expect(screen.getByText(/Couldn’t share/)).toBeOnTheScreen();
  });
});
