import { createDeviceCredential, deleteDeviceCredential } from '../../API/auth';
import { i18n } from '../../Locales/i18n';
import { normalizeUsername } from './offlineAccess';
import { SessionError } from './SessionError';

const ENROLLMENT_KEY = 'deviceUnlock';
const SECRET_KEY = 'deviceSecret';

/** @typedef {{userId: string, username: string, credentialId: string, acceptedAt: number}} Enrollment */

const getPrompt = () => ({
  title: i18n.t('deviceUnlock.prompt'),
  cancel: i18n.t('common.cancel'),
});

/**
 * A revocable credential whose secret is gated by biometrics or the passcode. The gate cannot tell
 * the phone's users apart, so one account at most is enrolled.
 */
export const createDeviceUnlock = ({ secureStorage, getToken }) => {
  /** @returns {Promise<Enrollment | null>} */
  const getEnrollment = async () =>
    JSON.parse(await secureStorage.getItem(ENROLLMENT_KEY));

  /** Stores enrollment, and starts its period of offline access. */
  const renewEnrollment = enrollment =>
    secureStorage.setItem(
      ENROLLMENT_KEY,
      JSON.stringify({ ...enrollment, acceptedAt: Date.now() }),
    );

  const clearEnrollment = async () => {
    await secureStorage.removeItem(ENROLLMENT_KEY);
    await secureStorage.removeGatedItem(SECRET_KEY);
  };

  /** Deletes the enrollment if it belongs to username, and resolves to the deleted Enrollment or null. */
  const removeEnrollment = async username => {
    const enrollment = await getEnrollment();
    if (enrollment?.username !== normalizeUsername(username)) {
      return null;
    }
    await clearEnrollment();
    return enrollment;
  };

  // A credential whose secret has been deleted is unusable, so a failed revocation is harmless.
  const revokeCredential = (token, credentialId) =>
    Promise.allSettled([token && deleteDeviceCredential(token, credentialId)]);

  const enable = async user => {
    const { id, secret } = await createDeviceCredential();
    try {
      await clearEnrollment();
      await secureStorage.setGatedItem(SECRET_KEY, secret, getPrompt());
    } catch (error) {
      revokeCredential(getToken(), id);
      throw error;
    }
    await renewEnrollment({
      userId: user.id,
      username: normalizeUsername(user.username),
      credentialId: id,
    });
  };

  /** Shows the system prompt, and resolves to the Enrollment and its secret. */
  const unlockCredential = async () => {
    const enrollment = await getEnrollment();
    const secret =
      enrollment && (await secureStorage.getGatedItem(SECRET_KEY, getPrompt()));
    if (!secret) {
      await clearEnrollment();
      throw new SessionError('device_unlock_revoked');
    }
    return { enrollment, secret };
  };

  return {
    enable,
    getEnrollment,
    removeEnrollment,
    renewEnrollment,
    revokeCredential,
    unlockCredential,
  };
};
