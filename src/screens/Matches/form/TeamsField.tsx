import { isRaceFormat, MATCH_LIMITS, MATCH_TEAM_SIZES } from '@outdo/domain';
import { useState } from 'react';
import { Lineup, type LineupTeam } from '../../../components/matches';
import { Card, Field, SegmentedControl, Stepper, Text } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useAccount';
import type { UserSummary } from '../../../models/user.model';
import { spacing } from '../../../theme';
import { describeTeamSize } from '../../../utils/matchText';
import {
  type ChangeMatchDraft,
  getMaxOpponentCount,
  type MatchDraft,
} from '../../../components/matches/matchDraft';
import { ParticipantPickerSheet } from './ParticipantPickerSheet';

type Side = 'teammates' | 'opponents';

function toTeam(users: UserSummary[], name?: string): LineupTeam {
  return { name, members: users.map((user) => ({ user, hasAccepted: true })) };
}

function listTeams(draft: MatchDraft, organiser: UserSummary): LineupTeam[] {
  const ownTeam = toTeam([organiser, ...draft.teammates], 'Your side');
  if (!isRaceFormat(draft.format)) return [ownTeam, toTeam(draft.opponents, 'Their side')];
  const teamCount = Math.min(draft.opponents.length + 1, getMaxOpponentCount(draft));
  return [
    ownTeam,
    ...Array.from({ length: teamCount }, (_, index) => toTeam(draft.opponents.slice(index, index + 1))),
  ];
}

export function TeamsField({ draft, onChange }: { draft: MatchDraft; onChange: ChangeMatchDraft }) {
  const organiser = useCurrentUser();
  const [editedSide, setEditedSide] = useState<Side>();
  const isPublic = draft.access === 'public';
  const teamSizeOptions = [...MATCH_TEAM_SIZES[draft.sport]]
    .sort((left, right) => left - right)
    .map((value) => ({ value, label: describeTeamSize(draft.format, value) }));
  const editTeam = (teamIndex: number) =>
    setEditedSide(teamIndex === 0 && draft.teamSize > 1 ? 'teammates' : 'opponents');

  return (
    <Field label="Who plays">
      {teamSizeOptions.length > 1 && (
        <SegmentedControl
          options={teamSizeOptions}
          value={draft.teamSize}
          onChange={(teamSize) => onChange({ teamSize })}
        />
      )}
      {isPublic && isRaceFormat(draft.format) && (
        <Stepper
          label="number of athletes"
          unit="athletes"
          value={draft.raceTeamCount}
          min={2}
          max={MATCH_LIMITS.raceTeamCount}
          onChange={(raceTeamCount) => onChange({ raceTeamCount })}
        />
      )}
      <Card gap={spacing.md}>
        <Lineup
          teams={listTeams(draft, organiser)}
          teamSize={draft.teamSize}
          vacancyAction={{ label: 'Add', onPress: editTeam }}
          onPressMember={(_user, teamIndex) => editTeam(teamIndex)}
        />
      </Card>
      {isPublic && <Text variant="secondary">Athletes near you can take any spot you leave open.</Text>}
      {editedSide && (
        <ParticipantPickerSheet
          title={editedSide === 'teammates' ? 'On your side' : 'Against you'}
          value={draft[editedSide]}
          excludedIds={[organiser, ...draft[editedSide === 'teammates' ? 'opponents' : 'teammates']].map(
            ({ id }) => id,
          )}
          maxCount={editedSide === 'teammates' ? draft.teamSize - 1 : getMaxOpponentCount(draft)}
          onChange={(users) => onChange({ [editedSide]: users })}
          onClose={() => setEditedSide(undefined)}
        />
      )}
    </Field>
  );
}
