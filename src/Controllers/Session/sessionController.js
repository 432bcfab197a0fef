import * as authApi from '../../API/auth';
import { configureClient } from '../../API/client';
import { deleteUser } from '../../API/user';
import { createDeviceUnlock } from './deviceUnlock';
import { createPasswordVerifiers } from './passwordVerifiers';
import { SessionError } from './SessionError';
import { createSessionLifecycle } from './sessionLifecycle';
import { createSignIn } from './signIn';
import { createDeviceMethod, createPasswordMethod } from './signInMethods';

/** The operations that change the session or the credentials on the phone. See docs/phone-storage.md. */
export const createSessionController = ({ device, store, apiUrl }) => {
  const { secureStorage } = device;
  const lifecycle = createSessionLifecycle({ secureStorage, store });
  const { getAccount, getToken } = lifecycle;
  const verifiers = createPasswordVerifiers(secureStorage);
  const deviceUnlock = createDeviceUnlock({ secureStorage, getToken });

  /** Deletes the verifier and the device credential of username. Resolves to the deleted Enrollment, if any. */
  const removeCredentials = async username => {
    const [removal] = await Promise.allSettled([
      deviceUnlock.removeEnrollment(username),
      verifiers.removeVerifier(username),
    ]);
    return removal.value;
  };

  const { signIn, startAcceptedSession, completeOfflineSignIn } = createSignIn({
    lifecycle,
    removeCredentials,
  });

  const register = async registration =>
    startAcceptedSession(
      createPasswordMethod(verifiers, registration),
      await authApi.register(registration),
    );

  const signInWithDevice = async () => {
    const credential = await deviceUnlock.unlockCredential();
    try {
      await signIn(createDeviceMethod(deviceUnlock, credential));
    } catch (error) {
      throw error.code === 'wrong_credentials'
        ? new SessionError('device_unlock_revoked')
        : error;
    }
  };

  /** @param {import('./sessionLifecycle').EndReason} endReason */
  const endSession = async endReason => {
    const [user, token] = [getAccount()?.getUser(), getToken()];
    if (!user) {
      return;
    }
    const [enrollment] = await Promise.all([
      endReason === 'signOut' && removeCredentials(user.username),
      lifecycle.closeSession(endReason),
    ]);
    if (enrollment) {
      await deviceUnlock.revokeCredential(token, enrollment.credentialId);
    }
    await lifecycle.revokeToken(token, endReason);
  };

  const setDeviceUnlock = async isEnabled => {
    const [user, token] = [getAccount().getUser(), getToken()];
    if (isEnabled) {
      await deviceUnlock.enable(user);
      return;
    }
    const enrollment = await deviceUnlock.removeEnrollment(user.username);
    if (enrollment) {
      deviceUnlock.revokeCredential(token, enrollment.credentialId);
    }
  };

  /** The server revokes every device credential, so this phone enrolls again. `isDeviceUnlockLost` reports that it could not. */
  const changePassword = async passwords => {
    const user = getAccount().getUser();
    await authApi.changePassword(passwords);
    const enrollment = await removeCredentials(user.username);
    const [reenrollment] = await Promise.allSettled([
      enrollment && deviceUnlock.enable(user),
      verifiers.saveVerifier({
        username: user.username,
        password: passwords.newPassword,
        userId: user.id,
      }),
    ]);
    return { isDeviceUnlockLost: reenrollment.status === 'rejected' };
  };

  const resetPassword = async reset => {
    await authApi.resetPassword(reset);
    await removeCredentials(reset.username);
  };

  const deleteAccount = async password => {
    const { userId, storage, getUser } = getAccount();
    await deleteUser({ password });
    await lifecycle.closeSession('signOut');
    await Promise.allSettled([
      removeCredentials(getUser().username),
      storage.destroy(),
      device.files.deleteAccountFiles(userId),
    ]);
  };

  configureClient({
    apiUrl,
    getToken,
    onSessionExpired: () => lifecycle.closeSession('expired'),
  });

  return {
    changePassword,
    completeOfflineSignIn,
    deleteAccount,
    endSession,
    getAccount,
    register,
    resetPassword,
    setDeviceUnlock,
    signInWithDevice,
    signInWithPassword: credentials =>
      signIn(createPasswordMethod(verifiers, credentials)),
    getDeviceEnrollment: deviceUnlock.getEnrollment,
    getLastActivityAt: lifecycle.getLastActivityAt,
    restoreSession: lifecycle.restoreSession,
    saveActivity: lifecycle.saveActivity,
    startSession: lifecycle.startSession,
  };
};
