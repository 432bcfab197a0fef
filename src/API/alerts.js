import { client, getJson, sendJson } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AlertList']>} */
export const listAlerts = options => getJson('/alerts', options);

export const markAlertRead = id => sendJson('post', `/alerts/${id}/read`);

/** Marks the alert throughId and every older alert read. */
export const markAlertsReadThrough = throughId =>
  sendJson('post', '/alerts/read', { throughId });

/** @returns {Promise<Schemas['AlertPreferenceList']>} */
export const listAlertPreferences = options =>
  getJson('/alert-preferences', options);

/**
 * @param {Schemas['AlertPreference']} preference
 * @returns {Promise<Schemas['AlertPreferenceList']>}
 */
export const updateAlertPreference = preference =>
  sendJson('put', '/alert-preferences', preference);

/** @param {{token: string, platform: string}} deviceToken */
export const registerPushToken = deviceToken =>
  sendJson('put', '/me/push-token', deviceToken);

export const getEventsUrl = () =>
  client.getUri({ url: '/events' }).replace(/^http/, 'ws');
