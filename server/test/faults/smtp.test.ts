import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/mailer.js';
import { createLogger } from '../../src/utils/logging.js';
import { signedOutClient } from '../support/client.js';
import { createMember } from '../support/members.js';
import { setUpTestApp } from '../support/test-app.js';

let isSmtpDown: boolean;
let logLines = [];
const recipients = [];

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onConnect: (_session, callback) => callback(isSmtpDown ? new Error('Service not available') : null),
  onData(stream, session, callback) {
    recipients.push(session.envelope.rcptTo[0].address);
    stream.on('end', callback).resume();
  },
});
const listener = smtpServer.listen(0, '127.0.0.1');
await once(listener, 'listening');

setUpTestApp({
  mailer: createSmtpMailer(`smtp://127.0.0.1:${listener.address().port}`, 'support@pilcrow.example'),
  logger: createLogger('error', { write: (line) => logLines.push(line) }),
});
beforeEach(() => {
  isSmtpDown = true;
  logLines = [];
});
afterAll(() => smtpServer.close());

const requestReset = (email: string) => signedOutClient.post('/auth/password-reset/request', { email });

async function waitForLoggedFailure() {
  await expect.poll(() => logLines.join()).toContain('Password reset email was not sent');
}

it('logs an SMTP failure without revealing that the address is registered', async () => {
  const response = await requestReset((await createMember()).email);

  await waitForLoggedFailure();
  expect(response.statusCode).toBe(204);
});

it('sends the next code once the SMTP server is back', async () => {
  const { email } = await createMember();
  await requestReset(email);
  await waitForLoggedFailure();

  isSmtpDown = false;
  await requestReset(email);

  await expect.poll(() => recipients).toEqual([email]);
});
