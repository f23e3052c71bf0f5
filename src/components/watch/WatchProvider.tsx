import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { WatchGateway } from '../../gateways/watch.gateways';
import { useAccount, useCurrentUser, useService } from '../../hooks/useAccount';
import { useAppContext, useGateways, useOpenPath, useToast } from '../../hooks/useAppContext';
import { useUploadQueue } from '../../hooks/useUploadQueue';
import { useWatchUpcomingItems, WatchInboxContext } from '../../hooks/useWatch';
import type { RecordedActivity } from '../../models/watch.model';
import { createMatchesService } from '../../services/matches.service';
import { type PendingScore, WatchInbox } from '../../store/watchInbox.store';
import { createDefaultTitle } from '../../utils/activityTitle';
import { encodePhoneContext } from '../../services/watchContext';

/** Imports the watch's results, and keeps the watch's context current. */
export function WatchProvider({ children }: PropsWithChildren) {
  const { watch } = useGateways();
  return watch ? <ConnectedProvider watch={watch}>{children}</ConnectedProvider> : children;
}

function ConnectedProvider({ watch, children }: PropsWithChildren<{ watch: WatchGateway }>) {
  const inbox = useStartedInbox(watch);
  const isReady = useStore(inbox.state, ({ status }) => status === 'ready');
  return (
    <WatchInboxContext value={inbox}>
      {isReady && <ContextSender watch={watch} inbox={inbox} />}
      {children}
    </WatchInboxContext>
  );
}

function useStartedInbox(watch: WatchGateway): WatchInbox {
  const { storage } = useGateways();
  const { userId, socket } = useAccount();
  const matches = useService(createMatchesService);
  const storeActivity = useStoreActivity();
  const onScoreAnswered = useReportScoreAnswer();
  const [inbox] = useState(
    () => new WatchInbox({ watch, storage, userId, matches, storeActivity, onScoreAnswered }),
  );

  useEffect(() => {
    const syncResults = () => void inbox.syncResults();
    const triggers = socket.connect$.subscribe(syncResults);
    triggers.add(watch.onChange(syncResults));
    triggers.add(onlineManager.subscribe((isOnline) => isOnline && syncResults()));
    triggers.add(focusManager.subscribe((isFocused) => isFocused && syncResults()));
    void inbox.start();
    return () => {
      triggers.unsubscribe();
      inbox.stop();
    };
  }, [inbox, socket, watch]);

  return inbox;
}

/** The returned function applies the settings that are current when it is called. */
function useStoreActivity() {
  const uploadQueue = useUploadQueue();
  const showToast = useToast();
  const user = useCurrentUser();
  const userRef = useRef(user);
  useEffect(() => void (userRef.current = user), [user]);

  return async (id: string, { sport, points, pauses }: RecordedActivity) => {
    const { defaultVisibility, healthOptIn } = userRef.current;
    await uploadQueue.enqueueActivity({
      id,
      sport,
      pauses,
      points: healthOptIn ? points : points.map((point) => ({ ...point, hr: undefined })),
      title: createDefaultTitle(sport, new Date(points[0]?.t ?? Date.now())),
      visibility: defaultVisibility ?? 'private',
      source: 'watch',
    });
    showToast({ message: `Your ${sport} arrived from your watch.`, tone: 'success' });
  };
}

function useReportScoreAnswer() {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const openPath = useOpenPath();

  return ({ matchId, refusalMessage }: PendingScore) => {
    const isRefused = refusalMessage !== null;
    void queryClient.invalidateQueries();
    showToast({
      message: isRefused ? "The score from your watch wasn't accepted." : 'Score sent from your watch.',
      tone: isRefused ? 'error' : 'success',
      action: { label: 'View', onPress: () => openPath(isRefused ? '/settings' : `/matches/${matchId}`) },
    });
  };
}

/** A component of its own, so that its queries run only while a watch has the app. */
function ContextSender({ watch, inbox }: { watch: WatchGateway; inbox: WatchInbox }) {
  const { session } = useAppContext();
  const { id: userId, healthOptIn } = useCurrentUser();
  const upcoming = useWatchUpcomingItems();
  const acknowledgedIds = useStore(inbox.state, (state) => state.acknowledgedIds);

  useEffect(() => {
    if (upcoming)
      watch.sendContext(encodePhoneContext({ account: { userId, healthOptIn }, upcoming, acknowledgedIds }));
  }, [watch, userId, healthOptIn, upcoming, acknowledgedIds]);

  useEffect(
    () => () => {
      if (session.isSignedIn(userId)) return;
      const { acknowledgedIds: finalIds } = inbox.state.getState();
      watch.sendContext(encodePhoneContext({ account: null, upcoming: [], acknowledgedIds: finalIds }));
    },
    [watch, inbox, session, userId],
  );

  return null;
}
