import { useMutation, useQuery } from '@tanstack/react-query';
import type { ApiSchemas } from '../services/api.types';
import { useAppContext } from './useAppContext';

/** A request that starts the session when it succeeds. */
function useSessionMutation<Body>(sendRequest: (body: Body) => Promise<ApiSchemas['AuthResult']>) {
  const { session } = useAppContext();
  return useMutation({ mutationFn: async (body: Body) => session.startSession(await sendRequest(body)) });
}

export const useSignUp = () => useSessionMutation(useAppContext().auth.signUp);
export const useSignIn = () => useSessionMutation(useAppContext().auth.signIn);
export const useVerifyPhoneCode = () => useSessionMutation(useAppContext().auth.verifyPhoneCode);
export const useResetPassword = () => useSessionMutation(useAppContext().auth.resetPassword);
export const useRequestPhoneCode = () => useMutation({ mutationFn: useAppContext().auth.requestPhoneCode });
export const useRequestPasswordReset = () =>
  useMutation({ mutationFn: useAppContext().auth.requestPasswordReset });

export function useIsPhoneSignInEnabled(): boolean {
  const { auth } = useAppContext();
  return (
    useQuery({ queryKey: ['authOptions'], queryFn: auth.getOptions }).data?.isPhoneSignInEnabled ?? false
  );
}

export function useSignOut(): () => Promise<void> {
  const { session } = useAppContext();
  return () => session.signOut();
}
