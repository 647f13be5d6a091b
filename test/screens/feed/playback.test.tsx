import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useVideoPlayer } from 'expo-video';
import { ReelsScreen } from '../../../src/screens/feed/ReelsScreen';
import { StoriesScreen } from '../../../src/screens/feed/StoriesScreen';
import { api } from '../../../src/services/api';
import { buildAccount, buildMember } from '../../support/account';
import { buildPost, VIDEO_ATTACHMENT } from '../../support/posts';
import { renderScreen } from '../../support/render';
import { createMockPlayer } from '../../support/videoPlayer';

let player: ReturnType<typeof createMockPlayer>;

beforeEach(() => {
  player = createMockPlayer();
  jest.mocked(useVideoPlayer).mockReturnValue(player);
  focusManager.setFocused(true);
});

describe('a reel', () => {
  beforeEach(async () => {
    const reel = buildPost({ kind: 'reel', media: [VIDEO_ATTACHMENT] });
    jest.spyOn(api, 'getPost').mockResolvedValue(reel);
    jest.spyOn(api, 'listReels').mockResolvedValue({ items: [reel], nextCursor: null });
    await renderScreen(ReelsScreen, { params: { postId: reel.id } });
    await screen.findByRole('button', { name: 'Pause reel' });
  });

  it('streams with the access token', () => {
    expect(jest.mocked(useVideoPlayer).mock.lastCall[0]).toEqual({
      uri: 'https://pilcrow.example/api/v1/uploads/video-1/content',
      headers: { Authorization: 'Bearer access-member-1' },
    });
  });

  it('stops when the app moves to the background', () => {
    expect(player.playing).toBe(true);

    act(() => focusManager.setFocused(false));

    expect(player.playing).toBe(false);
  });

  it('offers Retry when it fails to load', () => {
    jest.spyOn(api, 'getAccount').mockResolvedValue(buildAccount());

    act(() => void player.emit('statusChange', { status: 'error' }));

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('a story', () => {
  async function openStories(attachment = VIDEO_ATTACHMENT) {
    const author = buildMember();
    const stories = ['First', 'Second'].map((text) => ({
      id: text,
      text,
      media: [attachment],
      isSeen: true,
      createdAt: new Date().toISOString(),
      expiresAt: '2100-01-01T00:00:00.000Z',
    }));
    jest.spyOn(api, 'listStoryRings').mockResolvedValue({ items: [{ author, stories }] });
    await renderScreen(StoriesScreen, { params: { authorId: author.id } });
    await screen.findByText('First');
  }

  afterEach(() => jest.useRealTimers());

  it('pauses while held', async () => {
    await openStories();
    const touchArea = screen.getByRole('button', { name: 'Next story' });

    fireEvent(touchArea, 'longPress');
    expect(player.playing).toBe(false);
    fireEvent(touchArea, 'pressOut');
    expect(player.playing).toBe(true);
  });

  it('advances when its video ends', async () => {
    await openStories();

    act(() => void player.emit('playToEnd'));

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('advances six seconds after its image has loaded', async () => {
    await openStories({ ...VIDEO_ATTACHMENT, mimeType: 'image/jpeg', durationMs: null });
    jest.useFakeTimers();
    fireEvent(screen.UNSAFE_getByType(Image), 'load');

    act(() => jest.advanceTimersByTime(5900));
    expect(screen.getByText('First')).toBeOnTheScreen();
    act(() => jest.advanceTimersByTime(100));
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});
