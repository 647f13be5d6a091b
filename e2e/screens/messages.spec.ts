import { chooseFiles, createPdfFile } from '../support/files';
import { openApp } from '../support/members';
import {
  createConnectedMembers,
  interceptSocket,
  openMessageActions,
  postMessage,
  sendText,
  waitUntilSendFails,
} from '../support/messages';
import { getButton, getField, getSheet, getText } from '../support/page';
import { expect, test } from '../support/screens';

test('message screens', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free', '/messages');
  await expect(getButton(page, /^Rohan Kapadia/)).toBeVisible();
  await checkScreen('messages-list');

  await getButton(page, 'New message').click();
  await expect(getButton(getSheet(page), /^Kabir/)).toBeVisible();
  await checkScreen('messages-recipient-picker');

  await getButton(getSheet(page), 'Rohan Kapadia').click();
  await expect(getText(page, 'Draft rejoinder.pdf')).toBeVisible();
  await checkScreen('messages-thread');

  await openMessageActions(page, 'Could you look at page 3?');
  await checkScreen('messages-actions');

  await getButton(page, 'Close').click();
  await getButton(page, 'Attach').click();
  await checkScreen('messages-attach');

  await getButton(getSheet(page), /^File/).click();
  await chooseFiles(page, getButton(page, 'Choose from device'), [createPdfFile('Note on page 3.pdf')]);
  await expect(getButton(page, 'Remove attachment')).toBeVisible();
  await checkScreen('messages-draft-attachment');

  await getButton(page, 'Remove attachment').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Sana Idris/).click();
  await expect(getButton(page, /^Post by/)).toBeVisible();
  await checkScreen('messages-shared-post');

  await getButton(page, /^Post by/).click();
  await getButton(page, /^Share/).click();
  await getButton(page, 'Send in a message').click();
  await expect(getButton(page, 'Send to Rohan Kapadia')).toBeVisible();
  await getButton(page, /^Send to Kabir/).click();
  await expect(getText(getSheet(page), /^Sent$/)).toBeVisible();
  await checkScreen('messages-share-to-chat');
});

test('empty, unsent and read-only message states', async ({ page, server, createMember, checkScreen }) => {
  const { anika, rohan } = await createConnectedMembers(createMember);
  await page.clock.install();
  const socketProxy = await interceptSocket(page);
  await openApp(page, anika, '/messages');
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await checkScreen('messages-list-empty');

  await getButton(page, 'Start a conversation').click();
  await getButton(page, 'Rohan Kapadia').click();
  await expect(getText(page, /^Write to Rohan/)).toBeVisible();
  await checkScreen('messages-thread-empty');

  const { id } = await postMessage(anika, rohan, 'Sent in error');
  await anika.api.delete(`/messages/${id}`);
  await postMessage(anika, rohan, 'The certified copy is ready for collection.');
  await postMessage(rohan, anika, 'धन्यवाद। कल सुबह ले लूँगा।');
  await expect(getText(page, /धन्यवाद/)).toBeVisible();
  socketProxy.isDroppingFrames = true;
  await sendText(page, 'Counter 3, before noon.');
  await waitUntilSendFails(page);
  await checkScreen('messages-thread-failed');

  await page.context().setOffline(true);
  await page.clock.fastForward(20_000);
  await sendText(page, 'Please carry the receipt.');
  await getField(page, 'Message').fill('And the');
  await checkScreen('messages-thread-offline');

  await getButton(page, 'Back').click();
  await checkScreen('messages-list-offline');

  await server.executeSql('delete from users where id = $1', [rohan.id]);
  socketProxy.isDroppingFrames = false;
  await page.context().setOffline(false);
  await getButton(page, 'Deleted member').click();
  await expect(getText(page, /deleted their account/)).toBeVisible();
  await page.clock.fastForward(20_000);
  await checkScreen('messages-thread-deleted-member');
});
