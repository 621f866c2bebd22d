import {
  differenceInCalendarDays,
  differenceInHours,
  differenceInMinutes,
} from 'date-fns';

const MAX_AGE_IN_DAYS = 6;
const EXCERPT_CHARACTER_COUNT = 140;
const EXCERPT_LINE_COUNT = 4;

interface PostAge {
  unit: 'now' | 'minutes' | 'hours' | 'yesterday' | 'days';
  count: number;
}

/** Returns null for a post that is old enough to show its date instead. */
export function getPostAge(publishedAt: Date, now: Date): PostAge | null {
  const minuteCount = differenceInMinutes(now, publishedAt);
  const hourCount = differenceInHours(now, publishedAt);
  const dayCount = differenceInCalendarDays(now, publishedAt);
  if (minuteCount < 60) {
    return { unit: minuteCount < 1 ? 'now' : 'minutes', count: minuteCount };
  }
  if (hourCount < 24) {
    return { unit: 'hours', count: hourCount };
  }
  if (dayCount > MAX_AGE_IN_DAYS) {
    return null;
  }
  return { unit: dayCount > 1 ? 'days' : 'yesterday', count: dayCount };
}

/** Returns the start of a long `note`, or null if it is short enough to show in full. */
export function getNoteExcerpt(note: string): string | null {
  const firstLines = note.split('\n').slice(0, EXCERPT_LINE_COUNT).join('\n');
  const excerpt = [...firstLines].slice(0, EXCERPT_CHARACTER_COUNT).join('');
  return excerpt === note ? null : `${excerpt.trimEnd()}…`;
}
