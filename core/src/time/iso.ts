import { DAY, HOUR, MINUTE, SECOND } from './durations';

const ISO_TIME = /^\d{4}-\d\d-\d\d[Tt ]\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?(?:[Zz]|[+-]\d\d:?\d\d)$/;

/** NaN unless the text is a real date and time with its offset. */
export function parseIsoTime(text: string): number {
  if (!ISO_TIME.test(text)) {
    return NaN;
  }
  // Date.parse would turn 30 February into 2 March.
  const day = Number(text.slice(8, 10));
  return day > 28 && new Date(text.slice(0, 10)).getUTCDate() !== day ? NaN : Date.parse(text);
}

const SECONDS_IN_UTC = /^.{11}(?!24).{3}[0-5]\d:[0-5]\d\.\d{3}Z$/;

/** `parseIsoTime` for many times in order. Within one hour it reads only the last digits. */
export function isoReader(): (text: string) => number {
  let [hourText, hourStart] = ['', NaN];
  return text => {
    if (!SECONDS_IN_UTC.test(text)) {
      return parseIsoTime(text);
    }
    if (text.slice(0, 14) !== hourText) {
      hourText = text.slice(0, 14);
      hourStart = parseIsoTime(`${hourText}00Z`);
    }
    const digit = (index: number) => text.charCodeAt(index) - 48;
    const seconds = digit(14) * 600 + digit(15) * 60 + digit(17) * 10 + digit(18);
    return hourStart + seconds * SECOND + digit(20) * 100 + digit(21) * 10 + digit(22);
  };
}

const padded = (count: number, digits: number) =>
  Array.from({ length: count }, (_, number) => String(number).padStart(digits, '0'));
const TWO_DIGITS = padded(60, 2);
const THREE_DIGITS = padded(1000, 3);

function describeDate(date: Date): string {
  const year = date.getUTCFullYear();
  return year < 1000 || year > 9999
    ? date.toISOString().slice(0, -13)
    : `${year}-${TWO_DIGITS[date.getUTCMonth() + 1]}-${TWO_DIGITS[date.getUTCDate()]}T`;
}

function describeOffset(offset: number): string {
  const minutes = Math.abs(offset) / MINUTE;
  return `${offset < 0 ? '-' : '+'}${TWO_DIGITS[Math.floor(minutes / 60)]}:${TWO_DIGITS[minutes % 60]}`;
}

/**
 * Writes many times in order, several times faster than `toISOString`. Without a zone the text is
 * the same as that; with one it is local time and its offset, with milliseconds only where needed.
 */
export function isoWriter(offsetAt?: (at: number) => number): (at: number) => string {
  let [day, date] = [NaN, ''];
  let [offset, suffix] = [0, offsetAt ? describeOffset(0) : 'Z'];
  return at => {
    if (offsetAt && offsetAt(at) !== offset) {
      offset = offsetAt(at);
      suffix = describeOffset(offset);
    }
    const wall = at + offset;
    if (Math.floor(wall / DAY) !== day) {
      day = Math.floor(wall / DAY);
      date = describeDate(new Date(wall));
    }
    const time = wall - day * DAY;
    const hours = TWO_DIGITS[Math.floor(time / HOUR)];
    const minutes = TWO_DIGITS[Math.floor(time / MINUTE) % 60];
    const seconds = TWO_DIGITS[Math.floor(time / SECOND) % 60];
    const fraction = offsetAt && time % SECOND === 0 ? '' : `.${THREE_DIGITS[time % SECOND]}`;
    return `${date}${hours}:${minutes}:${seconds}${fraction}${suffix}`;
  };
}
