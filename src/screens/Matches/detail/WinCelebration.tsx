import { DAY_MS } from '@outdo/domain';
import { useEffect, useState } from 'react';
import { Celebration } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useGateways } from '../../../hooks/useAppContext';
import type { Match } from '../../../models/match.model';

const MAX_RESULT_AGE_MS = 7 * DAY_MS;
const STORED_ID_COUNT = 30;

/** Celebrates a recent win, the first time that this device shows it as confirmed. */
export function WinCelebration({ match }: { match: Match }) {
  const { storage } = useGateways();
  const storageKey = `celebrated-matches.${useAccount().userId}`;
  const [isCelebrating, setIsCelebrating] = useState(false);
  const winTimeMs =
    match.isVerified && match.viewerResult === 'win' ? match.submittedAt?.getTime() : undefined;

  useEffect(() => {
    if (winTimeMs === undefined || Date.now() - winTimeMs > MAX_RESULT_AGE_MS) return;
    void storage.getItem(storageKey).then((storedIds) => {
      const celebratedIds = storedIds?.split(',') ?? [];
      if (celebratedIds.includes(match.id)) return;
      setIsCelebrating(true);
      return storage.setItem(storageKey, [match.id, ...celebratedIds].slice(0, STORED_ID_COUNT).join(','));
    });
  }, [match.id, storage, storageKey, winTimeMs]);

  return isCelebrating ? <Celebration /> : null;
}
