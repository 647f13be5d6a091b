import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { create } from 'axios';
import { getButton, getField } from './page';
import { setPlan } from './plans';
import type { TestServer } from './server';

export const PASSWORD = 'correct horse battery';

export type Member = Awaited<ReturnType<typeof authenticateMember>>;

export interface MemberOptions {
  name?: string;
  plan?: 'free' | 'pro';
  isStaff?: boolean;
}

/** `api` is an axios instance for paths under /api/v1, signed in as the member. */
export async function authenticateMember(
  server: TestServer,
  operation: 'sign-in' | 'sign-up',
  email: string,
  password: string,
) {
  const api = create({ baseURL: `${server.url}/api/v1`, proxy: false });
  api.interceptors.request.use((config) => {
    config.headers.setContentType(config.data === undefined ? false : config.headers.getContentType());
    return config;
  });
  const { data: session } = await api.post(`/auth/${operation}`, { email, password, hasAcceptedTerms: true });
  api.defaults.headers.common.Authorization = `Bearer ${session.accessToken}`;
  return { id: session.userId as string, email, session, api, serverUrl: server.url };
}

export async function registerMember(server: TestServer, { name = 'Anika Menon', plan, isStaff }: MemberOptions = {}) {
  const member = await authenticateMember(server, 'sign-up', `${randomUUID()}@pilcrow.example`, PASSWORD);
  await member.api.put('/account/onboarding', {
    name,
    role: 'advocate',
    jurisdiction: 'Kerala, India',
    practiceAreas: ['Civil'],
  });
  if (plan) {
    await setPlan(server, member, plan);
  }
  if (isStaff) {
    await server.executeSql('update users set is_staff = true where id = $1', [member.id]);
  }
  return member;
}

/** Opens the app as `member`, at a path of `src/navigation/linking.ts`. */
export async function openApp(page: Page, member: Member, path = '/') {
  await page.goto(`${member.serverUrl}/health`);
  await page.evaluate((session) => localStorage.setItem('secure:session', JSON.stringify(session)), member.session);
  await page.goto(member.serverUrl + path);
}

/** Fills and submits the sign-in form of the app or of the web account page. */
export async function submitCredentials(page: Page, email: string, password = PASSWORD) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}
