import { View } from 'react-native';

/** Draws nothing. A test fires its `load`, `pageChange` and `error` events. */
const FakePdfView = ({ label, ...props }) => (
  <View accessible aria-label={label} {...props} />
);

/**
 * Downloads with fetch into memory. `files.temporaryFiles` maps each existing file's URI to its name,
 * and `share.sharedFileNames` lists what was shared.
 *
 * @param {object} uriFactory Has the createObjectURL and revokeObjectURL of a browser's URL.
 */
export const createMemoryDocumentServices = uriFactory => {
  const temporaryFiles = new Map();
  const sharedFileNames = [];
  const deleteTemporaryFile = async uri => {
    temporaryFiles.delete(uri);
    uriFactory.revokeObjectURL(uri);
  };
  return {
    files: {
      temporaryFiles,
      downloadTemporaryFile: async ({ url, headers, fileName }) => {
        const response = await fetch(url, { headers });
        const blob = await response.blob();
        const uri = uriFactory.createObjectURL(blob);
        temporaryFiles.set(uri, fileName);
        return {
          uri,
          status: response.status,
          contentType: blob.type,
          readJson: async () => JSON.parse(await blob.text()),
        };
      },
      deleteTemporaryFile,
      deleteAllTemporaryFiles: () =>
        Promise.all([...temporaryFiles.keys()].map(deleteTemporaryFile)),
    },
    share: {
      sharedFileNames,
      sharePdf: async uri => {
        if (!temporaryFiles.has(uri)) {
          throw new Error(`share ${uri}: the file does not exist`);
        }
        sharedFileNames.push(temporaryFiles.get(uri));
      },
    },
  };
};

export const createFakeDocumentServices = () => {
  let fileCount = 0;
  return {
    ...createMemoryDocumentServices({
      createObjectURL: () => `memory://downloads/${++fileCount}`,
      revokeObjectURL: () => {},
    }),
    PdfView: FakePdfView,
  };
};
