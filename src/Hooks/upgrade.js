import { useMutation, useQueryClient } from '@tanstack/react-query';
import { completeUpgrade, startUpgrade } from '../API/upgrade';
import { USER_QUERY_KEY } from '../Controllers/Session/account';

export const useStartUpgrade = () => useMutation({ mutationFn: startUpgrade });

export const useCompleteUpgrade = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: completeUpgrade,
    onSuccess: user => {
      queryClient.setQueryData(USER_QUERY_KEY, user);
      return queryClient.invalidateQueries();
    },
  });
};
