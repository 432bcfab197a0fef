import { ApiError } from './ApiError';
import { client } from './client';

const CREATED = 201;

/**
 * @typedef {object} SendOptions
 * @property {string} idempotencyKey
 * @property {string} token The sender's token. The session may change before the client would read it.
 * @property {AbortSignal} signal The only limit on the request's duration.
 * @property {(fraction: number) => void} onProgress
 */

/**
 * Posts an upload or a change report. Only a 201 with a confirmation number resolves.
 *
 * @param {SendOptions} options
 */
export const postSubmission = async (
  path,
  body,
  contentType,
  { idempotencyKey, token, signal, onProgress },
) => {
  const response = await client.post(path, body, {
    isPublic: true,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': contentType,
      'Idempotency-Key': idempotencyKey,
    },
    timeout: 0,
    signal,
    onUploadProgress: event => onProgress(event.progress ?? 0),
  });
  if (response.status !== CREATED || !response.data?.confirmationNo) {
    throw new ApiError();
  }
  return response.data;
};
