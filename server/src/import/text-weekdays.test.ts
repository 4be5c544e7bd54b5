import { expect, it } from 'vitest';
import { parseWeekdays } from './text-weekdays';

it.each([
  'mon, tue; wed',
  'Monday - Wednesday',
  '월화수',
  '월요일~수요일',
  '月・火・水',
  '月曜日〜水曜日',
  '周一至周三',
  '週一、週二、週三',
])('reads %s', (text) => {
  expect(parseWeekdays(text)).toEqual(['mon', 'tue', 'wed']);
});

it('reads a range across the weekend', () => {
  expect(parseWeekdays('Sat-Mon, Wed')).toEqual(['sat', 'sun', 'mon', 'wed']);
});

it.each(['평일', '주 5일', '週五日', 'Mon-', 'monthly'])('does not read %s', (text) => {
  expect(parseWeekdays(text)).toBeUndefined();
});
