import { ApiError } from './ApiError';
import { client, getSessionHeaders, isCaptivePortalResponse } from './client';

const OK = 200;

const readApiError = async ({ status, contentType, readJson }) =>
  contentType.startsWith('application/json')
    ? new ApiError(status, await readJson())
    : new ApiError();

/**
 * Downloads an API path with the device's `files` service, so that its bytes never enter JavaScript.
 * Returns the URI of a temporary file, which the caller deletes. Rejects with ApiError.
 */
export const downloadFile = async (files, path, fileName) => {
  const response = await files
    .downloadTemporaryFile({
      url: client.getUri({ url: path }),
      headers: getSessionHeaders(),
      fileName: fileName.replace(/[^\w.-]+/g, '-'),
    })
    .catch(() => {
      throw new ApiError();
    });
  if (
    response.status === OK &&
    !isCaptivePortalResponse(response.contentType)
  ) {
    return response.uri;
  }
  try {
    throw await readApiError(response);
  } finally {
    await files.deleteTemporaryFile(response.uri);
  }
};
