import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { addCalendarDays } from '../../src/utils/dates';
import { buildFridgeItem, buildRecipe } from '../factories';
import { buildFilledSlot, openPlan } from '../planSetup';
import { advanceTime, pressButton, user } from '../renderApp';

const stew = buildRecipe({ title: '김치찌개' });
const dinner = buildFilledSlot(stew, '2027-01-12', 'dinner');
const remindedDinner = { ...dinner, remind: true };

const openPlanWith = (slots, options = {}) =>
  openPlan({ recipes: [stew], slots, ...options });

const listFireTimes = notifications =>
  notifications.getPending().map(({ fireAt }) => new Date(fireAt));

async function pressSwitch(name) {
  await user.press(screen.getByRole('switch', { name }));
  await advanceTime();
}

async function toggleDinnerReminder() {
  await pressButton(/Jan 12, Dinner/);
  await pressSwitch('Remind me');
}

async function returnToForeground() {
  await act(() => focusManager.setFocused(false));
  await act(() => focusManager.setFocused(true));
  await advanceTime();
}

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 12, 9)));

describe('permission', () => {
  test('is not requested before a reminder is turned on', async () => {
    const { notifications } = await openPlanWith([dinner], {
      permission: 'undetermined',
    });

    await pressButton(/Jan 12, Dinner/);

    expect(notifications.permission.request).not.toHaveBeenCalled();
  });

  test('granted at the first reminder schedules it an hour before the meal', async () => {
    const { notifications } = await openPlanWith([dinner], {
      permission: 'undetermined',
    });

    await toggleDinnerReminder();

    expect(notifications.getPending()).toMatchObject([
      {
        fireAt: new Date(2027, 0, 12, 17).getTime(),
        title: 'Dinner is in an hour',
        body: 'Time to get ready for 김치찌개.',
      },
    ]);
  });

  test('denied schedules nothing and explains why', async () => {
    const { notifications } = await openPlanWith([dinner], {
      permission: 'undetermined',
    });
    notifications.permission.answer = 'denied';

    await toggleDinnerReminder();

    expect(notifications.getPending()).toEqual([]);
    expect(screen.getByText(/this reminder won’t arrive/)).toBeOnTheScreen();
  });

  test.each([
    ['denied', 'granted', 1],
    ['granted', 'denied', 0],
  ])(
    'changed from %s to %s in the system settings leaves %i pending',
    async (permission, newStatus, expectedCount) => {
      const { notifications } = await openPlanWith([remindedDinner], {
        permission,
      });

      notifications.permission.status = newStatus;
      await returnToForeground();

      expect(notifications.getPending()).toHaveLength(expectedCount);
    },
  );
});

describe('the schedule', () => {
  test('drops a reminder that is turned off', async () => {
    const { notifications } = await openPlanWith([remindedDinner]);

    await toggleDinnerReminder();

    expect(notifications.getPending()).toEqual([]);
  });

  test('gains a reminder that another device set', async () => {
    const { server, notifications } = await openPlanWith([]);

    server.saveRecord('plan-slots', remindedDinner);
    await advanceTime(21_000);

    expect(listFireTimes(notifications)).toEqual([new Date(2027, 0, 12, 17)]);
  });

  test('omits a reminder whose time has passed', async () => {
    const { notifications } = await openPlanWith([
      buildFilledSlot(stew, '2027-01-12', 'breakfast', true),
    ]);

    await pressButton(/Jan 12, Breakfast/);

    expect(notifications.schedule).not.toHaveBeenCalled();
    expect(screen.getByText(/7:00 AM, has passed/)).toBeOnTheScreen();
  });

  test('holds 64 reminders and suggestions together', async () => {
    const slots = Array.from({ length: 70 }, (_, dayCount) =>
      buildFilledSlot(
        stew,
        addCalendarDays('2027-01-12', dayCount),
        'dinner',
        true,
      ),
    );

    const { notifications } = await openPlanWith(slots, {
      recipes: [stew, buildRecipe()],
      profile: { notifyRecs: true },
    });

    const channelIds = notifications
      .getPending()
      .map(({ channel }) => channel.id);
    expect(channelIds).toHaveLength(64);
    expect(new Set(channelIds)).toEqual(new Set(['meals', 'suggestions']));
  });

  test('is emptied at sign-out', async () => {
    const { server, notifications } = await openPlanWith([remindedDinner]);
    expect(notifications.getPending()).toHaveLength(1);

    server.mock.reset();
    server.mock.onAny().reply(401);
    await returnToForeground();

    expect(notifications.getPending()).toEqual([]);
  });
});

describe('a reminder opens its recipe', () => {
  test('in the running app', async () => {
    const { notifications } = await openPlanWith([remindedDinner]);

    await act(() =>
      notifications.openNotification(notifications.getPending()[0]),
    );

    expect(await screen.findByText('200 g')).toBeOnTheScreen();
  });

  test('on a cold start', async () => {
    const { notifications, restartApp } = await openPlanWith([remindedDinner]);

    [notifications.launchNotification] = notifications.getPending();
    await restartApp();

    expect(await screen.findByText('200 g')).toBeOnTheScreen();
  });
});

describe('Notification Settings', () => {
  /** Meal reminders start turned off, which is when a slot links to the settings. */
  async function openSettings(options = {}) {
    const app = await openPlanWith([remindedDinner], {
      profile: { notifyMeals: false },
      ...options,
    });
    await pressButton(/Jan 12, Dinner/);
    await pressButton('Settings');
    return app;
  }

  test('schedules reminders only while meal reminders are on', async () => {
    const { notifications } = await openSettings();
    expect(notifications.getPending()).toEqual([]);

    await pressSwitch('Meal reminders');

    expect(notifications.getPending()).toHaveLength(1);
  });

  test('moves a reminder with its meal time', async () => {
    const { server, notifications } = await openSettings();
    await pressSwitch('Meal reminders');

    await pressButton('Dinner, 6:00 PM');
    await pressButton('An hour later');
    await pressButton('Five minutes later');
    await pressButton('Save');

    expect(server.profile.dinnerTime).toBe('19:05:00');
    expect(listFireTimes(notifications)).toEqual([
      new Date(2027, 0, 12, 18, 5),
    ]);
  });

  test('keeps the chosen meal time on screen when saving fails', async () => {
    const { server } = await openSettings();
    server.mock.onPatch('/me').networkError();

    await pressButton('Dinner, 6:00 PM');
    await pressButton('An hour earlier');
    await pressButton('Save');

    expect(screen.getByText('5')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  test('suggests a recipe for expiring food once suggestions are on', async () => {
    const onionSoup = buildRecipe({ title: '양파 수프' });
    const { notifications } = await openSettings({
      recipes: [stew, onionSoup],
      records: {
        'fridge-items': [
          buildFridgeItem({ name: '양파', expiresOn: '2027-01-13' }),
        ],
      },
    });

    await pressSwitch('Recipe suggestions');

    expect(notifications.getPending()[0]).toMatchObject({
      fireAt: new Date(2027, 0, 12, 16).getTime(),
      title: 'How about 양파 수프 today?',
      body: 'It uses 양파, which expires soon.',
      target: { screen: 'RecipeDetail', recipeId: onionSoup.id },
    });
  });

  test('leads to the system settings when permission is denied', async () => {
    const { device } = await openSettings({ permission: 'denied' });

    await pressButton('Settings');

    expect(device.links.openSettings).toHaveBeenCalled();
  });

  test('leads to the alarm settings when Android may delay notifications', async () => {
    const { notifications } = await openSettings();
    notifications.exactAlarms.isAllowed.mockResolvedValue(false);
    await returnToForeground();

    await pressButton('Settings');

    expect(notifications.exactAlarms.openSettings).toHaveBeenCalled();
  });
});
