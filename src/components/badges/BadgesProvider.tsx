import { type BadgeDefinition, BADGES } from '@outdo/domain';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePushMessage } from '../../hooks/usePushMessage';
import { BadgeCelebration } from './BadgeCelebration';

const CELEBRATION_DURATION_MS = 3500;

/** Celebrates unlocks over the current screen. Badges that arrive together share one celebration. */
export function BadgesProvider({ children }: PropsWithChildren) {
  const [badges, setBadges] = useState<BadgeDefinition[]>([]);

  usePushMessage(({ category, path }) => {
    // In the background, a system notification announces the badge.
    if (category !== 'badge' || AppState.currentState === 'background') return;
    const badge = BADGES.find(({ id }) => path.endsWith(`/${id}`));
    if (badge) setBadges((shownBadges) => [...new Set([...shownBadges, badge])]);
  });

  useEffect(() => {
    if (badges.length === 0) return;
    const timer = setTimeout(() => setBadges([]), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [badges]);

  return (
    <>
      {children}
      {badges.length > 0 && <BadgeCelebration badges={badges} />}
    </>
  );
}
