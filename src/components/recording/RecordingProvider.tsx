import { formatCount } from '@outdo/domain';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useAccount, useService } from '../../hooks/useAccount';
import { useAppContext } from '../../hooks/useAppContext';
import { RecordingContext } from '../../hooks/useRecording';
import { UploadQueueContext, usePendingActivities } from '../../hooks/useUploadQueue';
import { createUploadsService } from '../../services/uploads.service';
import { RecordingStore } from '../../store/recording.store';
import { UploadQueue } from '../../store/uploadQueue.store';
import { OfflineDetailContext } from '../ui';

/** Owns the account's recording and upload queue. */
export function RecordingProvider({ children }: PropsWithChildren) {
  const recordingStore = useRestoredRecordingStore();
  const uploadQueue = useStartedUploadQueue();
  return (
    <RecordingContext value={recordingStore}>
      <UploadQueueContext value={uploadQueue}>
        <OfflineDetailProvider>{children}</OfflineDetailProvider>
      </UploadQueueContext>
    </RecordingContext>
  );
}

function useRestoredRecordingStore(): RecordingStore {
  const { gateways, session, pendingLink, overlays } = useAppContext();
  const { userId } = useAccount();
  const [store] = useState(() => new RecordingStore(gateways, userId));

  useEffect(() => {
    const stopListening = store.listenForFixes();
    store.restoreRecording().then(
      () => {
        const isInterrupted = store.state.getState().status === 'interrupted';
        if (isInterrupted && !pendingLink.getState().path) pendingLink.setState({ path: '/record' });
      },
      () => overlays.getState().showToast({ message: "Your last recording didn't open.", tone: 'error' }),
    );
    return () => {
      stopListening();
      // Android also unmounts the app when it is swiped away, and tracking must outlive that.
      if (session.state.getState().status === 'signedOut') void gateways.location.stopTracking();
    };
  }, [store, gateways, session, pendingLink, overlays]);

  return store;
}

function useStartedUploadQueue(): UploadQueue {
  const { storage, files } = useAppContext().gateways;
  const { userId, socket } = useAccount();
  const { uploadActivity } = useService(createUploadsService);
  const queryClient = useQueryClient();
  const [queue] = useState(
    () =>
      new UploadQueue({
        storage,
        files,
        userId,
        uploadActivity,
        isOnline: () => onlineManager.isOnline(),
        onUploaded: () => void queryClient.invalidateQueries(),
      }),
  );

  useEffect(() => {
    queue.start();
    const connections = socket.connect$.subscribe(() => queue.uploadNow());
    connections.add(onlineManager.subscribe((isOnline) => isOnline && queue.uploadNow()));
    connections.add(focusManager.subscribe((isFocused) => isFocused && queue.uploadNow()));
    return () => {
      connections.unsubscribe();
      queue.stop();
    };
  }, [queue, socket]);

  return queue;
}

function OfflineDetailProvider({ children }: PropsWithChildren) {
  const waitingActivities = usePendingActivities().filter(({ syncState }) => syncState !== 'refused');
  const [sport, otherSport] = new Set(waitingActivities.map((activity) => activity.sport));
  const count = waitingActivities.length;
  const detail = sport
    ? `${otherSport ? `${count} activities` : formatCount(count, sport)} waiting to sync`
    : null;
  return <OfflineDetailContext value={detail}>{children}</OfflineDetailContext>;
}
