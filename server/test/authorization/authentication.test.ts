import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { expect, it } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { createMember } from '../support/members.js';
import { setUpTestApp, testApp } from '../support/test-app.js';

setUpTestApp();

const PUBLIC_OPERATION_IDS = [
  'confirmPasswordReset',
  'getHealth',
  'getLegalDocument',
  'refreshSession',
  'requestPasswordReset',
  'signIn',
  'signOut',
  'signUp',
];

const protectedOperations = Object.entries(openApiDocument.paths)
  .flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, { operationId }]) => ({
      operationId,
      method: method as InjectOptions['method'],
      url: path.replaceAll(/\{\w+\}/g, randomUUID()),
    })),
  )
  .filter(({ operationId }) => !PUBLIC_OPERATION_IDS.includes(operationId));

const staffOperations = protectedOperations.filter(({ url }) => url.startsWith('/api/v1/review/'));

it.each(protectedOperations)('$operationId answers 401 without a token', async ({ method, url }) => {
  const response = await testApp.app.inject({ method, url });

  expect(response.statusCode).toBe(401);
});

it.each(staffOperations)('$operationId answers 403 without the staff role', async ({ method, url }) => {
  const { accessToken } = await createMember();

  const response = await testApp.app.inject({ method, url, headers: { authorization: `Bearer ${accessToken}` } });

  expect(response.statusCode).toBe(403);
});
