import { authApi } from '@sonbit/contract/auth';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { parseResponse } from '../../mobile/src/lib/api/parse-response';
import devices from '../upgrade/fixture/devices.json' with { type: 'json' };

const account = devices.staff.storage['signed-in-account'];
const lessonSchema = z.object({ type: z.enum(['card', 'video']), length: z.int() });
const courseListSchema = z.object({ items: z.array(z.object({ lessons: z.array(lessonSchema) })) });
const CARD = { type: 'card', length: 3 };

function parseSignIn(accountFields: object) {
  const body = { token: 'token', account: { ...account, ...accountFields } };
  return parseResponse(authApi.signInStaff.response, body).data?.account;
}

test('an unknown feature flag is ignored', () => {
  const featureFlags = { leave: true, payroll: { tier: 2 } };

  expect(parseSignIn({ featureFlags })?.featureFlags).toEqual({ leave: true });
});

test('an unknown field is ignored', () => {
  expect(parseSignIn({ pronouns: 'they' })).toMatchObject(account);
});

test('an unknown value in an array of enum values is omitted', () => {
  expect(parseSignIn({ mutedCategories: ['payroll', 'work'] })?.mutedCategories).toEqual(['work']);
});

test('items of an unknown kind are omitted from a nested array, whatever fields they have', () => {
  const body = { items: [{ lessons: [{ type: 'audio' }, CARD, { type: 'quiz', length: null }] }] };

  expect(parseResponse(courseListSchema, body).data).toEqual({ items: [{ lessons: [CARD] }] });
});

test('an unknown variant of a discriminated union is omitted', () => {
  const schema = z.array(z.discriminatedUnion('type', [lessonSchema]));

  expect(parseResponse(schema, [{ type: 'audio' }, CARD]).data).toEqual([CARD]);
});

test('a malformed item of a known kind fails the response', () => {
  expect(parseResponse(courseListSchema, { items: [{ lessons: [{ type: 'card' }] }] }).success).toBe(false);
});

test('an unknown kind outside any array fails the response', () => {
  expect(parseResponse(lessonSchema, { type: 'audio', length: 3 }).success).toBe(false);
});
