import type { MatchOutcome } from '@outdo/domain';
import { Chip, ChipGroup, Field, OptionRow, Text } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import type { Match } from '../../../models/match.model';
import { describeTeam, OUTCOME_LABELS } from '../../../utils/matchText';
import type { ScoreDraft } from './scoreDraft';

const OUTCOMES: MatchOutcome[] = ['completed', 'unfinished', 'retired', 'walkover'];
const OUTCOME_HINTS: Partial<Record<MatchOutcome, string>> = {
  unfinished: 'It stays in your history, with no winner and no points.',
  retired: 'Enter the score when play stopped. Whoever stayed wins, whatever the score.',
  walkover: 'Nothing was played. Whoever turned up wins.',
};

interface OutcomeFieldsProps {
  match: Match;
  draft: ScoreDraft;
  onChange: (changes: Partial<ScoreDraft>) => void;
}

export function OutcomeFields({ match, draft, onChange }: OutcomeFieldsProps) {
  const { userId } = useAccount();
  const hint = OUTCOME_HINTS[draft.outcome];
  return (
    <>
      <Field label="How it ended">
        <ChipGroup>
          {OUTCOMES.map((outcome) => (
            <Chip
              key={outcome}
              label={OUTCOME_LABELS[outcome]}
              isSelected={outcome === draft.outcome}
              onPress={() => onChange({ outcome })}
            />
          ))}
        </ChipGroup>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </Field>
      {(draft.outcome === 'retired' || draft.outcome === 'walkover') && (
        <Field label="Who won">
          {match.teams.map(
            (team, teamIndex) =>
              team.members.length > 0 && (
                <OptionRow
                  key={teamIndex}
                  title={describeTeam(team, userId)}
                  isSelected={teamIndex === draft.winnerTeamIndex}
                  onPress={() => onChange({ winnerTeamIndex: teamIndex })}
                />
              ),
          )}
        </Field>
      )}
    </>
  );
}
