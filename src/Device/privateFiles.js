import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

// The picker and the resizer name their output with a UUID, in the temporary and the cache directory.
const TEMPORARY_IMAGE_NAME =
  /^(rn_image_picker_lib_temp_)?[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\.(jpe?g|png|gif|hei[cf]|webp)$/i;

// iOS moves the app's container on an update, so only a page's file name is ever stored.
const getAccountDirectory = userId =>
  `${DocumentDirectoryPath}/pages/${userId}`;
const getPagePath = (userId, page) => `${getAccountDirectory(userId)}/${page}`;

const deleteIfPresent = async path => {
  if (await exists(path)) {
    await unlink(path);
  }
};

const getPageUri = async (userId, page) => {
  const path = getPagePath(userId, page);
  return (await exists(path)) ? `file://${path}` : null;
};

/** The JPEG pages of drafts and queued uploads. A page is a file name in its account's directory. */
export const privateFiles = {
  /** Moves the image at uri into the account's directory, as page. */
  savePage: async (userId, page, uri) => {
    await mkdir(getAccountDirectory(userId), {
      NSURLIsExcludedFromBackupKey: true,
    });
    await moveFile(uri, getPagePath(userId, page));
  },

  /** Resolves to a URI that Image can show, or to null for a missing file. */
  getPageUri,

  /** Resolves to a value that FormData can send, or to null for a missing file. */
  getPagePart: async (userId, page) => {
    const uri = await getPageUri(userId, page);
    return uri && { uri, name: page, type: 'image/jpeg' };
  },

  listPages: async userId => {
    const directory = getAccountDirectory(userId);
    return (await exists(directory))
      ? (await readDir(directory)).map(file => file.name)
      : [];
  },

  deletePage: (userId, page) => deleteIfPresent(getPagePath(userId, page)),

  deleteAccountFiles: userId => deleteIfPresent(getAccountDirectory(userId)),

  /** Deletes a temporary image of camera or imageProcessor. An Android gallery may return the user's own file, which stays. */
  deleteImage: async uri => {
    if (TEMPORARY_IMAGE_NAME.test(uri.split('/').pop())) {
      await deleteIfPresent(uri);
    }
  },

  /** Deletes every temporary image: those of a process that ended while adding a page, and the copy that Android's picker does not return. */
  deleteOrphanedImages: async () => {
    for (const directory of [TemporaryDirectoryPath, CachesDirectoryPath]) {
      const files = await readDir(directory);
      await Promise.all(
        files
          .filter(file => TEMPORARY_IMAGE_NAME.test(file.name))
          .map(file => unlink(file.path)),
      );
    }
  },
};
