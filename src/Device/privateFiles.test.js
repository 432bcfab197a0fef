import * as fs from '@dr.pogodin/react-native-fs';
import { privateFiles } from './privateFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  TemporaryDirectoryPath: '/temporary',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

const UUID = '6F9619FF-8B86-D011-B42D-00C04FC964FF';

beforeEach(() => {
  jest.resetAllMocks();
  fs.exists.mockResolvedValue(true);
});

test('saves a page in an account directory that is excluded from backup', async () => {
  await privateFiles.savePage('ana', 'a.jpg', 'file:///caches/out.jpg');
  expect(fs.mkdir).toHaveBeenCalledWith('/documents/pages/ana', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(fs.moveFile.mock.lastCall[1]).toBe('/documents/pages/ana/a.jpg');
});

test("describes a page for React Native's FormData", async () => {
  expect(await privateFiles.getPagePart('ana', 'a.jpg')).toEqual({
    uri: 'file:///documents/pages/ana/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test.each([
  ['getPagePart', null],
  ['listPages', []],
  ['deletePage', undefined],
  ['deleteAccountFiles', undefined],
])('%s resolves to %j when the path is absent', async (name, expected) => {
  fs.exists.mockResolvedValue(false);
  fs.unlink.mockRejectedValue(new Error('ENOENT'));
  expect(await privateFiles[name]('ana', 'a.jpg')).toEqual(expected);
});

test("does not delete a photo of the user's own", async () => {
  await privateFiles.deleteImage('file:///sdcard/DCIM/IMG_0042.jpg');
  expect(fs.unlink).not.toHaveBeenCalled();
});

test("deletes only the picker's and the resizer's leftovers", async () => {
  const leftovers = [`rn_image_picker_lib_temp_${UUID}.jpg`, `${UUID}.JPEG`];
  fs.readDir
    .mockResolvedValueOnce([])
    .mockResolvedValueOnce(
      [...leftovers, `${UUID}.pdf`, UUID].map(name => ({ name, path: name })),
    );
  await privateFiles.deleteOrphanedImages();
  expect(fs.unlink.mock.calls.flat()).toEqual(leftovers);
});
