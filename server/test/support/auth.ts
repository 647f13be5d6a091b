import { randomUUID } from 'node:crypto';
import { createClient, signedOutClient } from './client.js';

export const PASSWORD = 'correct horse battery';

export const ONBOARDING_BODY = {
  name: 'Anika Menon',
  role: 'advocate',
  jurisdiction: 'Kerala, India',
  practiceAreas: ['Tax'],
};

/** Registers through the API, without onboarding. */
export async function signUp(email = `${randomUUID()}@pilcrow.example`) {
  const response = await signedOutClient.post('/auth/sign-up', { email, password: PASSWORD, hasAcceptedTerms: true });
  return { email, ...response.json(), ...createClient(response.json().accessToken) };
}

export const signIn = (email: string, password = PASSWORD) =>
  signedOutClient.post('/auth/sign-in', { email, password });
