import type { Page } from '@playwright/test';
import { chooseFiles, createPdfFile } from './support/files';
import { expect, test } from './support/fixtures';
import { openApp } from './support/members';
import {
  createConnectedMembers,
  interceptSocket,
  openMessageActions,
  openThread,
  postMessage,
  RETRY_LABEL,
  sendText,
  waitUntilSendFails,
} from './support/messages';
import { getButton, getField, getSheet, getTab, getText, restartOffline } from './support/page';

/** The texts m1, m2… from top to bottom. The list recycles its rows, so document order differs. */
function getVisibleOrder(page: Page) {
  return getText(page, /^m\d+$/).evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map((element) => element.textContent),
  );
}

test('acceptance 8: only a connection can be messaged, and the message arrives within 2 s', async ({
  page,
  secondPage,
  createMember,
}) => {
  const [anika, rohan] = await Promise.all([createMember(), createMember({ name: 'Rohan Kapadia' })]);
  await openApp(page, anika, `/members/${rohan.id}`);
  await expect(getButton(page, /^Connect\b/)).toBeVisible();
  await expect(getButton(page, /^Message\b/)).toHaveCount(0);

  await anika.api.put(`/connection-requests/sent/${rohan.id}`);
  await rohan.api.put(`/connections/${anika.id}`);
  await openThread(secondPage, rohan, anika);
  await getButton(page, /^Message\b/).click();
  await sendText(page, 'Listed at 2 today.');

  await expect(getText(secondPage, 'Listed at 2 today.')).toBeVisible({ timeout: 2000 });
});

test('the badge, the read receipt and the typing indicator follow the other device', async ({
  page,
  secondPage,
  createMember,
}) => {
  const { anika, rohan } = await createConnectedMembers(createMember);
  await Promise.all([openThread(page, anika, rohan), openApp(secondPage, rohan, '/messages')]);

  await sendText(page, 'Court 4, item 14.');
  await expect(getText(page, /^Sent$/)).toBeVisible();
  await expect(getTab(secondPage, 'Messages, 1 unread')).toBeVisible();

  await getButton(secondPage, 'Anika Menon, 1 unread').click();
  await expect(getText(page, /^Read$/)).toBeVisible();
  await getField(secondPage, 'Message').fill('On my');
  await expect(getText(page, 'typing…')).toBeVisible();

  await getButton(secondPage, 'Back').click();
  await expect(getTab(secondPage, /^Messages$/)).toBeVisible();
});

test('messages written offline on a slow clock have one order on both devices, also after a restart', async ({
  page,
  secondPage,
  createMember,
}) => {
  const { anika, rohan } = await createConnectedMembers(createMember);
  await page.clock.install({ time: Date.now() - 600_000 });
  await Promise.all([openThread(page, rohan, anika), openThread(secondPage, anika, rohan)]);
  await page.context().setOffline(true);
  await sendText(secondPage, 'm1');
  await expect(getText(secondPage, /^(Sent|Read)$/)).toBeVisible();
  await sendText(page, 'm2');
  await sendText(page, 'm3');
  await expect(getText(page, /^sending$/)).toBeVisible();

  await page.context().setOffline(false);

  await expect.poll(() => getVisibleOrder(secondPage)).toEqual(['m1', 'm2', 'm3']);
  await expect.poll(() => getVisibleOrder(page)).toEqual(['m1', 'm2', 'm3']);
  await page.reload();
  await expect.poll(() => getVisibleOrder(page)).toEqual(['m1', 'm2', 'm3']);
});

test('an unsent message survives a restart and is then delivered', async ({ page, createMember }) => {
  const { anika, rohan } = await createConnectedMembers(createMember);
  await openThread(page, anika, rohan);
  await page.waitForFunction(
    (userId) => localStorage.getItem(`account:${userId}:queries`)?.includes('email'),
    anika.id,
  );
  await page.context().setOffline(true);
  await sendText(page, 'From the corridor');
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/health');

  await restartOffline(page, '/messages');
  await getButton(page, 'Rohan Kapadia').click();
  await expect(getText(page, /^sending$/)).toBeVisible();
  await page.goto('about:blank');

  const onlinePage = await page.context().newPage();
  await onlinePage.goto('/');
  await expect
    .poll(async () => (await rohan.api.get(`/threads/${anika.id}/messages`)).data.items)
    .toMatchObject([{ text: 'From the corridor' }]);
});

test('a message that failed is sent by tapping it', async ({ page, createMember }) => {
  const { anika, rohan } = await createConnectedMembers(createMember);
  await page.clock.install();
  const socketProxy = await interceptSocket(page);
  await openThread(page, anika, rohan);
  socketProxy.isDroppingFrames = true;
  await sendText(page, 'Reading it now.');
  await waitUntilSendFails(page);

  socketProxy.isDroppingFrames = false;
  await getButton(page, RETRY_LABEL).click();

  await expect(getText(page, /^Sent$/)).toBeVisible();
  expect((await rohan.api.get(`/threads/${anika.id}/messages`)).data.items).toHaveLength(1);
});

test('a message is sent after the access token of the open socket expires', async ({ page, server, createMember }) => {
  const { anika, rohan } = await createConnectedMembers(createMember);
  await openThread(page, anika, rohan);
  await server.advanceTime(16 * 60_000);

  await sendText(page, 'Still here');

  await expect(getText(page, /^Sent$/)).toBeVisible();
});

test('a message that arrives before the catch-up response follows the missed ones', async ({ page, createMember }) => {
  const { anika, rohan } = await createConnectedMembers(createMember);
  await postMessage(anika, rohan, 'm1');
  const socketProxy = await interceptSocket(page);
  await openThread(page, rohan, anika);
  await expect.poll(async () => (await anika.api.get(`/threads/${rohan.id}`)).data.peerReadSequence).toBe(1);
  socketProxy.isDroppingFrames = true;
  for (const text of ['m2', 'm3', 'm4']) {
    await postMessage(anika, rohan, text);
  }
  await page.route(
    '**/changes?*',
    async (route) => {
      const response = await route.fetch();
      await postMessage(anika, rohan, 'm5');
      await expect(getText(page, /^m5$/)).toBeVisible();
      await route.fulfill({ response });
    },
    { times: 1 },
  );

  socketProxy.isDroppingFrames = false;
  await socketProxy.closeSocket();

  await expect.poll(() => getVisibleOrder(page)).toEqual(['m1', 'm2', 'm3', 'm4', 'm5']);
});

test('older messages load on scrolling up', async ({ page, createMember }) => {
  const { anika, rohan } = await createConnectedMembers(createMember);
  for (let index = 1; index <= 60; index++) {
    await postMessage(anika, rohan, `m${index}`);
  }
  await openThread(page, rohan, anika);
  await expect(getText(page, /^m60$/)).toBeInViewport();

  await getText(page, /^m60$/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -800);
    await expect(getText(page, /^m1$/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await getButton(page, 'Go to the latest message').click();
  await expect(getText(page, /^m60$/)).toBeInViewport();
});

test('the recipient saves an attached file to Storage', async ({ page, secondPage, createMember }) => {
  const { anika, rohan } = await createConnectedMembers(createMember);
  await Promise.all([openThread(page, anika, rohan), openThread(secondPage, rohan, anika)]);
  await getButton(page, 'Attach').click();
  await getButton(getSheet(page), /^File/).click();
  await chooseFiles(page, getButton(getSheet(page), /device/i), [createPdfFile('आदेश.pdf')]);
  await expect(getButton(page, 'Remove attachment')).toBeVisible();
  await getButton(page, 'Send').click();

  await getButton(secondPage, 'Options for आदेश.pdf').click();
  await getButton(secondPage, 'Save to Storage').click();
  await expect(getText(secondPage, /saved/i)).toBeVisible();

  await secondPage.goto(`${rohan.serverUrl}/storage`);
  await expect(getText(secondPage, 'आदेश.pdf')).toBeVisible();
});

test('a deleted message disappears from the other device', async ({ page, secondPage, createMember }) => {
  const { anika, rohan } = await createConnectedMembers(createMember);
  await postMessage(anika, rohan, 'Sent in error');
  await Promise.all([openThread(page, anika, rohan), openThread(secondPage, rohan, anika)]);

  await openMessageActions(page, 'Sent in error');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete message').click();

  await expect(getText(secondPage, 'Message deleted')).toBeVisible();
  await expect(getText(secondPage, 'Sent in error')).toHaveCount(0);
});

for (const [action, method, resource] of [
  ['removing the connection', 'delete', 'connections'],
  ['blocking', 'put', 'blocks'],
] as const) {
  test(`${action} makes an open thread read-only at once`, async ({ page, createMember }) => {
    const { anika, rohan } = await createConnectedMembers(createMember);
    await postMessage(rohan, anika, 'Earlier message');
    await openThread(page, anika, rohan);

    await rohan.api[method](`/${resource}/${anika.id}`);

    await expect(getText(page, /this conversation is read-only/)).toBeVisible();
    await expect(getField(page, 'Message')).toHaveCount(0);
    await expect(getText(page, 'Earlier message')).toBeVisible();
  });
}
