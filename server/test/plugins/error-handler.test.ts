import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createLogger } from '../../src/utils/logging.js';
import { PASSWORD } from '../support/auth.js';
import { signedOutClient } from '../support/client.js';
import { createMember } from '../support/members.js';
import { setUpTestApp, testApp } from '../support/test-app.js';

const logLines = [];

setUpTestApp({ logger: createLogger('debug', { write: (line) => logLines.push(line) }) });

it('answers an unknown route in the error format', async () => {
  expect((await signedOutClient.get('/unknown')).json()).toEqual({ code: 'not_found', message: 'Route not found' });
});

it('answers malformed JSON in the error format', async () => {
  const response = await testApp.app.inject({
    method: 'POST',
    url: '/api/v1/auth/sign-in',
    headers: { 'content-type': 'application/json' },
    payload: '{',
  });

  expect(response.json().code).toBe('bad_request');
});

it('keeps the parameters of a failed query out of the response and the log', async () => {
  await testApp.db.execute(
    sql`alter table users add constraint forced_failure check (email <> 'secret@pilcrow.example')`,
  );

  const response = await signedOutClient.post('/auth/sign-up', {
    email: 'secret@pilcrow.example',
    password: PASSWORD,
    hasAcceptedTerms: true,
  });

  expect(response.json()).toEqual({ code: 'internal_error', message: 'Internal server error' });
  expect(logLines.join()).toContain('forced_failure');
  expect(logLines.join()).not.toMatch(/secret@|argon2/);
});

it('keeps tokens and search text out of the log', async () => {
  const member = await createMember();

  await member.get('/questions', { query: 'confidential' });

  expect(logLines.join()).toContain('/api/v1/questions');
  expect(logLines.join()).not.toContain(member.accessToken);
  expect(logLines.join()).not.toContain('confidential');
});
