import { createUsersService } from '../services/users.service';
import { useAccount, useService } from './useAccount';
import { useApiMutation } from './useApi';
import { useAppContext } from './useAppContext';
import { useEraseRecordingData } from './useRecording';

export function useDeleteAccount() {
  const { session } = useAppContext();
  const { userId } = useAccount();
  const eraseRecordingData = useEraseRecordingData();
  return useApiMutation({
    mutationFn: useService(createUsersService).deleteAccount,
    onSuccess: () => eraseRecordingData().finally(() => session.eraseAccount(userId)),
    invalidatedKeys: [],
    hasInlineError: true,
  });
}
