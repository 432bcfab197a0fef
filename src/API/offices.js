import { getJson } from './client';

/** @typedef {import('./schema').components['schemas']['Office']} Office */

/** @returns {Promise<import('./schema').components['schemas']['OfficeList']>} */
export const searchOffices = options =>
  getJson('/offices', { ...options, isPublic: true });
