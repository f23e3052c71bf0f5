import { HOUR_MS, SPORT_CATALOGUE } from '@outdo/domain';
import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect } from 'react';
import type { Reminder } from '../../gateways/device.gateways';
import { useActiveMatchItems } from '../../hooks/useActiveMatchItems';
import { useGateways } from '../../hooks/useAppContext';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import type { ApiSchemas } from '../../services/api.types';
import { formatTime } from '../../utils/dates';
import { describeLocation } from '../../utils/matchText';

const REMINDER_LEAD_MS = HOUR_MS;

/** Refreshes the screens when a match changes, and keeps the device's match reminders current. */
export function MatchesProvider({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const { localNotifications } = useGateways();
  const upcomingMatches = useActiveMatchItems('upcoming').data;

  // A result also changes ratings, rankings and challenges, so every query becomes stale.
  useSocketEvent('match:update', () => void queryClient.invalidateQueries());

  useEffect(() => {
    if (upcomingMatches) void localNotifications.replaceReminders('matches', upcomingMatches.map(toReminder));
  }, [localNotifications, upcomingMatches]);

  return children;
}

function toReminder(match: ApiSchemas['Match']): Reminder {
  const scheduledAt = new Date(match.scheduledAt);
  return {
    id: match.id,
    title: `${SPORT_CATALOGUE[match.sport].label} in an hour`,
    body: [`Starts at ${formatTime(scheduledAt)}`, describeLocation(match)].filter(Boolean).join(' · '),
    path: `/matches/${match.id}`,
    date: new Date(scheduledAt.getTime() - REMINDER_LEAD_MS),
  };
}
