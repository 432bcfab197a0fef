import { sendJson } from './client';

/** @typedef {import('./schema').components['schemas']['Session']} Session */

const PUBLIC = { isPublic: true };

export const sendRegistrationCode = ({ phone, language }) =>
  sendJson('post', '/auth/register/code', { phone, language }, PUBLIC);

/** @returns {Promise<Session>} */
export const register = registration =>
  sendJson('post', '/auth/register', registration, PUBLIC);

/** @returns {Promise<Session>} */
export const login = ({ username, password }) =>
  sendJson('post', '/auth/login', { username, password }, PUBLIC);

/** @returns {Promise<Session>} */
export const loginWithDevice = ({ id, secret }) =>
  sendJson('post', '/auth/device', { id, secret }, PUBLIC);

export const keepSessionAlive = () => sendJson('post', '/auth/keepalive');

// The functions that take a token also run after the app has ended the session locally.
const buildTokenConfig = token => ({
  ...PUBLIC,
  headers: { Authorization: `Bearer ${token}` },
});

export const logout = (token, { keepPushToken }) =>
  sendJson('post', '/auth/logout', undefined, {
    ...buildTokenConfig(token),
    params: { keepPushToken },
  });

/** @returns {Promise<import('./schema').components['schemas']['DeviceCredential']>} */
export const createDeviceCredential = () =>
  sendJson('post', '/me/device-credentials');

export const deleteDeviceCredential = (token, id) =>
  sendJson(
    'delete',
    `/me/device-credentials/${id}`,
    undefined,
    buildTokenConfig(token),
  );

export const changePassword = ({ currentPassword, newPassword }) =>
  sendJson('post', '/auth/password', { currentPassword, newPassword });

/** @param {{email: string} | {phone: string}} contact */
export const recoverUsername = contact =>
  sendJson('post', '/auth/recover/username', contact, PUBLIC);

export const sendPasswordResetCode = ({ username, channel }) =>
  sendJson('post', '/auth/recover/password', { username, channel }, PUBLIC);

export const resetPassword = ({ username, code, newPassword, dateOfBirth }) =>
  sendJson(
    'post',
    '/auth/recover/password/confirm',
    { username, code, newPassword, dateOfBirth },
    PUBLIC,
  );
