import { renderHook } from '@testing-library/react-native';

import { useToday } from '../../src/hooks/useToday';
import { advanceTime } from '../renderApp';

const MINUTE_MS = 60_000;

test.each([
  ['on time', '2027-01-12T23:59', '2027-01-13'],
  ['days late, after a suspension', '2027-01-15T08:00', '2027-01-15'],
])(
  'has the current date when the midnight timer fires %s',
  async (_, resumeTime, expected) => {
    jest.setSystemTime(new Date('2027-01-12T23:59'));
    const { result } = await renderHook(useToday);

    jest.setSystemTime(new Date(resumeTime));
    await advanceTime(MINUTE_MS);

    expect(result.current).toBe(expected);
  },
);
