import { getFirstName } from '@outdo/domain';
import type { MatchMember } from '../../models/match.model';
import type { UserSummary } from '../../models/user.model';
import { colors, fontFamilies, spacing } from '../../theme';
import { Column, Divider, Row, Text } from '../ui';
import { MemberSlot, VacantSlot } from './LineupSlot';

const MAX_SIDE_BY_SIDE_TEAM_SIZE = 2;
const CONDENSED_MEMBER_COUNT = 3;

export interface LineupTeam {
  name?: string | null;
  members: MatchMember[];
}

interface LineupProps {
  teams: LineupTeam[];
  teamSize: number;
  /** Without it, a vacancy is shown but cannot be pressed. */
  vacancyAction?: { label: string; onPress: (teamIndex: number) => void };
  onPressMember?: (user: UserSummary, teamIndex: number) => void;
  /** Shows only the first members of a large team, for a card in a list. */
  isCondensed?: boolean;
}

/** The members and vacancies of each team: side by side up to doubles, stacked for larger teams. */
export function Lineup({ teams, teamSize, vacancyAction, onPressMember, isCondensed }: LineupProps) {
  const maxMemberCount = isCondensed ? CONDENSED_MEMBER_COUNT : Infinity;

  const renderMembers = (team: LineupTeam, teamIndex: number) =>
    team.members
      .slice(0, maxMemberCount)
      .map((member, index) => (
        <MemberSlot
          key={`${teamIndex}.${index}`}
          member={member}
          onPress={onPressMember && ((user) => onPressMember(user, teamIndex))}
        />
      ));
  const renderVacancies = (team: LineupTeam, teamIndex: number, maxCount: number) =>
    Array.from({ length: Math.min(maxCount, teamSize - team.members.length) }, (_, index) => (
      <VacantSlot
        key={`vacancy.${index}`}
        label={vacancyAction?.label ?? 'Open'}
        accessibilityLabel={`${vacancyAction?.label} ${describeVacancy(team, teamIndex)}`}
        onPress={vacancyAction && (() => vacancyAction.onPress(teamIndex))}
      />
    ));

  const [firstTeam, secondTeam] = teams;
  if (!firstTeam || !secondTeam) return null;

  if (teams.length > 2) {
    const vacantIndex = teams.findIndex(({ members }) => members.length < teamSize);
    const vacantTeam = teams[vacantIndex];
    return (
      <Row isWrapping align="flex-start" gap={spacing.sm}>
        {teams.flatMap(renderMembers).slice(0, maxMemberCount)}
        {vacantTeam && renderVacancies(vacantTeam, vacantIndex, 1)}
      </Row>
    );
  }

  if (teamSize <= MAX_SIDE_BY_SIDE_TEAM_SIZE) {
    const renderSide = (team: LineupTeam, teamIndex: number) => (
      <Row flex={1} align="flex-start" justify="space-evenly">
        {renderMembers(team, teamIndex)}
        {renderVacancies(team, teamIndex, teamSize)}
      </Row>
    );
    return (
      <Row align="flex-start" gap={spacing.xs}>
        {renderSide(firstTeam, 0)}
        <Text
          variant="numeral"
          color={colors.textSecondary}
          style={{
            marginTop: 11,
            flexShrink: 0,
            paddingHorizontal: 2,
            fontFamily: fontFamilies.displayItalic,
          }}
        >
          VS
        </Text>
        {renderSide(secondTeam, 1)}
      </Row>
    );
  }

  return teams.map((team, teamIndex) => (
    <Column key={teamIndex} gap={spacing.sm}>
      <Row gap={spacing.sm}>
        <Text variant="label">{`${team.name ?? `Side ${teamIndex + 1}`} · ${team.members.length} of ${teamSize}`}</Text>
        <Column flex={1}>
          <Divider />
        </Column>
      </Row>
      <Row isWrapping={!isCondensed} align="flex-start" gap={spacing.xs}>
        {renderMembers(team, teamIndex)}
        {renderVacancies(team, teamIndex, 1)}
      </Row>
    </Column>
  ));
}

function describeVacancy({ members }: LineupTeam, teamIndex: number): string {
  const teammate = members[0]?.user;
  return teammate ? `on ${getFirstName(teammate.displayName)}'s side` : `on side ${teamIndex + 1}`;
}
