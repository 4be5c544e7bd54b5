import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { isTransientDatabaseError } from './errors';

it.each([
  ['a failed DNS lookup', { code: 'EAI_AGAIN', syscall: 'getaddrinfo' }, true],
  ['a missing socket', { code: 'ENOENT', syscall: 'connect' }, true],
  ['a deadlock', { code: '40P01' }, true],
  ['a lock timeout', { code: '55P03' }, true],
  ['a unique violation', { code: '23505' }, false],
])('classifies %s', (_, fields, expected) => {
  const cause = Object.assign(new Error('Failed'), fields);
  expect(isTransientDatabaseError(new DrizzleQueryError('select 1', [], cause))).toBe(expected);
});
