import { parseNumber } from './quantities';

/** Longer periods, such as marinating for days, are not kitchen timers. */
const MAX_DURATION_SECONDS = 24 * 60 * 60;

const VALUE_BY_NUMBER_WORD: Record<string, number> = {
  반: 0.5,
  한: 1,
  두: 2,
  세: 3,
  네: 4,
  오: 5,
  십: 10,
  십오: 15,
  이십: 20,
  삼십: 30,
  'half an': 0.5,
  'half a': 0.5,
  a: 1,
  an: 1,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
};

/** 1 1/2, 1½, 1.5 or 15. */
const DIGITS = String.raw`(?:\d+[ 과와]+)?\d+/\d+|(?:\d+ ?)?[¼½¾]|\d+(?:[.,]\d+)?`;
const NUMBER = `(?<![\\d.])(?:${DIGITS})|(?<![a-z가-힣-])(?:${Object.keys(VALUE_BY_NUMBER_WORD).join('|')})`;
const RANGE_SEPARATOR = String.raw`\s*(?:[~∼〜–—-]|에서|내지|to|or)\s*`;
// The lookaheads exclude words that only start like a unit: 3분의 1, 분량, 초콜릿, minced, "a second batch".
const HOURS = String.raw`시간|(?:hours?|hrs?|(?<=\d)h)(?![a-z])`;
const MINUTES = String.raw`분(?!의\s*\d|량|말|할|도미)|min(?:ute)?s?(?![a-z])`;
const SECONDS = String.raw`초(?![콜코고간장록밥벌])|(?:seconds|(?<=\d[ -]?)second|secs?)(?![a-z])`;
const HALF = String.raw`\s*반(?=$|[^가-힣]|간|정도|동안|쯤|가량|이상|을|만)| and a half`;

/** One amount with its unit: 15분, 3~4분, 1시간 반, a 10-minute rest, two and a half hours. */
const TERM_PATTERN = new RegExp(
  `(${NUMBER})(?:${RANGE_SEPARATOR}(?:${NUMBER}))?( and a half)?(?: more)?[\\s-]*` +
    `(?:(${HOURS})|(${MINUTES})|${SECONDS})(${HALF})?`,
  'gi',
);
const RANGE_GAP_PATTERN = new RegExp(`^${RANGE_SEPARATOR}$`, 'i');
const SUM_GAP_PATTERN = /^\s*(and\s*)?$/i;

interface StepSegment {
  text: string;
  /** Set if `text` is a duration. A range gives its lower bound, when the cook should first check. */
  durationSeconds?: number;
}

interface Duration {
  start: number;
  end: number;
  seconds: number;
  /** The size of its last unit. */
  unitSeconds: number;
  hasUpperBound?: boolean;
}

/** Splits `step` around its durations. The segments join to the step, with its characters normalized. */
export function splitStepByDurations(step: string): StepSegment[] {
  const text = step
    .normalize('NFC')
    .replace(/[\uFF01-\uFF5E]/g, character => character.normalize('NFKC'))
    .replace(/\u200B/g, '');
  const segments: StepSegment[] = [];
  let offset = 0;
  for (const { start, end, seconds } of findDurations(text)) {
    segments.push(
      { text: text.slice(offset, start) },
      { text: text.slice(start, end), durationSeconds: Math.round(seconds) },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter(segment => segment.text !== '');
}

function findDurations(text: string): Duration[] {
  const durations: Duration[] = [];
  for (const term of [...text.matchAll(TERM_PATTERN)].map(parseTerm)) {
    const previous = durations[durations.length - 1];
    const merged =
      previous &&
      mergeTerm(previous, term, text.slice(previous.end, term.start));
    if (merged) {
      durations[durations.length - 1] = merged;
    } else {
      durations.push(term);
    }
  }
  return durations.filter(
    ({ seconds }) => seconds >= 1 && seconds <= MAX_DURATION_SECONDS,
  );
}

function parseTerm(match: RegExpExecArray): Duration {
  const [term, number = '', leadingHalf, hours, minutes, trailingHalf] = match;
  const unitSeconds = (hours && 3600) || (minutes && 60) || 1;
  const amount =
    (VALUE_BY_NUMBER_WORD[number.toLowerCase()] ?? parseNumber(number) ?? 0) +
    (leadingHalf || trailingHalf ? 0.5 : 0);
  return {
    start: match.index,
    end: match.index + term.length,
    seconds: amount * unitSeconds,
    unitSeconds,
  };
}

/** Joins 1시간 and 30분 into a sum, or 30초 and 1분 into a range. Returns undefined for unrelated terms. */
function mergeTerm(
  duration: Duration,
  term: Duration,
  gap: string,
): Duration | undefined {
  const extended = {
    ...duration,
    end: term.end,
    unitSeconds: term.unitSeconds,
  };
  if (RANGE_GAP_PATTERN.test(gap)) {
    return { ...extended, hasUpperBound: true };
  }
  if (SUM_GAP_PATTERN.test(gap) && term.unitSeconds < duration.unitSeconds) {
    return duration.hasUpperBound
      ? extended
      : { ...extended, seconds: duration.seconds + term.seconds };
  }
  return undefined;
}
