import { configureClient } from '../API/client';
import { createDownloadGroup } from './downloadGroup';

const URI = 'file:///cache/downloads/1/Letter.pdf';

const createFiles = response => ({
  downloadTemporaryFile: jest.fn(async () => ({
    uri: URI,
    status: 200,
    contentType: 'application/pdf',
    ...response,
  })),
  deleteTemporaryFile: jest.fn(),
});

const download = files =>
  createDownloadGroup(files).download('/letters/1/pdf', 'Letter.pdf');

beforeEach(() =>
  configureClient({ apiUrl: 'http://127.0.0.1/api', getToken: () => 'token' }),
);

test("requests the path with the session's token and a safe file name", async () => {
  const files = createFiles();
  await createDownloadGroup(files).download('/letters/1/pdf', 'a/b %c.pdf');
  expect(files.downloadTemporaryFile).toHaveBeenCalledWith({
    url: 'http://127.0.0.1/api/letters/1/pdf',
    headers: { Authorization: 'Bearer token' },
    fileName: 'a-b-c.pdf',
  });
});

test("rejects with the API's error and deletes its body", async () => {
  const files = createFiles({
    status: 503,
    contentType: 'application/json',
    readJson: async () => ({ code: 'agency_unavailable' }),
  });
  await expect(download(files)).rejects.toMatchObject({
    code: 'agency_unavailable',
  });
  expect(files.deleteTemporaryFile).toHaveBeenCalledWith(URI);
});

test("treats a carrier's page as unreachable", async () => {
  const files = createFiles({ contentType: 'text/html; charset=utf-8' });
  await expect(download(files)).rejects.toMatchObject({ isUnreachable: true });
});

test('treats a failed transfer as unreachable', async () => {
  const files = createFiles();
  files.downloadTemporaryFile.mockRejectedValue(new Error('interrupted'));
  await expect(download(files)).rejects.toMatchObject({ isUnreachable: true });
});

test('deletes a file whose download ends after deleteFiles is called', async () => {
  const files = createFiles();
  const group = createDownloadGroup(files);
  group.download('/letters/1/pdf', 'Letter.pdf');
  await group.deleteFiles();
  expect(files.deleteTemporaryFile).toHaveBeenCalledWith(URI);
});
