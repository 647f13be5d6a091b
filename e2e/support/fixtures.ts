import { test as base, expect, type Page } from '@playwright/test';
import { registerMember, type Member, type MemberOptions } from './members';
import { startServer, type TestServer } from './server';

interface TestFixtures {
  createMember(options?: MemberOptions): Promise<Member>;
  /** Another device. */
  secondPage: Page;
}

export const test = base.extend<TestFixtures, { isSeeded: boolean; server: TestServer }>({
  isSeeded: [false, { scope: 'worker', option: true }],
  server: [
    async ({ isSeeded }, provide) => {
      const server = await startServer(isSeeded);
      await provide(server);
      await server.stopServer();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  async page({ page, server }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    await server.resetTime();
    expect(uncaughtErrors).toEqual([]);
  },
  createMember: ({ server }, provide) => provide((options) => registerMember(server, options)),
  async secondPage({ browser }, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
