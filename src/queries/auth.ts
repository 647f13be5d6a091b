import { useMutation } from '@tanstack/react-query';
import { api, type ChangePasswordBody, type ConfirmPasswordResetBody, type SignInBody } from '../services/api';
import { endSessionAndEraseData, getSession, startSession } from '../stores/sessionStore';
import { getDeviceTimeZone } from '../utils/timeZone';
import type { Mutation } from './types';

export function useSignUpMutation(): Mutation<SignInBody> {
  return useMutation({
    mutationFn: ({ email, password }) =>
      api.signUp({ email, password, hasAcceptedTerms: true, timeZone: getDeviceTimeZone() }).then(startSession),
    meta: { handledErrorCodes: ['email_taken'] },
  });
}

export function useSignInMutation(): Mutation<SignInBody> {
  return useMutation({
    mutationFn: (body) => api.signIn(body).then(startSession),
    meta: { handledErrorCodes: ['invalid_credentials'] },
  });
}

export function useRequestPasswordResetMutation(): Mutation<string> {
  return useMutation({ mutationFn: (email) => api.requestPasswordReset({ email }) });
}

export function useConfirmPasswordResetMutation(): Mutation<ConfirmPasswordResetBody> {
  return useMutation({
    mutationFn: (body) => api.confirmPasswordReset(body).then(startSession),
    meta: { handledErrorCodes: ['invalid_reset_code'] },
  });
}

export function useChangePasswordMutation(): Mutation<ChangePasswordBody> {
  return useMutation({
    mutationFn: (body) => api.changePassword(body),
    meta: { handledErrorCodes: ['incorrect_password'] },
  });
}

/** Erases the tokens and the account's device data without waiting for the server, so it also works offline. */
export async function signOut(): Promise<void> {
  const session = getSession();
  if (session) {
    await endSessionAndEraseData(session.userId);
    await Promise.allSettled([api.signOut({ refreshToken: session.refreshToken })]);
  }
}
