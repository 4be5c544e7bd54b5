import { featureFlagsSchema } from '@sonbit/contract/access';
import { fieldTagSchema } from '@sonbit/contract/common';
import { dateSchema, timestampSchema } from '@sonbit/contract/dates';
import { describe, expect, it } from 'vitest';
import * as z from 'zod';
import { coerceValue } from './coerce';

const parseValue = (schema, value) => schema.safeParse(coerceValue(schema, value)).data;

describe('dates', () => {
  it.each([
    '2027-03-05',
    '2027.03.05',
    '2027/3/5',
    '2027. 3. 5.',
    '2027년 3월 5일',
    '２０２７年３月５日',
    '20270305',
    '2027-03-05 00:00:00',
  ])('reads %s', (text) => {
    expect(parseValue(dateSchema.nullish(), text)).toBe('2027-03-05');
  });

  it.each(['31/12/2027', '12/31/2027', '31.12.2027', '31-Dec-2027', 'December 31, 2027'])(
    'reads %s, which has only one meaning',
    (text) => {
      expect(parseValue(dateSchema, text)).toBe('2027-12-31');
    },
  );

  it.each(['03/05/2027', '27.03.05', '2027.02.30', '2027.3', '46451'])('refuses %s', (text) => {
    expect(parseValue(dateSchema, text)).toBeUndefined();
  });
});

describe('timestamps', () => {
  it.each([
    '2027-02-13T09:00:00+09:00',
    '2027.2.13 9:00 +09:00',
    '2027-02-13T09:00:00+0900',
    '2027-02-13 09:00:00+09',
  ])('reads %s', (text) => {
    expect(parseValue(timestampSchema, text)).toBe('2027-02-13T09:00:00+09:00');
  });

  it('refuses one without an offset', () => {
    expect(parseValue(timestampSchema, '2027-02-13 09:00')).toBeUndefined();
  });

  it('reads a negative offset', () => {
    expect(parseValue(timestampSchema, '2027-02-13 09:00:00-0500')).toBe('2027-02-13T09:00:00-05:00');
  });

  it('does not read a range of times as a negative offset', () => {
    expect(parseValue(timestampSchema, '2027-02-13 10:00-12:00')).toBeUndefined();
  });
});

describe('numbers', () => {
  it.each(['180000', '180,000', '１８００００', '180000.0'])('reads the integer %s', (text) => {
    expect(parseValue(z.int().min(0), text)).toBe(180_000);
  });

  it.each(['180.000', '18,00', '', '0x10', '18만'])('refuses the integer "%s"', (text) => {
    expect(parseValue(z.int().min(0), text)).toBeUndefined();
  });

  it('reads a decimal with three places', () => {
    expect(parseValue(z.number(), '37.498')).toBe(37.498);
  });

  it('refuses a comma in a decimal', () => {
    expect(parseValue(z.number(), '37,498')).toBeUndefined();
  });
});

it.each([
  ['TRUE', true],
  ['Yes', true],
  ['1', true],
  ['False', false],
  ['n', false],
  ['maybe', undefined],
])('reads the boolean %s as %s', (text, expected) => {
  expect(parseValue(z.boolean(), text)).toBe(expected);
});

it.each(['SKIN-CARE', 'Skin care', 'skin_care'])('reads the enum value %s', (text) => {
  expect(parseValue(fieldTagSchema, text)).toBe('skin-care');
});

it('converts the keys and values of a record', () => {
  expect(parseValue(featureFlagsSchema, { IDCard: 'yes', leave: null })).toEqual({ idCard: true });
});

it('converts the fields of the union option that the discriminator selects', () => {
  const schema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('card'), length: z.string() }),
    z.object({ type: z.literal('video'), length: z.int() }),
  ]);
  expect(parseValue(schema, { type: 'Video', length: '90' })).toEqual({ type: 'video', length: 90 });
});

describe('fields', () => {
  const schema = z.strictObject({ staffId: z.string().optional(), photo: z.string().nullish() });

  it('matches a name in another letter case', () => {
    expect(parseValue(schema, { staff_ID: 'n-1' })).toEqual({ staffId: 'n-1' });
  });

  it('refuses two spellings of one name', () => {
    expect(parseValue(schema, { staffId: 'n-1', StaffId: 'n-2' })).toBeUndefined();
  });

  it('keeps null only in a nullable field', () => {
    expect(parseValue(schema, { staffId: null, photo: null })).toStrictEqual({ photo: null });
  });
});
