import { readFileSync } from 'node:fs';
import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { test as base, expect } from './fixtures';
import { authenticateMember, openApp, type Member } from './members';

const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

type LoginKind = 'free' | 'pro' | 'staff';

interface ScreenFixtures {
  /** Opens the app as a login of the development seed. */
  openSeededApp(loginKind: LoginKind, path?: string): Promise<Member>;
  /** Fails on a serious accessibility violation. With SCREENSHOT_DIRECTORY set, also saves each theme and width. */
  checkScreen(name: string): Promise<void>;
}

function getSeededLogin(loginKind: LoginKind) {
  const logins = JSON.parse(readFileSync(path.resolve(__dirname, '../../server/dev/accounts.json'), 'utf8'));
  return logins.find(({ plan, isStaff }) => (isStaff ? 'staff' : plan) === loginKind);
}

/** Resolves once the document has not changed for several frames, ignoring looping progress animations. */
function waitUntilSettled(page: Page) {
  return page.evaluate(async () => {
    let unchangedFrameCount = 0;
    const observer = new MutationObserver((mutations) => {
      if (mutations.some(({ target }) => !(target instanceof Element && target.closest('[role=progressbar]')))) {
        unchangedFrameCount = 0;
      }
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (let frameIndex = 0; frameIndex < 90 && unchangedFrameCount < 6; frameIndex++, unchangedFrameCount++) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });
}

async function saveScreenshots(page: Page, outputDirectory: string, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
      await page.screenshot({ path: path.join(outputDirectory, `${name}.${colorScheme}.${viewport.width}.png`) });
    }
  }
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`));
}

export const test = base.extend<ScreenFixtures>({
  isSeeded: [true, { scope: 'worker' }],
  openSeededApp: ({ page, server }, provide) =>
    provide(async (loginKind, appPath) => {
      const { email, password } = getSeededLogin(loginKind);
      const member = await authenticateMember(server, 'sign-in', email, password);
      await openApp(page, member, appPath);
      return member;
    }),
  checkScreen: ({ page }, provide, testInfo) =>
    provide(async (name) => {
      await waitUntilSettled(page);
      if (SCREENSHOT_DIRECTORY) {
        testInfo.setTimeout(testInfo.timeout + 30_000);
        await saveScreenshots(page, SCREENSHOT_DIRECTORY, name);
      }
      expect.soft(await findSeriousViolations(page), `Accessibility violations on ${name}`).toEqual([]);
    }),
});

export { expect };
