import { getJson } from './client';

/** @returns {Promise<import('./schema').components['schemas']['AlertList']>} */
export const listAlerts = options => getJson('/alerts', options);
