export const dateFormats = {
  day: 'd',
  weekday: 'EEE',
  monthDay: 'MMM d',
  monthDayWeekday: 'EEEE, MMM d',
  yearMonth: 'MMMM yyyy',
  fullDate: 'MMM d, yyyy',
  time: 'h:mm a',
};
