import { getJson, sendJson } from './client';

/** @typedef {import('./schema').components['schemas']['User']} User */

/** @returns {Promise<User>} */
export const getUser = options => getJson('/me', options);

/**
 * @param {{language?: User['language'], paperless?: boolean}} changes
 * @returns {Promise<User>}
 */
export const updateUser = changes => sendJson('patch', '/me', changes);
