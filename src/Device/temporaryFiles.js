import ReactNativeBlobUtil from 'react-native-blob-util';
import { createId } from '../Utils/ids';

const RESPONSE_TIMEOUT_MS = 30_000;
const TRANSFER_TIMEOUT_MS = 120_000;
const FILE_SCHEME = 'file://';

const { fs } = ReactNativeBlobUtil;
// Both platforms exclude the cache directory from backups.
const DOWNLOAD_DIRECTORY = `${fs.dirs.CacheDir}/downloads`;

const deleteDirectory = async directory => {
  if (await fs.exists(directory)) {
    await fs.unlink(directory);
  }
};

const getContentType = headers =>
  Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-type',
  )?.[1] ?? '';

export const temporaryFiles = {
  /**
   * Streams the response to a GET request into a file. Rejects, leaving no file, when the transfer fails.
   *
   * @param {{url: string, headers: object, fileName: string}} request
   * @returns {Promise<{uri: string, status: number, contentType: string, readJson: () => Promise<object>}>}
   * The file holds the response body, whatever the status.
   */
  downloadTemporaryFile: async ({ url, headers, fileName }) => {
    // Each download has its own directory, because the share sheet shows the file's name.
    const directory = `${DOWNLOAD_DIRECTORY}/${createId()}`;
    const path = `${directory}/${fileName}`;
    await fs.mkdir(directory);
    const transfer = ReactNativeBlobUtil.config({
      path,
      timeout: RESPONSE_TIMEOUT_MS,
    }).fetch('GET', url, headers);
    // On Android the library's timeout covers connecting only.
    const timer = setTimeout(() => transfer.cancel(), TRANSFER_TIMEOUT_MS);
    try {
      const response = await transfer;
      return {
        uri: FILE_SCHEME + path,
        status: response.info().status,
        contentType: getContentType(response.info().headers),
        readJson: async () => JSON.parse(await fs.readFile(path, 'utf8')),
      };
    } catch (error) {
      await deleteDirectory(directory);
      throw error;
    } finally {
      clearTimeout(timer);
    }
  },

  deleteTemporaryFile: uri =>
    deleteDirectory(uri.slice(FILE_SCHEME.length, uri.lastIndexOf('/'))),

  deleteAllTemporaryFiles: () => deleteDirectory(DOWNLOAD_DIRECTORY),
};
