import { type ActivitySport, formatDuration, formatKilometres } from '@outdo/domain';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button, Card, Column, Row, Stat, Text } from '../../src/components/ui';
import type { ScoringRules, UpcomingItem } from '../../src/models/watch.model';
import { colors, spacing } from '../../src/theme';
import { describeSpeed } from '../../src/utils/activityFormat';
import { formatDay, formatTime } from '../../src/utils/dates';
import type { ReplayRoute } from '../gateways/recording/replayFixes';
import { calculateScore, type ScoreEvent } from '../gateways/watch/calculateScore';
import { type FakeWatch, SIMULATED_HEART_RATE } from '../gateways/watch/FakeWatch';

const ROUTES: Record<ActivitySport, ReplayRoute> = {
  run: { distanceM: 5000, durationS: 1500 },
  ride: { distanceM: 30_000, durationS: 4200 },
};
const TICK_MS = 100;
const SIMULATED_SECONDS_PER_TICK = 5;

interface FaceProps {
  watch: FakeWatch;
  onClose: () => void;
}

/** An imitation of the watch app's screens in targets/watch/Views. */
export function WatchFace({ watch }: { watch: FakeWatch }) {
  const { context, outbox } = useStore(watch.state);
  const [sport, setSport] = useState<ActivitySport>();
  const [scoredItem, setScoredItem] = useState<UpcomingItem>();

  const renderContent = () => {
    if (!context?.account) return <Text align="center">Waiting for your iPhone</Text>;
    if (sport) return <RecordingFace watch={watch} sport={sport} onClose={() => setSport(undefined)} />;
    if (scoredItem?.scoring) {
      const { id, scoring } = scoredItem;
      return (
        <ScorerFace watch={watch} matchId={id} rules={scoring} onClose={() => setScoredItem(undefined)} />
      );
    }
    return (
      <>
        {outbox.length > 0 && (
          <Text variant="caption" color={colors.warning}>{`${outbox.length} saved, waiting for iPhone`}</Text>
        )}
        <Row gap={spacing.sm}>
          <Button label="Run" isSmall style={styles.half} onPress={() => setSport('run')} />
          <Button label="Ride" isSmall style={styles.half} onPress={() => setSport('ride')} />
        </Row>
        <Text variant="label">Up next</Text>
        {context.upcoming.length === 0 && <Text variant="secondary">Nothing planned</Text>}
        {context.upcoming.map((item) => (
          <UpcomingCard key={item.id} item={item} onScore={() => setScoredItem(item)} />
        ))}
      </>
    );
  };

  return (
    <ScrollView testID="watch-face" tabIndex={0} style={styles.face} contentContainerStyle={styles.content}>
      {renderContent()}
    </ScrollView>
  );
}

function UpcomingCard({ item, onScore }: { item: UpcomingItem; onScore: () => void }) {
  const startDate = new Date(item.startTimeMs);
  return (
    <Card padding={spacing.md} gap={2}>
      <Stat
        variant="cardTitleSmall"
        color={colors.accent}
        value={formatTime(startDate)}
        unit={formatDay(startDate)}
      />
      <Text variant="secondaryStrong">{item.title}</Text>
      <Text variant="secondary">{item.subtitle}</Text>
      {item.scoring && <Button label="Keep score" variant="tinted" isSmall onPress={onScore} />}
    </Card>
  );
}

function RecordingFace({ watch, sport, onClose }: FaceProps & { sport: ActivitySport }) {
  const [elapsedS, setElapsedS] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const healthOptIn = useStore(watch.state, ({ context }) => context?.account?.healthOptIn);
  const route = ROUTES[sport];
  const speedMps = route.distanceM / route.durationS;
  const { value, unit } = describeSpeed(sport, speedMps);

  useEffect(() => {
    if (isPaused) return;
    const advanceTime = () =>
      setElapsedS((seconds) => Math.min(route.durationS, seconds + SIMULATED_SECONDS_PER_TICK));
    const timer = setInterval(advanceTime, TICK_MS);
    return () => clearInterval(timer);
  }, [isPaused, route]);

  const finishActivity = () => {
    watch.finishActivity(sport, route, elapsedS);
    onClose();
  };

  return (
    <>
      <Column>
        <Stat
          variant="hero"
          color={colors.accent}
          value={formatKilometres(elapsedS * speedMps, 2)}
          unit="km"
        />
        <Stat value={formatDuration(elapsedS)} />
        <Row justify="space-between">
          <Stat value={value} unit={unit} />
          {healthOptIn && <Stat value={SIMULATED_HEART_RATE} unit="bpm" color={colors.error} />}
        </Row>
      </Column>
      <Row gap={spacing.sm}>
        <Button
          label={isPaused ? 'Resume' : 'Pause'}
          isSmall
          style={styles.half}
          onPress={() => setIsPaused(!isPaused)}
        />
        <Button label="Finish" variant="secondary" isSmall style={styles.half} onPress={finishActivity} />
      </Row>
    </>
  );
}

function ScorerFace({
  watch,
  matchId,
  rules,
  onClose,
}: FaceProps & { matchId: string; rules: ScoringRules }) {
  const [events, setEvents] = useState<ScoreEvent[]>([]);
  const { periods, displayedScores, isDecided } = calculateScore(rules, events);
  const scoreLine = periods[0]?.map((value, index) => `${value}–${periods[1]?.[index]}`).join('  ');

  const finishMatch = () => {
    if (events.length > 0) watch.finishMatch(matchId, events);
    onClose();
  };

  return (
    <>
      <Text variant="secondary" align="center">
        {isDecided ? `Final · ${scoreLine}` : scoreLine}
      </Text>
      <Row gap={spacing.sm}>
        {rules.teamNames.map((teamName, teamIndex) => (
          <Card
            key={teamIndex}
            padding={spacing.sm}
            style={styles.half}
            accessibilityLabel={`Score for ${teamName}`}
            onPress={() => setEvents(isDecided ? events : [...events, { teamIndex, increment: 1 }])}
          >
            <Text
              variant="liveMetric"
              align="center"
              color={teamIndex === rules.ownTeamIndex ? colors.accent : colors.opponent}
            >
              {displayedScores[teamIndex]}
            </Text>
            <Text variant="caption" align="center" numberOfLines={1}>
              {teamName}
            </Text>
          </Card>
        ))}
      </Row>
      <Row gap={spacing.sm}>
        <Button
          label="Undo"
          variant="secondary"
          isSmall
          style={styles.half}
          onPress={() => setEvents(events.slice(0, -1))}
        />
        <Button label="Finish" isSmall style={styles.half} onPress={finishMatch} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  face: {
    width: 248,
    height: 296,
    alignSelf: 'center',
    borderWidth: 6,
    borderRadius: 52,
    borderColor: colors.surfaceSelected,
    backgroundColor: colors.background,
  },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg, gap: spacing.sm },
  half: { flex: 1, paddingHorizontal: 0 },
});
