import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../../src/queries/queryClient';
import { uploadFile } from '../../../src/queries/uploads';
import { ComposerScreen } from '../../../src/screens/feed/ComposerScreen';
import { api } from '../../../src/services/api';
import { editPostDraft, getPostDraft } from '../../../src/stores/postDraftStore';
import { RequestError } from '../../../src/utils/errors';
import { buildPost } from '../../support/posts';
import { pressButton, renderScreen } from '../../support/render';
import { signIn } from '../../support/session';

jest.mock('../../../src/queries/uploads', () => ({ uploadFile: jest.fn(async () => ({ uploadId: 'upload-1' })) }));
jest.mock('../../../src/queries/firms', () => ({ useAdministeredFirmsQuery: () => ({ data: [] }) }));
jest.mock('../../../src/queries/plan', () => ({ usePlanQuery: () => ({}), invalidatePlan: jest.fn() }));

const PHOTO = { uri: 'file:///photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: 1000 };

async function openComposerWithDraft(params = undefined) {
  await signIn();
  editPostDraft('post', { text: 'A note', visibility: 'connections', files: [PHOTO] });
  await renderScreen(ComposerScreen, { params });
  return jest.spyOn(api, 'createPost').mockResolvedValue(buildPost());
}

it('retries a failed post with the same clientId and no second upload', async () => {
  const createPost = await openComposerWithDraft();
  createPost.mockRejectedValueOnce(new RequestError(0, 'timeout', ''));

  await pressButton('Post');
  await pressButton('Retry');
  await screen.findByText('Post published');

  expect(createPost.mock.calls[1]).toEqual(createPost.mock.calls[0]);
  expect(uploadFile).toHaveBeenCalledTimes(1);
});

it('uploads again when the server has deleted the earlier upload', async () => {
  const createPost = await openComposerWithDraft();
  createPost.mockRejectedValueOnce(new RequestError(404, 'not_found', ''));
  await pressButton('Post');
  await screen.findByText(/no longer available/);

  await pressButton('Post');
  await screen.findByText('Post published');

  expect(uploadFile).toHaveBeenCalledTimes(2);
});

it('keeps the draft and publishes nothing when the upload is cancelled', async () => {
  const createPost = await openComposerWithDraft();
  let finishUpload;
  jest.mocked(uploadFile).mockReturnValueOnce(new Promise((resolve) => (finishUpload = resolve)));
  await pressButton('Post');

  await pressButton('Cancel upload');
  finishUpload({ uploadId: 'upload-1' });
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));

  expect(createPost).not.toHaveBeenCalled();
  expect(getPostDraft('post')).toMatchObject({ text: 'A note', files: [PHOTO] });
});

it('publishes a public firm update when opened for a firm', async () => {
  const createPost = await openComposerWithDraft({ firmId: 'firm-1' });

  await pressButton('Post');
  await screen.findByText('Post published');

  expect(createPost).toHaveBeenCalledWith(expect.objectContaining({ firmId: 'firm-1', visibility: 'public' }));
});

it('disables Post and shows an error over 3,000 characters', async () => {
  await openComposerWithDraft();

  fireEvent.changeText(screen.getByLabelText('Your post'), 'a'.repeat(3001));

  expect(screen.getByRole('alert')).toHaveTextContent('Use 3,000 characters or fewer');
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});
