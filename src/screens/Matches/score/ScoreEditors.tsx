import { describeSetRule, getSetRule, listSetWinners, MATCH_LIMITS, type MatchFormat } from '@outdo/domain';
import type { ComponentType } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/ui';
import { PeriodCard } from './PeriodCard';
import { RaceEditor } from './RaceEditor';
import {
  EVEN_ROUND,
  isBlankPeriod,
  listVisibleSets,
  type PeriodDraft,
  replaceItem,
  type ScoreEditorProps,
  toScoreSubmission,
} from './scoreDraft';

/** In a longer set an athlete may type 10, which one digit would cut to 1. */
const MAX_SINGLE_DIGIT_TARGET = 6;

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
        digitCount={rule.targetScore <= MAX_SINGLE_DIGIT_TARGET ? 1 : 2}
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

export const SCORE_EDITORS: Record<MatchFormat, ComponentType<ScoreEditorProps>> = {
  sets: SetsEditor,
  goals: TotalEditor,
  points: TotalEditor,
  rounds: RoundsEditor,
  time: RaceEditor,
  distance: RaceEditor,
};
