import { expect, it } from 'vitest';
import { isCardExpired } from './staff-card';

it.each([
  ['2027-12-31T23:59:59+09:00', false],
  ['2028-01-01T00:00:00+09:00', true],
])('at %s a card valid until 2027-12-31 has expired: %s', (now, expected) => {
  expect(isCardExpired({ validUntil: '2027-12-31' }, new Date(now))).toBe(expected);
});

it('never expires a card without validUntil', () => {
  expect(isCardExpired({ validUntil: null }, new Date('2999-01-01'))).toBe(false);
});
