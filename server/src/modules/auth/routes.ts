import type { Routes } from '../../context.js';
import { noContentResponse } from '../../utils/schemas.js';
import { changePassword, signIn, signUp } from './credentials.js';
import { confirmPasswordReset, requestPasswordReset } from './password-reset.js';
import {
  changePasswordBodySchema,
  confirmPasswordResetBodySchema,
  refreshTokenBodySchema,
  requestPasswordResetBodySchema,
  signInBodySchema,
  sessionSchema,
  signUpBodySchema,
  tokensSchema,
} from './schemas.js';
import { refreshSession, revokeSessionByRefreshToken } from './sessions.js';

export const authRoutes: Routes = async (app, { context }) => {
  app.post(
    '/auth/sign-up',
    {
      config: { access: 'public' },
      schema: { operationId: 'signUp', body: signUpBodySchema, response: { 200: sessionSchema } },
    },
    (request) => signUp(context, request.body),
  );

  app.post(
    '/auth/sign-in',
    {
      config: { access: 'public' },
      schema: { operationId: 'signIn', body: signInBodySchema, response: { 200: sessionSchema } },
    },
    (request) => signIn(context, request.body),
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: { operationId: 'refreshSession', body: refreshTokenBodySchema, response: { 200: tokensSchema } },
    },
    (request) => refreshSession(context, request.body.refreshToken),
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'public' },
      schema: { operationId: 'signOut', body: refreshTokenBodySchema, response: noContentResponse },
    },
    (request) => revokeSessionByRefreshToken(context, request.body.refreshToken),
  );

  app.put(
    '/auth/password',
    { schema: { operationId: 'changePassword', body: changePasswordBodySchema, response: noContentResponse } },
    (request) => changePassword(context, request.userId, request.sessionId, request.body),
  );

  app.post(
    '/auth/password-reset/request',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'requestPasswordReset',
        body: requestPasswordResetBodySchema,
        response: noContentResponse,
      },
    },
    (request) => requestPasswordReset(context, request.body.email),
  );

  app.post(
    '/auth/password-reset/confirm',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'confirmPasswordReset',
        body: confirmPasswordResetBodySchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => confirmPasswordReset(context, request.body),
  );
};
