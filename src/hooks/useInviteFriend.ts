import { useGateways } from './useAppContext';

/** Returns a function that shares a link to the app. */
export function useInviteFriend(): () => Promise<void> {
  const { share, server } = useGateways();
  return () => share.shareText(`Think you can outdo me? Join me on Outdo: ${server.url}/open`);
}
