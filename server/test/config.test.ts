import { expect, it } from 'vitest';
import { loadConfig } from '../src/config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/pilcrow',
  SMTP_URL: 'smtps://mail.pilcrow.example',
  CONTACT_EMAIL: 'support@pilcrow.example',
  BLOB_DIRECTORY: 'blobs',
  TRUSTED_PROXIES: '127.0.0.1',
};

const S3_ENVIRONMENT = {
  ...ENVIRONMENT,
  BLOB_DIRECTORY: undefined,
  S3_ENDPOINT: 'https://blobs.pilcrow.example',
  S3_BUCKET: 'pilcrow',
  S3_ACCESS_KEY_ID: 'key',
  S3_SECRET_ACCESS_KEY: 'secret',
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
  ['BLOB_DIRECTORY', undefined],
  ['S3_ENDPOINT', 'https://blobs.pilcrow.example'],
])('names %s when its value is %s', (name, value) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

it('selects the S3 blob store by its endpoint', () => {
  expect(loadConfig(S3_ENVIRONMENT).blobStore).toMatchObject({
    endpoint: S3_ENVIRONMENT.S3_ENDPOINT,
    bucket: 'pilcrow',
  });
});

it.each(['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'])('requires %s with S3_ENDPOINT', (name) => {
  expect(() => loadConfig({ ...S3_ENVIRONMENT, [name]: undefined })).toThrow(name);
});
