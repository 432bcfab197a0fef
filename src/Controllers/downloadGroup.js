import { downloadFile } from '../API/downloads';

/** Downloads files that are deleted together. */
export const createDownloadGroup = files => {
  let downloads = [];
  return {
    download: (path, fileName) => {
      const download = downloadFile(files, path, fileName);
      downloads.push(download);
      return download;
    },
    /** Deletes each file as soon as its download ends. A file that cannot be deleted is removed at the next launch. */
    deleteFiles: () => {
      const deletions = downloads.map(download =>
        download.then(files.deleteTemporaryFile),
      );
      downloads = [];
      return Promise.allSettled(deletions);
    },
  };
};
