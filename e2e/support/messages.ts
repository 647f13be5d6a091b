import { randomUUID } from 'node:crypto';
import { expect, type Page, type WebSocketRoute } from '@playwright/test';
import { openApp, type Member, type MemberOptions } from './members';
import { getButton, getField, getText } from './page';

export const RETRY_LABEL = 'failed – tap to retry';

export async function createConnectedMembers(createMember: (options?: MemberOptions) => Promise<Member>) {
  const [anika, rohan] = await Promise.all([
    createMember({ name: 'Anika Menon' }),
    createMember({ name: 'Rohan Kapadia' }),
  ]);
  await anika.api.put(`/connection-requests/sent/${rohan.id}`);
  await rohan.api.put(`/connections/${anika.id}`);
  return { anika, rohan };
}

export async function postMessage(sender: Member, recipient: Member, text: string, references = {}) {
  const body = { clientId: randomUUID(), recipientId: recipient.id, text, ...references };
  return (await sender.api.post('/messages', body)).data;
}

export async function openThread(page: Page, member: Member, peer: Member) {
  await openApp(page, member, `/messages/${peer.id}`);
  await expect(getField(page, 'Message')).toBeVisible();
}

export async function sendText(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

/** Holds the pointer down until the long press opens the sheet. */
export async function openMessageActions(page: Page, text: string) {
  await getText(page, text).hover();
  await page.mouse.down();
  await expect(getButton(page, 'Copy text')).toBeVisible();
  await page.mouse.up();
}

/** Proxies the page's socket. While `isDroppingFrames` is set, the connection stays open and loses every frame. */
export async function interceptSocket(page: Page) {
  let currentRoute: WebSocketRoute | undefined;
  const proxy = {
    isDroppingFrames: false,
    closeSocket: () => currentRoute?.close(),
  };
  await page.routeWebSocket(/socket\.io/, (route) => {
    currentRoute = route;
    const serverRoute = route.connectToServer();
    route.onMessage((frame) => {
      if (!proxy.isDroppingFrames) {
        serverRoute.send(frame);
      }
    });
    serverRoute.onMessage((frame) => {
      if (!proxy.isDroppingFrames) {
        route.send(frame);
      }
    });
  });
  return proxy;
}

/** Advances the page's installed clock through the timeouts and retries of an unacknowledged message. */
export async function waitUntilSendFails(page: Page) {
  await expect(async () => {
    await page.clock.fastForward(5000);
    expect(await getButton(page, RETRY_LABEL).count()).toBe(1);
  }).toPass({ intervals: [20], timeout: 30_000 });
}
