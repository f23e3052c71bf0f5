import { listSetWinners, type MatchOutcome } from '@outdo/domain';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import type { Match, MatchTeam } from '../../models/match.model';
import { colors, spacing, sportThemes, withOpacity } from '../../theme';
import { describeTeam, formatScoreLine, formatScoreTotal } from '../../utils/matchText';
import { Column, Icon, ListCard, Row, Text } from '../ui';
import { TeamAvatar } from './TeamAvatar';

const MAX_LARGE_CELL_COUNT = 2;
const MAX_MEDIUM_CELL_COUNT = 3;

const LOSER_CAPTIONS: Partial<Record<MatchOutcome, string>> = {
  retired: 'Retired',
  walkover: 'Gave a walkover',
};

interface ScoreboardProps {
  match: Match;
  /** For use inside another card. */
  isFrameless?: boolean;
}

/** A submitted or confirmed result, one row per team. */
export function Scoreboard({ match, isFrameless }: ScoreboardProps) {
  const Frame = isFrameless ? Column : ListCard;
  const roundScores = match.format === 'rounds' ? formatRounds(match) : '';
  return (
    <Frame>
      {listRowOrder(match).map(({ team, teamIndex }) => (
        <TeamRow key={teamIndex} match={match} team={team} teamIndex={teamIndex} />
      ))}
      {roundScores ? <Footnote text={`Rounds: ${roundScores}`} /> : null}
      {match.outcome === 'unfinished' && <Footnote text="Ran out of time, so there is no winner" />}
    </Frame>
  );
}

/** A race is in finishing order. Otherwise the viewer's team comes first. */
function listRowOrder(match: Match) {
  const getSortKey = (teamIndex: number) => {
    if (!match.isRace) return teamIndex === match.viewerTeamIndex ? 0 : 1;
    const total = match.score[teamIndex]?.total;
    if (!total) return Number.MAX_SAFE_INTEGER;
    return match.format === 'time' ? total : -total;
  };
  return match.teams
    .map((team, teamIndex) => ({ team, teamIndex }))
    .filter(({ team }) => team.members.length > 0)
    .sort((left, right) => getSortKey(left.teamIndex) - getSortKey(right.teamIndex));
}

function formatRounds(match: Match): string {
  const [upper = [], lower = []] = listRowOrder(match).map(
    ({ teamIndex }) => match.score[teamIndex]?.periods,
  );
  return upper.map((points, index) => `${points}–${lower[index]}`).join(', ');
}

function listCells(match: Match, teamIndex: number): { text: string; isWon: boolean }[] {
  const score = match.score[teamIndex];
  if (!score || score.periods.length === 0) return [];
  if (match.format !== 'sets') {
    return [{ text: formatScoreTotal(match, score.total), isWon: match.winnerTeamIndex === teamIndex }];
  }
  const setWinners = listSetWinners(
    match,
    match.score.map(({ periods }) => periods),
  );
  return score.periods.map((value, setIndex) => ({
    text: String(value),
    isWon: setWinners[setIndex] === teamIndex,
  }));
}

function getCaption(match: Match, team: MatchTeam, hasScore: boolean): string | undefined {
  if (team.result === 'win') return 'Winner';
  if (team.result === 'draw') return 'Draw';
  if (match.isRace && !hasScore && match.outcome === 'completed') return 'Did not finish';
  return LOSER_CAPTIONS[match.outcome ?? 'completed'];
}

function TeamRow({ match, team, teamIndex }: { match: Match; team: MatchTeam; teamIndex: number }) {
  const name = describeTeam(team, useAccount().userId);
  const cells = listCells(match, teamIndex);
  const caption = getCaption(match, team, cells.length > 0);
  const isWinner = team.result === 'win';
  const isDense = cells.length > MAX_MEDIUM_CELL_COUNT;
  const cellSize = cells.length <= MAX_LARGE_CELL_COUNT ? 46 : 36;
  const sportColor = sportThemes[match.sport].color;
  return (
    <Row
      gap={isDense ? spacing.sm : spacing.md}
      accessible
      role="group"
      aria-label={[name, caption, formatScoreLine(match, teamIndex)].filter(Boolean).join(', ')}
      style={{ minHeight: 62, paddingVertical: spacing.sm }}
    >
      {!isDense && <TeamAvatar members={team.members} />}
      <Column flex={1}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        {caption ? (
          <Row gap={spacing.xs}>
            {isWinner && <Icon name="trophy" size={13} color={colors.gold} />}
            <Text variant="secondary" color={isWinner ? colors.gold : undefined} numberOfLines={1}>
              {caption}
            </Text>
          </Row>
        ) : null}
      </Column>
      <Row gap={isDense ? 2 : 6}>
        {cells.map(({ text, isWon }, index) => (
          <View
            key={index}
            style={{
              minWidth: isDense ? 26 : cellSize,
              minHeight: cellSize,
              paddingHorizontal: match.format === 'sets' ? 2 : spacing.md,
              justifyContent: 'center',
              borderRadius: isDense ? 8 : 12,
              backgroundColor: isWon ? withOpacity(sportColor, 0.16) : colors.surfaceRaised,
            }}
          >
            <Text
              variant={cellSize > 36 ? 'cardTitle' : 'cardTitleSmall'}
              color={isWon ? sportColor : colors.textSecondary}
              align="center"
              maxFontSizeMultiplier={1.15}
            >
              {text}
            </Text>
          </View>
        ))}
      </Row>
    </Row>
  );
}

function Footnote({ text }: { text: string }) {
  return (
    <Text variant="secondary" style={{ paddingVertical: spacing.md }}>
      {text}
    </Text>
  );
}
