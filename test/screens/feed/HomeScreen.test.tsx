import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { PostText } from '../../../src/components/posts/PostText';
import { queryClient } from '../../../src/queries/queryClient';
import { HomeScreen } from '../../../src/screens/feed/HomeScreen';
import { api } from '../../../src/services/api';
import { RequestError } from '../../../src/utils/errors';
import { buildPost } from '../../support/posts';
import { renderScreen } from '../../support/render';

// Each render of a card renders its text, so this mock counts the card's renders.
jest.mock('../../../src/components/posts/PostText', () => ({ PostText: jest.fn(() => null) }));
jest.mock('../../../src/components/HomeHeaderActions', () => ({ HomeHeaderActions: () => null }));

async function renderHome(microphoneStatus = 'granted') {
  const items = [0, 1, 2].map((index) => buildPost({ id: `post-${index}`, likeCount: index * 10 }));
  jest.spyOn(api, 'listFeed').mockResolvedValue({ items, nextCursor: null });
  jest.spyOn(api, 'listStoryRings').mockResolvedValue({ items: [] });
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({ status: 'granted' });
  jest.spyOn(Camera, 'getMicrophonePermissionsAsync').mockResolvedValue({ status: microphoneStatus });
  await renderScreen(HomeScreen);
  await screen.findByRole('button', { name: 'Like, 20 likes' });
}

it('re-renders only the liked card', async () => {
  jest.spyOn(api, 'likePost').mockResolvedValue();
  await renderHome();
  jest.mocked(PostText).mockClear();

  fireEvent.press(screen.getByRole('button', { name: 'Like, 10 likes' }));
  await screen.findByRole('button', { name: 'Unlike, 11 likes' });
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));

  expect(jest.mocked(PostText).mock.calls.map(([{ post }]) => post.id)).toEqual(['post-1']);
});

it('shows a like at once and reverts it when the request fails', async () => {
  let rejectRequest;
  jest.spyOn(api, 'likePost').mockReturnValue(new Promise((_resolve, reject) => (rejectRequest = reject)));
  await renderHome();
  fireEvent.press(screen.getByRole('button', { name: 'Like, 10 likes' }));
  await screen.findByRole('button', { name: 'Unlike, 11 likes' });

  rejectRequest(new RequestError(0, 'network_error', ''));

  expect(await screen.findByRole('button', { name: 'Like, 10 likes' })).toBeOnTheScreen();
});

it('marks the reel and story options when a permission is denied', async () => {
  await renderHome('denied');

  fireEvent.press(screen.getByRole('button', { name: 'Create' }));

  expect(await screen.findAllByText('Allow camera in settings')).toHaveLength(2);
});
