import { listPaperlessChannels } from '../../Utils/alertChannels';

/**
 * Returns what user lacks to turn paperless on, or null. Cases that are not loaded block nothing.
 *
 * @returns {'ownCase' | 'contact' | 'preference' | null}
 */
export const getPaperlessBlocker = (user, cases, letterPreference) => {
  if (cases && !cases.some(item => item.verified && item.role === 'self')) {
    return 'ownCase';
  }
  if (listPaperlessChannels(user, { sms: true, email: true }).length === 0) {
    return 'contact';
  }
  return listPaperlessChannels(user, letterPreference).length === 0
    ? 'preference'
    : null;
};
