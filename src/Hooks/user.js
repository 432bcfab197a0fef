import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getUser, updateUser } from '../API/user';
import { USER_QUERY_KEY } from '../Controllers/Session/account';
import { useCachedQuery } from './queries';

/**
 * Returns the signed-in user. A session never starts without one in the cache.
 *
 * @returns {import('../API/user').User}
 */
export const useUser = () =>
  useCachedQuery({ queryKey: USER_QUERY_KEY, request: getUser }).data;

export const useHasFullAccess = () => useUser().accessLevel === 'full';

/** Runs a request that returns the user, and stores the result. */
export const useUserMutation = mutationFn => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: user => queryClient.setQueryData(USER_QUERY_KEY, user),
  });
};

export const useUpdateUser = () => useUserMutation(updateUser);
