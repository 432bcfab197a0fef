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

/** Takes the token as a parameter, because the app has already ended the session locally. */
export const logout = token =>
  sendJson('post', '/auth/logout', undefined, {
    ...PUBLIC,
    headers: { Authorization: `Bearer ${token}` },
  });
