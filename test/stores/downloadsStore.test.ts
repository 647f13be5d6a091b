import { deleteDownload, getDownloadCount, readDownload, writeDownload } from '../../src/stores/downloadsStore';
import { endSession, endSessionAndEraseData } from '../../src/stores/sessionStore';
import { buildJudgment, buildParagraph } from '../support/judgments';
import { signIn } from '../support/session';

const USER_ID = 'member-1';
const CONTENT = { judgment: buildJudgment(), paragraphs: [buildParagraph({ text: 'आदेश' })] };

const readContent = () => readDownload(USER_ID, CONTENT.judgment.id);

beforeEach(() => signIn(USER_ID));
afterEach(() => endSessionAndEraseData(USER_ID));

it('replaces the file and keeps one entry when a judgment is saved again', async () => {
  await writeDownload(USER_ID, { ...CONTENT, paragraphs: [] });

  await writeDownload(USER_ID, CONTENT);

  expect([getDownloadCount(), await readContent()]).toEqual([1, CONTENT]);
});

it('deletes the file with its entry', async () => {
  await writeDownload(USER_ID, CONTENT);

  await deleteDownload(USER_ID, CONTENT.judgment.id);

  expect([getDownloadCount(), await readContent()]).toEqual([0, null]);
});

it('erases the files when the member signs out', async () => {
  await writeDownload(USER_ID, CONTENT);

  await endSessionAndEraseData(USER_ID);

  expect(await readContent()).toBeNull();
});

it('keeps downloads for their own account only after a forced sign-out', async () => {
  await writeDownload(USER_ID, CONTENT);

  await endSession();
  await signIn('member-2');
  const otherAccountCount = getDownloadCount();
  await endSession();
  await signIn(USER_ID);

  expect([otherAccountCount, getDownloadCount()]).toEqual([0, 1]);
});

it('drops a download that finishes after a change of account', async () => {
  await endSessionAndEraseData(USER_ID);
  await signIn('member-2');

  await writeDownload(USER_ID, CONTENT);

  expect([getDownloadCount(), await readContent()]).toEqual([0, null]);
});
