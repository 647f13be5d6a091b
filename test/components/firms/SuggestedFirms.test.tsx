import { act, fireEvent, screen } from '@testing-library/react-native';
import { SuggestedFirms } from '../../../src/components/firms/SuggestedFirms';
import { api } from '../../../src/services/api';
import { RequestError } from '../../../src/utils/errors';
import { buildFirm } from '../../support/jobs';
import { renderScreen } from '../../support/render';

/** Returns the function that fails the pending request. */
async function pressFollow() {
  let rejectRequest: (error: Error) => void;
  const request = new Promise<void>((_resolve, reject) => (rejectRequest = reject));
  jest.spyOn(api, 'followFirm').mockReturnValue(request);
  jest.spyOn(api, 'listSuggestedFirms').mockResolvedValue({ items: [buildFirm({ followerCount: 4 })] });
  await renderScreen(SuggestedFirms);
  fireEvent.press(await screen.findByRole('button', { name: 'Follow Iyer & Sethi' }));
  await screen.findByRole('button', { name: 'Following Iyer & Sethi' });
  return async () => rejectRequest(new RequestError(0, 'network_error', ''));
}

it('counts a follow before the server responds', async () => {
  await pressFollow();

  expect(screen.getByText(/5 followers/)).toBeVisible();
});

it('reverts a follow that fails', async () => {
  const failRequest = await pressFollow();

  await act(failRequest);

  expect(await screen.findByText(/4 followers/)).toBeVisible();
});
