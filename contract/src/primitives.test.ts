import { describe, expect, it } from 'vitest';
import { addDaysToDate, dateSchema, getDateInTimeZone, getWeekStart } from './dates';
import { resolveLocale } from './locale';
import { createTextSchema } from './text';

describe('dates', () => {
  it('returns the calendar date of the given time zone', () => {
    expect(getDateInTimeZone(new Date('2027-03-01T15:30:00Z'), 'Asia/Seoul')).toBe('2027-03-02');
  });

  it('adds days across a daylight-saving change', () => {
    expect(addDaysToDate('2027-03-13', 2)).toBe('2027-03-15');
  });

  it('assigns Sunday to the week that started on the previous Monday', () => {
    expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
  });

  it.each(['2027-02-30', '0000-01-01', '2027/01/01'])('rejects %s', (date) => {
    expect(dateSchema.safeParse(date).success).toBe(false);
  });
});

describe('resolveLocale', () => {
  it.each([
    [['ko-KR'], 'ko'],
    [['zh-TW'], 'zh-Hant'],
    [['zh-Hans-HK'], 'zh-Hans'],
    [['zh'], 'zh-Hans'],
    [['fr', 'ja-JP'], 'ja'],
    [['fr'], 'en'],
  ])('resolves %j to %s', (languageTags, expected) => {
    expect(resolveLocale(languageTags)).toBe(expected);
  });
});

describe('text', () => {
  const schema = createTextSchema({ max: 2 });

  it('counts code points, not UTF-16 units', () => {
    expect(schema.safeParse('𠮷𠮷').success).toBe(true);
  });

  it.each(['abc', 'a\0', '\uD800'])('rejects %j', (text) => {
    expect(schema.safeParse(text).success).toBe(false);
  });
});
