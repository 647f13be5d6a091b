import { expect, it } from 'vitest';
import { loadConfig } from '../src/config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/pilcrow',
  SMTP_URL: 'smtps://mail.pilcrow.example',
  CONTACT_EMAIL: 'support@pilcrow.example',
  BLOB_DIRECTORY: 'blobs',
  TRUSTED_PROXIES: '127.0.0.1',
};

it('applies the defaults', () => {
  expect(loadConfig(ENVIRONMENT)).toMatchObject({ PORT: 3000, LEADERBOARD_TIME_ZONE: 'Asia/Kolkata' });
});

it.each([
  ['DATABASE_URL', undefined],
  ['PORT', 'eighty'],
  ['LEADERBOARD_TIME_ZONE', 'India'],
  ['TRUSTED_PROXIES', undefined],
  ['TLS_KEY_FILE', 'key.pem'],
])('names %s when its value is %s', (name, value) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});
