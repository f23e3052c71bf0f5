import { formatCount } from '@outdo/domain';
import { useStore } from 'zustand';
import type { WatchStatus } from '../../gateways/watch.gateways';
import { useWatchInbox, useWatchUpcomingItems } from '../../hooks/useWatch';
import type { WatchInbox } from '../../store/watchInbox.store';
import { colors } from '../../theme';
import { formatDayAndTime } from '../../utils/dates';
import { Button, Field, Icon, ListCard, ListRow, Notice } from '../ui';
import { PendingScoreCard } from './PendingScoreCard';

const STATUS_TEXTS: Record<WatchStatus | 'unknown', { title: string; subtitle?: string }> = {
  unknown: { title: 'Looking for your watch' },
  notPaired: {
    title: 'No Apple Watch paired',
    subtitle: 'Pair one in the Watch app to record and keep score without your phone.',
  },
  notInstalled: {
    title: "Outdo isn't on your watch yet",
    subtitle: 'Open the Watch app, find Outdo under Available Apps and tap Install.',
  },
  ready: {
    title: 'Outdo is on your Apple Watch',
    subtitle: 'Runs, rides and scores arrive when your phone is near.',
  },
};

export function WatchSettings() {
  const inbox = useWatchInbox();
  return (
    <Field label="Watch">
      {inbox ? (
        <WatchDetails inbox={inbox} />
      ) : (
        <ListCard>
          <ListRow
            icon="watch-outline"
            title="No watch app on Android"
            subtitle="Outdo works with Apple Watch. Here, record with your phone."
          />
        </ListCard>
      )}
    </Field>
  );
}

function WatchDetails({ inbox }: { inbox: WatchInbox }) {
  const { status, lastImportTimeMs, pendingScores, failedResultCount } = useStore(inbox.state);
  const isReady = status === 'ready';
  return (
    <>
      <ListCard>
        <ListRow
          icon="watch-outline"
          {...STATUS_TEXTS[status ?? 'unknown']}
          trailing={isReady && <Icon name="checkmark-circle" color={colors.success} />}
        />
        {isReady && <UpcomingRow />}
        {lastImportTimeMs !== null && (
          <ListRow
            icon="sync-outline"
            title="Last result received"
            subtitle={formatDayAndTime(new Date(lastImportTimeMs))}
          />
        )}
      </ListCard>
      {failedResultCount > 0 && (
        <Notice
          icon="alert-circle"
          color={colors.warning}
          message={`${formatCount(failedResultCount, 'result')} from your watch didn't save here. Nothing is lost. Free some space or update Outdo.`}
          action={<Button label="Retry" variant="secondary" isSmall onPress={() => inbox.syncResults()} />}
        />
      )}
      {pendingScores.map((score) => (
        <PendingScoreCard key={score.id} score={score} inbox={inbox} />
      ))}
    </>
  );
}

function UpcomingRow() {
  const [nextItem] = useWatchUpcomingItems() ?? [];
  const subtitle = nextItem
    ? `${nextItem.title} · ${formatDayAndTime(new Date(nextItem.startTimeMs))}`
    : 'Your next matches and bookings will show there.';
  return <ListRow icon="calendar-outline" title="Up next on your watch" subtitle={subtitle} />;
}
