import { type PropsWithChildren, useEffect, useMemo } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useGateways } from '../../hooks/useAppContext';
import { useMediaService } from '../../hooks/useMedia';
import { PostDraftContext } from '../../hooks/usePostDraft';
import { PostDraftStore } from '../../store/postDraft.store';

export function ComposerProvider({ children }: PropsWithChildren) {
  const { userId } = useAccount();
  const gateways = useGateways();
  const { uploadMedia } = useMediaService();
  const store = useMemo(
    () =>
      new PostDraftStore({
        userId,
        storage: gateways.storage,
        createUuid: () => gateways.createUuid(),
        uploadMedia,
      }),
    [userId, gateways, uploadMedia],
  );
  useEffect(() => {
    void store.restoreDraft();
    return () => store.abortUploads();
  }, [store]);
  return <PostDraftContext value={store}>{children}</PostDraftContext>;
}
