import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { openFilePicker } from '../../../src/components/files/FilePickerSheet';
import { StorageScreen } from '../../../src/screens/storage/StorageScreen';
import { api } from '../../../src/services/api';
import { useNetworkStore } from '../../../src/stores/networkStore';
import { endSession } from '../../../src/stores/sessionStore';
import { RequestError } from '../../../src/utils/errors';
import { createLocalFile, setUpUploads, uploadUntilAborted } from '../../support/files';
import { renderScreen } from '../../support/render';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const NETWORK_ERROR = new RequestError(0, 'network_error', '');
const STORED_FILE = {
  id: 'entry-1',
  name: 'Brief.pdf',
  path: [],
  file: { uploadId: 'upload-0', name: 'Brief.pdf', mimeType: 'application/pdf', sizeBytes: 2_440_000 },
  isFavourite: false,
  createdAt: '2020-01-03T10:00:00Z',
};

let upload: ReturnType<typeof setUpUploads>;

beforeEach(async () => {
  upload = setUpUploads();
  jest.spyOn(api, 'listStorageEntries').mockResolvedValue({ items: [STORED_FILE], nextCursor: null });
  jest.spyOn(api, 'addStorageFile').mockResolvedValue(STORED_FILE);
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ ...createLocalFile(), size: 1000 }] });
  await renderScreen(StorageScreen);
  await screen.findByText('2.4 MB · 3 Jan 2020');
});

async function pressButtons(...labels: string[]) {
  for (const label of labels) {
    const button = await screen.findByLabelText(label);
    await act(async () => fireEvent.press(button));
  }
}

const waitUntilAdded = (name: string) =>
  waitFor(() => expect(api.addStorageFile).toHaveBeenCalledWith(expect.objectContaining({ name })));

describe('with photo access denied', () => {
  beforeEach(() => jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: false }));

  it('links to the settings', async () => {
    await pressButtons('Upload', 'Photos', 'Allow photos in settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('uploads through the document picker', async () => {
    await pressButtons('Upload', 'Photos', 'Choose from Files instead');

    await waitUntilAdded('Order.pdf');
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });
});

it('uploads a HEIC photo as a JPEG', async () => {
  const image = { saveAsync: async () => createLocalFile(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ renderAsync: async () => image, release: jest.fn() });
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    assets: [{ uri: 'file:///site.heic', type: 'image', fileName: 'Site.heic', mimeType: 'image/heic' }],
  });

  await pressButtons('Upload', 'Photos');

  await waitUntilAdded('Site.jpg');
});

it('says that uploading needs a connection while offline', async () => {
  act(() => useNetworkStore.setState({ isOffline: true }));

  await pressButtons('Upload');

  expect(await screen.findByText(/Uploading needs a connection/)).toBeOnTheScreen();
});

it.each([
  ['Cancel', () => pressButtons('Cancel Order.pdf')],
  ['signing out', () => act(endSession)],
])('aborts the transfer on %s', async (_name, interruptUpload) => {
  upload.mockImplementation(uploadUntilAborted);
  await pressButtons('Upload', 'Files');
  await waitFor(() => expect(upload).toHaveBeenCalled());

  await interruptUpload();

  expect(upload.mock.calls[0][1].signal.aborted).toBe(true);
  expect(screen.queryByText('Order.pdf')).toBeNull();
});

it('does not send the bytes again when only adding the file failed', async () => {
  jest.mocked(api.addStorageFile).mockRejectedValueOnce(NETWORK_ERROR);

  await pressButtons('Upload', 'Files', 'Retry Order.pdf');

  await waitFor(() => expect(api.addStorageFile).toHaveBeenCalledTimes(2));
  expect(upload).toHaveBeenCalledTimes(1);
});

it('shows a favourite at once and removes it when the request fails', async () => {
  let failRequest: (error: Error) => void;
  jest.spyOn(api, 'setStorageFavourite').mockReturnValue(new Promise((_resolve, reject) => (failRequest = reject)));
  await pressButtons('Actions for Brief.pdf', 'Add to favourites');
  await screen.findByLabelText('Favourite');

  failRequest(NETWORK_ERROR);

  await waitFor(() => expect(screen.queryAllByLabelText('Favourite').length).toBe(0));
});

it('uploads a device file before the file picker returns it', async () => {
  const onPick = jest.fn();
  act(() => openFilePicker({ title: 'Attach a file', onPick }));

  await pressButtons('Choose from device');

  await waitFor(() => expect(onPick).toHaveBeenCalledWith({ uploadId: 'upload-1' }));
});
