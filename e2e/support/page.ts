import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export const getButton = (scope: Scope, name: string | RegExp) => scope.getByRole('button', { name, exact: true });
export const getField = (scope: Scope, name: string) =>
  scope.getByLabel(name, { exact: true }).filter({ visible: true });
export const getTab = (scope: Scope, name: string | RegExp) => scope.getByRole('tab', { name });
export const getSheet = (page: Page) => page.getByRole('dialog');

/** Screens lower in the stack stay in the document, hidden. */
export const getText = (scope: Scope, text: string | RegExp) => scope.getByText(text).filter({ visible: true });

/** Restarts the app with no network. The bundle still loads, as it does from a phone's disk. */
export async function restartOffline(page: Page, path = '/') {
  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { get: () => false }));
  await page.goto(new URL(path, page.url()).href);
}

/** Starts on Home. */
export async function openAccountMenuItem(page: Page, itemName: string) {
  await getButton(page, 'Account menu').click();
  await getButton(page, itemName).click();
}

/** Call before opening the app. Socket.IO confirms a connection with a packet that starts with 40. */
export async function waitUntilSocketConnects(page: Page) {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40'));
}
