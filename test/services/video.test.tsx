import { render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { createVideoServices } from '../../src/services/video';
import { createMockPlayer } from '../support/videoPlayer';

const { Player } = createVideoServices().video;

const buildSource = (accessToken: string) => ({
  uri: 'https://pilcrow.example/video',
  headers: { Authorization: `Bearer ${accessToken}` },
});

it('keeps its position when the access token is refreshed', () => {
  const [firstPlayer, secondPlayer] = [createMockPlayer(), createMockPlayer()];
  jest.mocked(useVideoPlayer).mockReturnValue(firstPlayer);
  render(<Player source={buildSource('access-1')} isPlaying />);
  firstPlayer.emit('timeUpdate', { currentTime: 4 });

  jest.mocked(useVideoPlayer).mockReturnValue(secondPlayer);
  screen.rerender(<Player source={buildSource('access-2')} isPlaying />);

  expect(secondPlayer).toMatchObject({ currentTime: 4, playing: true });
});
