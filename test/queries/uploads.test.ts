import { File, UploadType } from 'expo-file-system';
import { uploadFile } from '../../src/queries/uploads';
import { api } from '../../src/services/api';
import { getAppServices } from '../../src/services/appServices';
import { downloadUpload } from '../../src/services/transfers';
import { useNetworkStore } from '../../src/stores/networkStore';
import { getSession, saveSession } from '../../src/stores/sessionStore';
import { createLocalFile, setUpUploads, uploadUntilAborted } from '../support/files';
import { SERVER_URL, signIn } from '../support/session';

beforeEach(() => signIn());
afterEach(() => jest.useRealTimers());

it('sends the file as multipart data with its name and the access token', async () => {
  const upload = setUpUploads();

  await uploadFile(createLocalFile({ name: 'आदेश.pdf' }), 'document');

  expect(upload).toHaveBeenCalledWith(
    `${SERVER_URL}/api/v1/uploads?purpose=document`,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      parameters: { name: 'आदेश.pdf' },
      headers: { Authorization: 'Bearer access-member-1' },
    }),
  );
});

it.each([
  { code: 'file_too_large', file: { sizeBytes: 25e6 + 1 } },
  { code: 'plan_limit_reached', file: { sizeBytes: 20e6 }, usedBytes: 990e6 },
  { code: 'local_file_missing', file: { uri: 'file:///mock/cache/evicted' } },
  { code: 'upload_offline', isOffline: true },
])('fails with $code before sending', async ({ code, file, usedBytes, isOffline = false }) => {
  const upload = setUpUploads(usedBytes);
  useNetworkStore.setState({ isOffline });

  await expect(uploadFile(createLocalFile(file), 'document')).rejects.toMatchObject({ code });
  expect(upload).not.toHaveBeenCalled();
});

it('sends a certificate when the quota is full', async () => {
  setUpUploads(1e9);

  expect(await uploadFile(createLocalFile(), 'certificate')).toEqual({ uploadId: 'upload-1' });
});

it.each([
  [415, '{"code":"unsupported_file_type"}', 'unsupported_file_type'],
  [502, '<h1>Bad gateway</h1>', 'network_error'],
])('rejects a response with status %i', async (status, body, code) => {
  setUpUploads().mockResolvedValue({ status, body, headers: {} });

  await expect(uploadFile(createLocalFile(), 'avatar')).rejects.toMatchObject({ code });
});

it('repeats the upload with the refreshed token after a 401', async () => {
  const upload = setUpUploads().mockImplementationOnce(async () => {
    await saveSession({ ...getSession(), accessToken: 'refreshed' });
    return { status: 401, body: '{"code":"unauthorized"}', headers: {} };
  });

  await uploadFile(createLocalFile(), 'document');

  expect(upload.mock.calls[1][1].headers).toEqual({ Authorization: 'Bearer refreshed' });
});

it('times out 15 seconds after the latest progress', async () => {
  jest.useFakeTimers();
  const upload = setUpUploads().mockImplementation(uploadUntilAborted);
  const onError = jest.fn();
  uploadFile(createLocalFile(), 'document').catch(onError);

  await jest.advanceTimersByTimeAsync(14_000);
  upload.mock.calls[0][1].onProgress({ bytesSent: 1, totalBytes: 2 });
  await jest.advanceTimersByTimeAsync(14_000);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1000);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

describe('downloads', () => {
  async function downloadFile(name: string) {
    setUpUploads();
    jest.spyOn(api, 'getUpload').mockResolvedValue({ mimeType: 'application/pdf', sizeBytes: 1 });
    return new File(await downloadUpload({ uploadId: 'upload-1', name, mimeType: 'application/pdf' }, {}));
  }

  it.each([
    ['order 1.pdf', 'order 1.pdf'],
    ['order%201.pdf', 'order%201.pdf'],
    ['50% share #2.pdf', '50% share #2.pdf'],
    ['आदेश.pdf', 'आदेश.pdf'],
    ['../WP 12/2026.pdf', '..-WP 12-2026.pdf'],
    [`${'आ'.repeat(90)}.pdf`, `${'आ'.repeat(60)}.pdf`],
  ])('saves %s under a name that the device accepts', async (name, expectedName) => {
    const { uri } = await downloadFile(name);

    expect(decodeURIComponent(new URL(uri).pathname)).toBe(`/mock/cache/fetched-files/upload-1/${expectedName}`);
  });

  it('deletes the fetched files on request', async () => {
    const file = await downloadFile('Order.pdf');

    getAppServices().fileTransfer.deleteCachedFiles();

    expect(file.exists).toBe(false);
  });
});
