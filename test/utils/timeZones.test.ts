import { toZonedTimestamp } from '../../src/utils/timeZones';

test.each([
  ['2027-03-01', '00:30:00', 'Asia/Seoul', '2027-02-28T15:30Z'],
  ['2027-03-01', '15:00:00', 'Asia/Seoul', '2027-03-01T06:00Z'],
  ['2027-03-01', '08:00:00', 'Asia/Kolkata', '2027-03-01T02:30Z'],
  ['2027-03-14', '01:00:00', 'America/Los_Angeles', '2027-03-14T09:00Z'],
  ['2027-03-14', '08:00:00', 'America/Los_Angeles', '2027-03-14T15:00Z'],
  ['2027-11-07', '08:00:00', 'America/Los_Angeles', '2027-11-07T16:00Z'],
])('%s %s in %s is %s', (date, time, timeZone, expected) => {
  expect(toZonedTimestamp(date, time, timeZone)).toBe(Date.parse(expected));
});
