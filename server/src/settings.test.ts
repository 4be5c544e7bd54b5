import { expect, it } from 'vitest';
import { parseSettings } from './settings';

const environment = {
  DATABASE_URL: 'postgres://sonbit@db.example.com/sonbit',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'sonbit@example.com',
  MEDIA_DIR: 'media',
  PUBLIC_URL: 'https://api.example.com/',
  SECRET_KEY: 'k'.repeat(32),
};

it.each(Object.keys(environment))('names %s when it is missing', (name) => {
  expect(() => parseSettings({ ...environment, [name]: undefined })).toThrow(`${name} is not set`);
});

it.each([
  ['DATABASE_URL', 'mysql://db.example.com'],
  ['SMTP_URL', 'mail.example.com'],
  ['PUBLIC_URL', 'ftp://example.com'],
  ['SECRET_KEY', 'short'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'yes'],
])('names %s when it is %s', (name, value) => {
  expect(() => parseSettings({ ...environment, [name]: value })).toThrow(`${name} is invalid`);
});

it('accepts a socket URL that has a user but no host', () => {
  const DATABASE_URL = 'postgres://sonbit@/sonbit?host=/run/postgresql';
  expect(parseSettings({ ...environment, DATABASE_URL })).toMatchObject({ DATABASE_URL });
});

it('drops the trailing slash of PUBLIC_URL', () => {
  expect(parseSettings(environment).PUBLIC_URL).toBe('https://api.example.com');
});

it('uses the default of an optional setting that is empty', () => {
  expect(parseSettings({ ...environment, HOST: '', PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});
