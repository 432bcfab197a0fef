import axios from 'axios';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const NOT_MODIFIED = 304;

let session = { getToken: () => null, onSessionExpired: () => {} };

/** Rejects with ApiError. A request needs a session unless its config has `isPublic: true`. */
export const client = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  validateStatus: status =>
    (status >= 200 && status < 300) || status === NOT_MODIFIED,
});

export const configureClient = ({ apiUrl, getToken, onSessionExpired }) => {
  client.defaults.baseURL = apiUrl;
  session = { getToken, onSessionExpired };
};

/** Returns the headers of the current session. After an offline sign-in there is none, which counts as unreachable. */
export const getSessionHeaders = () => {
  const token = session.getToken();
  if (!token) {
    throw new ApiError();
  }
  return { Authorization: `Bearer ${token}` };
};

/** A carrier whose prepaid data has run out responds 200 with its own page. */
export const isCaptivePortalResponse = (contentType = '') =>
  contentType.startsWith('text/html');

client.interceptors.request.use(config => {
  if (!config.isPublic) {
    config.headers.set(getSessionHeaders());
  }
  return config;
});

client.interceptors.response.use(
  response => {
    if (isCaptivePortalResponse(response.headers['content-type'])) {
      throw new ApiError();
    }
    return response;
  },
  error => {
    if (!axios.isAxiosError(error)) {
      throw error;
    }
    const isApiResponse = typeof error.response?.data?.code === 'string';
    const apiError = new ApiError(
      error.response?.status,
      isApiResponse ? error.response.data : {},
    );
    const isCurrentSession =
      error.config?.headers.get('Authorization') ===
      `Bearer ${session.getToken()}`;
    if (apiError.code === 'no_session' && isCurrentSession) {
      session.onSessionExpired();
    }
    throw apiError;
  },
);

/**
 * Reads JSON and adds the response's `etag` to it. Returns `previous` when the server reports no change.
 *
 * @param {string} path
 * @param {import('axios').AxiosRequestConfig & {previous?: {etag?: string}}} options
 */
export const getJson = async (path, { previous, ...config } = {}) => {
  const response = await client.get(path, {
    ...config,
    headers: { 'If-None-Match': previous?.etag },
  });
  return response.status === NOT_MODIFIED
    ? previous
    : { ...response.data, etag: response.headers.etag };
};

export const sendJson = async (method, path, body, config) =>
  (await client.request({ ...config, method, url: path, data: body })).data;
