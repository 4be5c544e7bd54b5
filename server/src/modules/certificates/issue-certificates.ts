import { randomInt } from 'node:crypto';
import { insertInBatches } from '../../database/batches';
import type { Executor } from '../../database/connection';
import { certificates } from './tables';

// Crockford's Base32, which omits the letters that are mistaken for digits.
const NUMBER_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_COUNT = 3;
const GROUP_LENGTH = 4;

type NewCertificate = Omit<typeof certificates.$inferInsert, 'number' | 'issuedAt'>;

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => NUMBER_ALPHABET[randomInt(NUMBER_ALPHABET.length)]).join(
    '',
  );
}

/** Returns 60 random bits in the form `7KQ2-M9XD-41PB`. */
function generateNumber(): string {
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}

/** Call in the transaction that stores the completion or the attendance. */
export function issueCertificates(tx: Executor, now: Date, newCertificates: NewCertificate[]): Promise<void> {
  const rows = newCertificates.map((values) => ({ ...values, number: generateNumber(), issuedAt: now }));
  return insertInBatches(tx, certificates, rows);
}
