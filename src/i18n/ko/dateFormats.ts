import type { dateFormats as source } from '../en/dateFormats';
import type { Korean } from '../types';

export const dateFormats: Korean<typeof source> = {
  day: 'd',
  weekday: 'EEE',
  monthDay: 'M월 d일',
  monthDayWeekday: 'M월 d일 EEEE',
  yearMonth: 'yyyy년 M월',
  fullDate: 'yyyy년 M월 d일',
  time: 'a h:mm',
};
