import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../Context/AccountContext';
import { useDevice } from '../Context/DeviceContext';
import { useSessionController } from '../Context/SessionContext';

const DEVICE_UNLOCK_QUERY_KEY = ['deviceUnlock'];

/** Returns {hasScreenLock, isEnrolled, isEnabled}, or undefined while loading. `isEnrolled` is for any account, `isEnabled` for the signed-in one. */
export const useDeviceUnlockStatus = () => {
  const account = useAccount();
  const { secureStorage } = useDevice();
  const { getDeviceEnrollment } = useSessionController();
  return useQuery({
    queryKey: DEVICE_UNLOCK_QUERY_KEY,
    queryFn: async () => {
      const enrollment = await getDeviceEnrollment();
      return {
        hasScreenLock: await secureStorage.hasScreenLock(),
        isEnrolled: enrollment !== null,
        isEnabled: enrollment !== null && enrollment.userId === account?.userId,
      };
    },
    staleTime: 0,
  }).data;
};

export const isUnlockCanceled = error => error?.code === 'unlock_canceled';

/** Runs an operation that may change the enrollment. A prompt that the user canceled is not an `error`. */
export const useEnrollmentMutation = mutationFn => {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn,
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: DEVICE_UNLOCK_QUERY_KEY }),
  });
  return {
    ...mutation,
    error: isUnlockCanceled(mutation.error) ? null : mutation.error,
  };
};

export const useSetDeviceUnlock = () =>
  useEnrollmentMutation(useSessionController().setDeviceUnlock);
