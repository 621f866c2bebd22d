/** @jest-environment ./test/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import { buildIngredient, buildRecipe } from '../factories';
import { buildFilledSlot, openPlan } from '../planSetup';
import { advanceTime, pressButton, pressTab } from '../renderApp';

const SEOUL = 'Asia/Seoul';
const LOS_ANGELES = 'America/Los_Angeles';
const stew = buildRecipe();

function setClock(timeZone, localTime) {
  setTimeZone(timeZone);
  jest.setSystemTime(new Date(localTime));
}

const listFireTimes = notifications =>
  notifications
    .getPending()
    .map(({ fireAt }) => new Date(fireAt).toISOString());

const buildRemindedDinner = date => buildFilledSlot(stew, date, 'dinner', true);

test.each([
  [SEOUL, '2027-02-28T15:30:00.000Z'],
  [LOS_ANGELES, '2027-03-01T08:30:00.000Z'],
])('the environment runs dates in %s', (timeZone, expected) => {
  setClock(timeZone, '2027-03-01T00:30');

  expect(new Date().toISOString()).toBe(expected);
});

test('a meal planned at 00:30 in Seoul has the same date in Los Angeles', async () => {
  setClock(SEOUL, '2027-03-01T00:30');
  const { server, restartApp } = await openPlan({ recipes: [stew] });
  await pressButton('Monday, Mar 1, Dinner: empty');
  await pressButton(stew.title);

  setTimeZone(LOS_ANGELES);
  await restartApp();
  await pressTab('Plan');
  expect(screen.getByLabelText('Today, Sunday, Feb 28')).toBeOnTheScreen();
  await pressButton('Next week');

  expect(server.getRecords('plan-slots')).toMatchObject([
    { date: '2027-03-01' },
  ]);
  expect(
    screen.getByLabelText('Monday, Mar 1, Dinner: 김치찌개'),
  ).toBeOnTheScreen();
});

describe.each([SEOUL, LOS_ANGELES])('in %s', timeZone => {
  test.each([
    ['en', 'Dec 28 – Jan 3', 'Shop this week'],
    ['ko', '12월 28일 – 1월 3일', '이번 주 장보기'],
  ])(
    'shopping on a Sunday in %s covers the displayed week',
    async (language, weekLabel, shopLabel) => {
      setClock(timeZone, '2027-01-03T23:30');
      const gramsByDate = {
        '2026-12-27': 1,
        '2026-12-28': 20,
        '2027-01-03': 300,
        '2027-01-04': 4,
      };
      const recipes = Object.values(gramsByDate).map(grams =>
        buildRecipe({ ingredients: [buildIngredient('감자', grams, 'g')] }),
      );
      const slots = Object.keys(gramsByDate).map((date, index) =>
        buildFilledSlot(recipes[index], date, 'dinner'),
      );
      await openPlan({ recipes, slots, language });
      expect(screen.getByText(weekLabel)).toBeOnTheScreen();

      await pressButton(shopLabel);

      expect(screen.getByText(/320 g/)).toBeOnTheScreen();
    },
  );

  test.each([
    ['2027-03-14T23:30', 'Mar 8 – 14', 'Mar 15 – 21'],
    ['2027-11-07T00:30', 'Nov 1 – 7', 'Nov 8 – 14'],
  ])(
    'weeks stay whole at the daylight-saving change of %s',
    async (localTime, week, nextWeek) => {
      setClock(timeZone, localTime);
      await openPlan();

      expect(screen.getByText(week)).toBeOnTheScreen();
      await pressButton('Next week');
      expect(screen.getByText(nextWeek)).toBeOnTheScreen();
    },
  );
});

test.each([
  [
    SEOUL,
    ['2027-03-13', '2027-03-14'],
    ['2027-03-13T08:00:00.000Z', '2027-03-14T08:00:00.000Z'],
  ],
  [
    LOS_ANGELES,
    ['2027-03-13', '2027-03-14'],
    ['2027-03-14T01:00:00.000Z', '2027-03-15T00:00:00.000Z'],
  ],
  [
    LOS_ANGELES,
    ['2027-11-06', '2027-11-07'],
    ['2027-11-07T00:00:00.000Z', '2027-11-08T01:00:00.000Z'],
  ],
])(
  'dinner reminders in %s on %j are at 17:00 local time',
  async (timeZone, dates, expected) => {
    setClock(timeZone, '2027-03-12T09:00');

    const { notifications } = await openPlan({
      recipes: [stew],
      slots: dates.map(buildRemindedDinner),
    });

    expect(listFireTimes(notifications)).toEqual(expected);
  },
);

test('a reminder follows a change of zone that the engine does not notice', async () => {
  setClock(SEOUL, '2027-03-02T07:00');
  const { device, notifications } = await openPlan({
    recipes: [stew],
    slots: [buildRemindedDinner('2027-03-01')],
  });
  expect(listFireTimes(notifications)).toEqual([]);

  device.locale.getTimeZone = () => LOS_ANGELES;
  await advanceTime(60_000);

  expect(listFireTimes(notifications)).toEqual(['2027-03-02T01:00:00.000Z']);
});
