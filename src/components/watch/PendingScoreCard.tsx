import { useConfirmation, useOpenPath, useToast } from '../../hooks/useAppContext';
import type { PendingScore, WatchInbox } from '../../store/watchInbox.store';
import { colors, spacing } from '../../theme';
import { Button, Card, Column, Pill, Row, Text } from '../ui';

/** A score from the watch that is waiting for a connection, or that the server refused. */
export function PendingScoreCard({ score, inbox }: { score: PendingScore; inbox: WatchInbox }) {
  const openPath = useOpenPath();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { id, matchId, title, teamNames, periods, refusalMessage } = score;
  const isRefused = refusalMessage !== null;

  const reportFailure = () => showToast({ message: "That didn't save. Try again.", tone: 'error' });
  const confirmDiscard = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this score?',
      message: 'This is the only copy of the score from your watch.',
      confirmLabel: 'Discard score',
      isDestructive: true,
    });
    if (isConfirmed) await inbox.discardScore(id).catch(reportFailure);
  };

  return (
    <Card gap={spacing.md}>
      <Row>
        {isRefused ? (
          <Pill label="Not accepted" icon="alert-circle" color={colors.error} />
        ) : (
          <Pill label="Waiting to sync" icon="cloud-offline-outline" color={colors.warning} />
        )}
      </Row>
      <Column gap={spacing.xs}>
        <Text variant="bodyStrong">{title}</Text>
        {periods.map((row, teamIndex) => (
          <Row key={teamIndex} gap={spacing.md} justify="space-between">
            <Text numberOfLines={1}>{teamNames[teamIndex]}</Text>
            <Text variant="cardTitleSmall" align="right" style={{ fontVariant: ['tabular-nums'] }}>
              {row.join('   ')}
            </Text>
          </Row>
        ))}
        <Text variant="secondary">
          {refusalMessage ?? "It's on this phone, and goes out when you're online."}
        </Text>
      </Column>
      {isRefused && (
        <Row isWrapping gap={spacing.sm}>
          <Button
            label="Open match"
            variant="tinted"
            style={{ flexGrow: 1 }}
            isSmall
            onPress={() => openPath(`/matches/${matchId}`)}
          />
          <Button
            label="Retry"
            variant="secondary"
            style={{ flexGrow: 1 }}
            isSmall
            onPress={() => inbox.retryScore(id).catch(reportFailure)}
          />
          <Button
            label="Discard"
            variant="destructive"
            style={{ flexGrow: 1 }}
            isSmall
            onPress={confirmDiscard}
          />
        </Row>
      )}
    </Card>
  );
}
