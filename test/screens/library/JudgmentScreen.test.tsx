import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { JudgmentScreen } from '../../../src/screens/library/JudgmentScreen';
import { api } from '../../../src/services/api';
import { readDownload, writeDownload } from '../../../src/stores/downloadsStore';
import { RequestError } from '../../../src/utils/errors';
import { buildJudgment, buildParagraph } from '../../support/judgments';
import { pressButton, renderScreen } from '../../support/render';
import { signIn } from '../../support/session';

jest.mock('expo-linking', () => ({ createURL: (path) => `pilcrow://${path}` }));

const USER_ID = 'member-1';
const NETWORK_ERROR = new RequestError(0, 'network_error', 'Network Error');
const judgment = buildJudgment();
const paragraph = buildParagraph();

const renderJudgment = (params = {}) =>
  renderScreen(JudgmentScreen, { params: { judgmentId: judgment.id, ...params } });

beforeEach(async () => {
  jest.spyOn(api, 'getJudgment').mockResolvedValue(judgment);
  jest.spyOn(api, 'listParagraphs').mockResolvedValue({ items: [paragraph], nextCursor: null });
  jest.spyOn(api, 'listDiscussion').mockResolvedValue({ items: [], nextCursor: null });
  await signIn(USER_ID);
});

it('shows a download when the server is unreachable', async () => {
  await writeDownload(USER_ID, { judgment, paragraphs: [buildParagraph({ text: 'Saved text.' })] });
  jest.mocked(api.getJudgment).mockRejectedValue(NETWORK_ERROR);

  await renderJudgment();

  expect(await screen.findByText('Saved text.')).toBeOnTheScreen();
});

it('replaces a download whose text was imported again', async () => {
  await writeDownload(USER_ID, {
    judgment: { ...judgment, textHash: 'hash-0' },
    paragraphs: [buildParagraph({ text: 'Old.' })],
  });

  await renderJudgment();

  await screen.findByText(paragraph.text);
  await waitFor(async () =>
    expect(await readDownload(USER_ID, judgment.id)).toEqual({ judgment, paragraphs: [paragraph] }),
  );
});

it('keeps the file of a download that the server now locks', async () => {
  const content = { judgment, paragraphs: [paragraph] };
  await writeDownload(USER_ID, content);
  jest
    .mocked(api.getJudgment)
    .mockResolvedValue({ ...judgment, isFree: false, isLocked: true, summaryStatus: 'locked' });

  await renderJudgment();

  await screen.findByText('This judgment is in the Pro library');
  expect(await readDownload(USER_ID, judgment.id)).toEqual(content);
});

it('loads the text on Retry', async () => {
  jest.mocked(api.listParagraphs).mockRejectedValueOnce(new RequestError(409, 'judgment_changed', 'Changed'));
  await renderJudgment();

  await pressButton('Retry');

  expect(await screen.findByText(paragraph.text)).toBeOnTheScreen();
});

it('says so when the linked paragraph is no longer in the text', async () => {
  await renderJudgment({ paragraphId: 'removed-paragraph' });

  expect(await screen.findByText(/no longer in the text/)).toBeOnTheScreen();
});

it('enlarges the text', async () => {
  await renderJudgment();
  await pressButton('Text size');

  await pressButton('Larger text');

  expect(screen.getByText(paragraph.text, { includeHiddenElements: true })).toHaveStyle({ fontSize: 19 });
});

it('keeps a note after a failed save and a dismissal of the sheet', async () => {
  jest.spyOn(api, 'saveBookmark').mockRejectedValue(NETWORK_ERROR);
  await renderJudgment();
  await pressButton('Paragraph 1');
  await pressButton('Bookmark with a note');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Use in reply');
  await pressButton('Save bookmark');
  await pressButton('Close');

  await pressButton('Paragraph 1');
  await pressButton('Bookmark with a note');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Use in reply');
});

it("passes the citation and a link to the phone's share sheet", async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderJudgment();

  await pressButton('Share');

  expect(shareSpy).toHaveBeenCalledWith({
    message: `${judgment.title}, 2020 SMPL 9\npilcrow://judgments/${judgment.id}`,
  });
});
