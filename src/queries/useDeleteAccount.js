import { deletePlayerAccount } from '../api/playersApi';
import { useClearDeletedAccountData } from './useClearDeletedAccountData';
import { useOnlineMutation } from './useOnlineMutation';

export function useDeleteAccount() {
  const clearDeletedAccountData = useClearDeletedAccountData();
  return useOnlineMutation(deletePlayerAccount, { onSuccess: clearDeletedAccountData });
}
