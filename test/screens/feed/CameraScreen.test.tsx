import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createVideoPlayer, useVideoPlayer } from 'expo-video';
import { Linking } from 'react-native';
import { CameraScreen } from '../../../src/screens/feed/CameraScreen';
import { getPostDraft } from '../../../src/stores/postDraftStore';
import { renderScreen } from '../../support/render';
import { createMockPlayer } from '../../support/videoPlayer';

jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: jest.fn((uri: string) => ({ uri, name: uri.split('/').at(-1), size: 1000 })),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///cache/poster.jpg' }) };
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => ({ renderAsync: async () => image }) } };
});

function setPermissions(cameraStatus: string, microphoneStatus: string) {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({ status: cameraStatus });
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ status: cameraStatus });
  jest.spyOn(Camera, 'getMicrophonePermissionsAsync').mockResolvedValue({ status: microphoneStatus });
  jest.spyOn(Camera, 'requestMicrophonePermissionsAsync').mockResolvedValue({ status: microphoneStatus });
}

const pressButton = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

async function openCamera(kind: 'reel' | 'story') {
  setPermissions('granted', 'granted');
  await renderScreen(CameraScreen, { params: { kind } });
  await screen.findByRole('button', { name: 'Flip camera' });
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');
}

async function recordVideo(durationSeconds = 12) {
  let finishRecording;
  jest
    .spyOn(CameraView.prototype, 'recordAsync')
    .mockReturnValue(new Promise((resolve) => (finishRecording = resolve)));
  jest
    .spyOn(CameraView.prototype, 'stopRecording')
    .mockImplementation(() => finishRecording({ uri: 'file:///cache/take.mov' }));
  jest.mocked(useVideoPlayer).mockReturnValue(createMockPlayer());
  jest.mocked(createVideoPlayer).mockImplementation(() => {
    const player = createMockPlayer(durationSeconds);
    queueMicrotask(() => player.emit('statusChange', { status: 'readyToPlay' }));
    return player;
  });
  await pressButton('Start recording');
  await pressButton('Stop recording');
  await screen.findByRole('button', { name: 'Retake' });
}

it.each([
  ['camera', 'denied', 'granted'],
  ['microphone', 'granted', 'denied'],
])('links to the settings when the %s is denied', async (_permission, cameraStatus, microphoneStatus) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  setPermissions(cameraStatus, microphoneStatus);
  await renderScreen(CameraScreen, { params: { kind: 'reel' } });

  await pressButton('Allow camera in settings');

  expect(openSettings).toHaveBeenCalled();
});

it('records a reel for at most 90 s, at a bitrate that fits the upload limit', async () => {
  await openCamera('reel');
  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({ videoQuality: '720p', videoBitrate: 1_800_000 });

  await recordVideo();

  expect(CameraView.prototype.recordAsync).toHaveBeenCalledWith({ maxDuration: 90, codec: 'avc1' });
});

it('records a story for at most 15 s', async () => {
  await openCamera('story');
  fireEvent.press(screen.getByRole('tab', { name: 'Video' }));

  await recordVideo();

  expect(CameraView.prototype.recordAsync).toHaveBeenCalledWith({ maxDuration: 15, codec: 'avc1' });
});

it('attaches the recording and its poster to the draft', async () => {
  await openCamera('reel');
  await recordVideo();

  await pressButton('Use video');

  await waitFor(() =>
    expect(getPostDraft('reel').files).toMatchObject([
      { uri: 'file:///cache/take.mov', mimeType: 'video/quicktime', durationMs: 12_000 },
      { uri: 'file:///cache/poster.jpg', mimeType: 'image/jpeg' },
    ]),
  );
});

it('refuses a video over the duration limit', async () => {
  await openCamera('reel');
  await recordVideo(91);

  await pressButton('Use video');

  expect(await screen.findByText(/That video is too long/)).toBeOnTheScreen();
  expect(getPostDraft('reel').files).toEqual([]);
});

it('keeps the flipped camera for a retake', async () => {
  await openCamera('reel');
  await pressButton('Flip camera');
  await recordVideo();

  await pressButton('Retake');

  expect(screen.UNSAFE_getByType(CameraView).props.facing).toBe('back');
});
