import ReactNativeBlobUtil from 'react-native-blob-util';
import { temporaryFiles } from './temporaryFiles';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
  },
}));
jest.mock('../Utils/ids', () => ({ createId: () => 'id' }));

const { config, fs } = ReactNativeBlobUtil;
const REQUEST = {
  url: 'http://127.0.0.1/letters/1/pdf',
  headers: { Authorization: 'Bearer token' },
  fileName: 'Letter.pdf',
};

const mockTransfer = transfer => {
  const fetch = jest.fn(() => transfer);
  config.mockReturnValue({ fetch });
  return fetch;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  fs.exists.mockResolvedValue(true);
});

test.each(['Content-Type', 'content-type'])(
  'returns the file, status and %s',
  async headerName => {
    const headers = { [headerName]: 'application/pdf' };
    const fetch = mockTransfer(
      Promise.resolve({ info: () => ({ status: 200, headers }) }),
    );
    expect(await temporaryFiles.downloadTemporaryFile(REQUEST)).toMatchObject({
      uri: 'file:///cache/downloads/id/Letter.pdf',
      status: 200,
      contentType: 'application/pdf',
    });
    expect(fetch).toHaveBeenCalledWith('GET', REQUEST.url, REQUEST.headers);
  },
);

test('cancels a stalled transfer and leaves no file', async () => {
  let cancel;
  const transfer = new Promise((_, reject) => {
    cancel = () => reject(new Error('canceled'));
  });
  mockTransfer(Object.assign(transfer, { cancel }));
  const download = temporaryFiles.downloadTemporaryFile(REQUEST);
  await Promise.all([
    expect(download).rejects.toThrow('canceled'),
    jest.runAllTimersAsync(),
  ]);
  expect(fs.unlink).toHaveBeenCalledWith('/cache/downloads/id');
});

test('deletes a file with its directory', async () => {
  await temporaryFiles.deleteTemporaryFile('file:///cache/downloads/id/a.pdf');
  expect(fs.unlink).toHaveBeenCalledWith('/cache/downloads/id');
});

test('deletes every download', async () => {
  await temporaryFiles.deleteAllTemporaryFiles();
  expect(fs.unlink).toHaveBeenCalledWith('/cache/downloads');
});

test('deletes nothing before the first download', async () => {
  fs.exists.mockResolvedValue(false);
  await temporaryFiles.deleteAllTemporaryFiles();
  expect(fs.unlink).not.toHaveBeenCalled();
});
