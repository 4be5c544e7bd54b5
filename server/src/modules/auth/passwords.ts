import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { PASSWORD_LIMITS } from '@sonbit/contract/auth';
import { dictionary } from '@zxcvbn-ts/language-common';
import { authErrors } from './errors';

const COMMON_PASSWORDS = new Set(
  dictionary['passwords-common'].filter((password) => password.length >= PASSWORD_LIMITS.min),
);

// Omits characters that are easy to misread: 0, o, 1, i and l.
const TEMPORARY_PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const TEMPORARY_PASSWORD_LENGTH = 14;

/** NFKC makes a password independent of the keyboard that it was typed on. */
export function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Uses the library's default algorithm, Argon2id. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

export function assertUncommonPassword(password: string): void {
  if (COMMON_PASSWORDS.has(normalizePassword(password).toLowerCase()))
    throw authErrors.create('common_password');
}

export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  // Hash anyway, so that response time does not reveal whether the account exists.
  await hashPassword(password);
  return false;
}

export function generateTemporaryPassword(): string {
  const pickCharacter = (): string =>
    TEMPORARY_PASSWORD_ALPHABET.charAt(randomInt(TEMPORARY_PASSWORD_ALPHABET.length));
  return Array.from({ length: TEMPORARY_PASSWORD_LENGTH }, pickCharacter).join('');
}
