import { getJson, sendJson } from './client';

/** @typedef {import('./schema').components['schemas']['User']} User */

/** @returns {Promise<User>} */
export const getUser = options => getJson('/me', options);

/**
 * @param {{language?: User['language'], paperless?: boolean}} changes
 * @returns {Promise<User>}
 */
export const updateUser = changes => sendJson('patch', '/me', changes);

export const sendPhoneCode = ({ number, password }) =>
  sendJson('post', '/me/phones/code', { number, password });

/**
 * Updates the phone with id, or adds one when id is undefined.
 *
 * @returns {Promise<User>}
 */
export const savePhone = ({ id, ...phone }) =>
  id
    ? sendJson('put', `/me/phones/${id}`, phone)
    : sendJson('post', '/me/phones', phone);

/** @returns {Promise<User>} */
export const deletePhone = ({ id, password }) =>
  sendJson('post', `/me/phones/${id}/delete`, { password });

export const sendEmailCode = ({ email, password }) =>
  sendJson('post', '/me/email/code', { email, password });

/** @returns {Promise<User>} */
export const confirmEmail = ({ email, code, password }) =>
  sendJson('put', '/me/email', { email, code, password });

export const deleteUser = ({ password }) =>
  sendJson('post', '/me/delete', { password });
