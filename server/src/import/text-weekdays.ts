import { WEEKDAYS, type Weekday } from '@sonbit/contract/dates';

// From Monday. Chinese names are listed without their prefix, Korean and Japanese ones without their suffix.
const DAY_NAMES = [
  ['monday', 'mon', '월', '月', '一'],
  ['tuesday', 'tues', 'tue', '화', '火', '二'],
  ['wednesday', 'wed', '수', '水', '三'],
  ['thursday', 'thurs', 'thu', '목', '木', '四'],
  ['friday', 'fri', '금', '金', '五'],
  ['saturday', 'sat', '토', '土', '六'],
  ['sunday', 'sun', '일', '日'],
];
// 五日 is "five days", not Friday and Sunday.
const DAY_COUNT = /^[周週]?[一二三四五六]日$/;
const DAY_AFFIX = /요일|曜日?|星期|[周週]/g;
const RANGE_SIGN = /\s*[-–~〜至到]\s*/g;
const DAY_OR_RANGE = /([a-z]+|[^\s,;/、・·])(?:-([a-z]+|\S))?/g;

function findDayIndex(name: string): number {
  return DAY_NAMES.findIndex((names) => names.includes(name));
}

/** Reads `mon, wed`, `Mon-Fri`, `월화수` or `周一至周五`. Returns `undefined` if any part is not a day. */
export function parseWeekdays(text: string): Weekday[] | undefined {
  if (DAY_COUNT.test(text)) return undefined;
  const dayText = text.toLowerCase().replace(DAY_AFFIX, '').replace(RANGE_SIGN, '-');
  const weekdays: Weekday[] = [];
  for (const [, firstName = '', lastName = firstName] of dayText.matchAll(DAY_OR_RANGE)) {
    const firstIndex = findDayIndex(firstName);
    const lastIndex = findDayIndex(lastName);
    if (firstIndex < 0 || lastIndex < 0) return undefined;
    const dayCount = ((lastIndex - firstIndex + WEEKDAYS.length) % WEEKDAYS.length) + 1;
    weekdays.push(...[...WEEKDAYS, ...WEEKDAYS].slice(firstIndex, firstIndex + dayCount));
  }
  return weekdays;
}
