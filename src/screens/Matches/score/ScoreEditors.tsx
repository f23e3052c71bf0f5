import {
  describeSetRule,
  getSetRule,
  listSetWinners,
  MATCH_LIMITS,
  type MatchFormat,
  type ScoreError,
} from '@outdo/domain';
import { type ComponentType, useState } from 'react';
import { Keyboard } from 'react-native';
import { TeamAvatar } from '../../../components/matches';
import { Button, Card, Row, Text, TextField } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import type { Match } from '../../../models/match.model';
import { fontFamilies, spacing } from '../../../theme';
import { describeTeam, getRaceDistanceUnit } from '../../../utils/matchText';
import { PeriodCard } from './PeriodCard';
import {
  EVEN_ROUND,
  isBlankPeriod,
  listVisibleSets,
  parseRaceText,
  type PeriodDraft,
  type ScoreDraft,
  toScoreSubmission,
} from './scoreDraft';

interface ScoreEditorProps {
  match: Match;
  draft: ScoreDraft;
  error: ScoreError | undefined;
  onChange: (changes: Partial<ScoreDraft>) => void;
}

function replaceItem<Item>(items: Item[], index: number, item: Item): Item[] {
  return items.map((current, currentIndex) => (currentIndex === index ? item : current));
}

function findLeaderIndex([firstValue, secondValue]: PeriodDraft): number | null {
  if ((firstValue ?? 0) === (secondValue ?? 0)) return null;
  return (firstValue ?? 0) > (secondValue ?? 0) ? 0 : 1;
}

function SetsEditor({ match, draft, error, onChange }: ScoreEditorProps) {
  const { setFormat, maxSetCount } = match;
  if (setFormat === null || maxSetCount === null) return null;
  const sets = listVisibleSets(match, draft.periods);
  const setWinners = listSetWinners(match, toScoreSubmission(match, draft).periods);

  return sets.map((set, setIndex) => {
    const rule = getSetRule(setFormat, maxSetCount, setIndex);
    const isFilled = set.every((value) => value !== null);
    const setError = isFilled && error?.periodIndex === setIndex ? error : undefined;
    const winnerTeamIndex = isFilled ? (setWinners[setIndex] ?? null) : null;
    const isRemovable = setIndex > 0 && setIndex === draft.periods.length - 1;
    return (
      <PeriodCard
        key={setIndex}
        match={match}
        title={`Set ${setIndex + 1}`}
        period={set}
        digitCount={rule.unit === 'game' ? 1 : 2}
        winnerTeamIndex={winnerTeamIndex}
        // Stepping passes through unfinished scores, so those get a hint instead of an error.
        hint={winnerTeamIndex === null ? (setError?.message ?? describeSetRule(rule)) : undefined}
        error={setError?.code === 'unfinishedSet' ? undefined : setError?.message}
        autoFocus={isBlankPeriod(set) && Keyboard.isVisible()}
        onChange={(period) =>
          onChange({
            periods: replaceItem(sets, setIndex, period).slice(
              0,
              Math.max(setIndex + 1, draft.periods.length),
            ),
          })
        }
        onRemove={isRemovable ? () => onChange({ periods: sets.slice(0, setIndex) }) : undefined}
      />
    );
  });
}

/** Goals and points. A score that another client submitted by period keeps its periods. */
function TotalEditor({ match, draft, error, onChange }: ScoreEditorProps) {
  const { periods } = draft;
  const isGoals = match.format === 'goals';
  const totalTitle = isGoals ? 'Goals' : 'Points';
  return periods.map((period, index) => (
    <PeriodCard
      key={index}
      match={match}
      title={periods.length === 1 ? totalTitle : `Period ${index + 1}`}
      period={period}
      digitCount={isGoals ? 2 : 3}
      winnerTeamIndex={findLeaderIndex(period)}
      hint="Tap a number to type it."
      error={error?.code === 'draw' || error?.code === 'invalidValue' ? error.message : undefined}
      onChange={(changedPeriod) => onChange({ periods: replaceItem(periods, index, changedPeriod) })}
    />
  ));
}

function RoundsEditor({ match, draft: { periods }, onChange }: ScoreEditorProps) {
  return (
    <>
      {periods.map((period, index) => (
        <PeriodCard
          key={index}
          match={match}
          title={`Round ${index + 1}`}
          period={period}
          digitCount={2}
          winnerTeamIndex={findLeaderIndex(period)}
          onChange={(changedPeriod) => onChange({ periods: replaceItem(periods, index, changedPeriod) })}
          onRemove={
            index > 0 && index === periods.length - 1
              ? () => onChange({ periods: periods.slice(0, -1) })
              : undefined
          }
        />
      ))}
      {periods.length < MATCH_LIMITS.periodCount && (
        <Button
          label="Add a round"
          icon="add"
          variant="secondary"
          onPress={() => onChange({ periods: [...periods, EVEN_ROUND] })}
        />
      )}
    </>
  );
}

function RaceEditor({ match, draft: { raceTexts }, onChange }: ScoreEditorProps) {
  const { userId } = useAccount();
  const [focusedTeamIndex, setFocusedTeamIndex] = useState<number>();
  const isTime = match.format === 'time';
  const unit = getRaceDistanceUnit(match.sport);
  return (
    <>
      {match.teams.map((team, teamIndex) => {
        if (team.members.length === 0) return null;
        const teamName = describeTeam(team, userId);
        const text = raceTexts[teamIndex] ?? '';
        return (
          <Card key={teamIndex} gap={spacing.md} padding={14}>
            <Row gap={spacing.md}>
              <TeamAvatar members={team.members} size={32} />
              <Text variant="bodyStrong" numberOfLines={1}>
                {teamName}
              </Text>
            </Row>
            <TextField
              label={`${isTime ? 'Time' : 'Distance'}, ${teamName}`}
              isLabelHidden
              value={text}
              placeholder={isTime ? 'mm:ss' : '0'}
              keyboardType={isTime ? 'numbers-and-punctuation' : 'decimal-pad'}
              autoCorrect={false}
              maxLength={10}
              error={focusedTeamIndex === teamIndex ? undefined : parseRaceText(match, text).error}
              trailing={
                isTime ? null : (
                  <Text variant="numeral" style={{ paddingRight: spacing.lg }}>
                    {unit}
                  </Text>
                )
              }
              style={{ fontFamily: fontFamilies.display, fontSize: 38, paddingVertical: spacing.sm }}
              onFocus={() => setFocusedTeamIndex(teamIndex)}
              onBlur={() => setFocusedTeamIndex(undefined)}
              onChangeText={(typedText) =>
                onChange({ raceTexts: replaceItem(raceTexts, teamIndex, typedText) })
              }
            />
          </Card>
        );
      })}
      <Text variant="secondary">Leave it empty for anyone who didn’t finish.</Text>
    </>
  );
}

export const SCORE_EDITORS: Record<MatchFormat, ComponentType<ScoreEditorProps>> = {
  sets: SetsEditor,
  goals: TotalEditor,
  points: TotalEditor,
  rounds: RoundsEditor,
  time: RaceEditor,
  distance: RaceEditor,
};
