// Each parser returns `undefined` for text that it cannot read in exactly one way.

const MONTH_ABBREVIATIONS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];

const DATE_PATTERNS = [
  /^(?<year>\d{4})\s*[-./년年]\s*(?<month>\d{1,2})\s*[-./월月]\s*(?<day>\d{1,2})\s*[.일日]?$/,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<day>\d{1,2})[-./ ]+(?<month>\d{1,2}|[a-z]+)[-./, ]+(?<year>\d{4})$/,
  /^(?<month>\d{1,2}|[a-z]+)[-./ ]+(?<day>\d{1,2})[-./, ]+(?<year>\d{4})$/,
];
const MIDNIGHT_SUFFIX = /[ T]0?0:00(:00)?$/;
const TIMESTAMP_WITH_OFFSET = /^(.+?)[ T]+(\d{1,2}:\d{2})(:[\d.]+)?\s*(Z|[+-]\d{2}(?::?\d{2})?)$/;
// `10:00-12:00` is more likely a start and an end than a time with a negative offset.
const TIME_RANGE = / \d{1,2}:\d{2}\s*-/;

function matchDate(text: string, pattern: RegExp): string | undefined {
  const { year, month = '', day } = text.match(pattern)?.groups ?? {};
  const monthNumber = Number(month) || MONTH_ABBREVIATIONS.indexOf(month.slice(0, 3)) + 1;
  if (!day || monthNumber < 1 || monthNumber > 12) return undefined;
  return `${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** `01/02/2027` matches two patterns with different results, so it is not read. */
export function parseDate(text: string): string | undefined {
  const dateText = text.replace(MIDNIGHT_SUFFIX, '').toLowerCase();
  const dates = DATE_PATTERNS.flatMap((pattern) => matchDate(dateText, pattern) ?? []);
  return new Set(dates).size === 1 ? dates[0] : undefined;
}

/** Other programs export `+09:00` as `+0900` or `+09`. */
function normalizeOffset(offset: string): string {
  if (offset === 'Z') return offset;
  return `${offset.slice(0, 3)}:${offset.length > 3 ? offset.slice(-2) : '00'}`;
}

export function parseTimestamp(text: string): string | undefined {
  if (TIME_RANGE.test(text)) return undefined;
  const [, dateText = '', time = '', seconds = ':00', offset = ''] = text.match(TIMESTAMP_WITH_OFFSET) ?? [];
  const date = parseDate(dateText);
  return date && `${date}T${time.padStart(5, '0')}${seconds}${normalizeOffset(offset)}`;
}
