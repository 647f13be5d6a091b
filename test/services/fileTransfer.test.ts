import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFileTransferServices } from '../../src/services/fileTransfer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { fileTransfer } = createFileTransferServices();
const REMOTE_FILE = { uploadId: 'upload-1', name: 'Order.pdf', mimeType: 'application/pdf' };

function fetchFile(name: string) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination: File) => {
    destination.write('content');
    return destination;
  });
  const options = { headers: {}, signal: new AbortController().signal, onProgress: jest.fn() };
  return fileTransfer.fetchFile('https://pilcrow.example/file', { ...REMOTE_FILE, name }, options);
}

it.each([
  ['WP 12/2026.pdf', 'WP%2012-2026.pdf'],
  ['[2020] SMPL 9|draft^2.pdf', '(2020)%20SMPL%209-draft-2.pdf'],
])('saves %s under a URI that Android can parse', async (name, expectedSegment) => {
  expect((await fetchFile(name)).split('/').at(-1)).toBe(expectedSegment);
});

it("deletes the document picker's copies", () => {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create({ intermediates: true });
  expect(directory.exists).toBe(true);

  fileTransfer.deleteCachedFiles();

  expect(directory.exists).toBe(false);
});

it('deletes fetched files', async () => {
  const file = new File(await fetchFile('Order.pdf'));
  expect(file.exists).toBe(true);

  fileTransfer.deleteCachedFiles();

  expect(file.exists).toBe(false);
});

it.each([
  ['application/pdf', 'application/pdf'],
  ['application/octet-stream', undefined],
])('shares a file of type %s with mimeType %s', async (mimeType, expectedType) => {
  await fileTransfer.openShareSheet('file:///Order.pdf', { ...REMOTE_FILE, mimeType });

  expect(shareAsync).toHaveBeenCalledWith('file:///Order.pdf', { dialogTitle: 'Order.pdf', mimeType: expectedType });
});
