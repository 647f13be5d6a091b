import { expect, it } from 'vitest';
import { developmentSettings } from '../../dev/settings.js';
import { connectSocket } from '../support/sockets.js';
import { setUpTestApp, testApp } from '../support/test-app.js';

setUpTestApp({ settings: { ...developmentSettings, requiresHttps: true }, trustedProxies: '127.0.0.1' });

it.each([
  ['https', '127.0.0.1', 200],
  ['http', '127.0.0.1', 403],
  ['https', '127.0.0.2', 403],
])('answers X-Forwarded-Proto %s from %s with %i', async (protocol, remoteAddress, expectedStatus) => {
  const response = await testApp.app.inject({
    url: '/api/v1/legal/terms',
    remoteAddress,
    headers: { 'x-forwarded-proto': protocol },
  });

  expect(response.statusCode).toBe(expectedStatus);
});

it('answers /health without TLS', async () => {
  expect((await testApp.app.inject('/health')).statusCode).toBe(200);
});

it('refuses a socket without TLS', async () => {
  await expect(connectSocket('token')).rejects.toThrow('https_required');
});
