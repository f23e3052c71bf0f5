import { type MatchResult, SPORT_CATALOGUE } from '@outdo/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useOpenMatch } from '../../hooks/useOpenMatch';
import type { Match } from '../../models/match.model';
import { spacing, sportThemes, withOpacity } from '../../theme';
import { formatDay } from '../../utils/dates';
import { describeLocation, describeOpponents, formatMatchDate, formatScoreLine } from '../../utils/matchText';
import { RESULT_COLORS } from '../opponents/resultColors';
import { Column, Row, SportIcon, Text, Touchable } from '../ui';
import { TeamAvatar } from './TeamAvatar';

/** A single space in the condensed type is too narrow to tell two sets apart. */
const SET_SEPARATOR_PATTERN = /(\d) (\d)/g;
const RESULT_LABELS: Record<MatchResult, string> = { win: 'Won', draw: 'Draw', loss: 'Lost' };

interface MatchRowProps {
  match: Match;
  /** The athlete from whose side the row reads. Default: the viewer. */
  userId?: string;
  /** Replaces the score. It sits beside the pressable area, so it can be a button. */
  trailing?: ReactNode;
}

export function MatchRow({ match, userId, trailing }: MatchRowProps) {
  const viewerId = useAccount().userId;
  const openMatch = useOpenMatch();
  const teamIndex = Math.max(0, match.findTeamIndex(userId ?? viewerId));
  const opposingTeams = match.listOpposingTeams(teamIndex);
  const opponents = opposingTeams.flatMap(({ members }) => members);
  const title = describeOpponents(opposingTeams, viewerId) || 'Open game';
  const details = match.playedAt
    ? [formatDay(match.playedAt), match.mode === 'friendly' && 'Friendly']
    : [formatMatchDate(match.scheduledAt), !trailing && describeLocation(match)];
  const subtitle = details.filter(Boolean).join(' · ');
  const score =
    match.state === 'confirmed'
      ? `${describeResult(match, teamIndex)} ${formatScoreLine(match, teamIndex)}`
      : '';

  return (
    <Row gap={spacing.sm}>
      <Touchable
        aria-label={[SPORT_CATALOGUE[match.sport].label, title, subtitle, score].filter(Boolean).join(', ')}
        onPress={() => openMatch(match.id)}
        style={{
          flex: 1,
          minHeight: 64,
          paddingVertical: 10,
          flexDirection: 'row',
          alignItems: 'center',
          gap: spacing.md,
        }}
      >
        {opponents.length > 0 ? <TeamAvatar members={opponents} /> : <SportAvatar match={match} />}
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          <Row gap={5}>
            <SportIcon sport={match.sport} size={14} />
            <Text variant="secondary" numberOfLines={trailing ? 2 : 1}>
              {subtitle}
            </Text>
          </Row>
        </Column>
        {!trailing && match.state === 'confirmed' && (
          <Column align="flex-end" style={{ maxWidth: '42%' }}>
            <Text variant="numeral" align="right" maxFontSizeMultiplier={1.2}>
              {formatScoreLine(match, teamIndex).replace(SET_SEPARATOR_PATTERN, '$1   $2')}
            </Text>
            <Text
              variant="caption"
              color={RESULT_COLORS[(match.isVerified && match.teams[teamIndex]?.result) || 'draw']}
            >
              {describeResult(match, teamIndex)}
            </Text>
          </Column>
        )}
      </Touchable>
      {trailing}
    </Row>
  );
}

function describeResult(match: Match, teamIndex: number): string {
  const result = match.teams[teamIndex]?.result;
  if (!match.isVerified) return 'Not approved';
  return result ? RESULT_LABELS[result] : 'Unfinished';
}

function SportAvatar({ match: { sport } }: { match: Match }) {
  return (
    <View
      style={{
        width: 40,
        height: 40,
        borderRadius: 20,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: withOpacity(sportThemes[sport].color, 0.16),
      }}
    >
      <SportIcon sport={sport} size={22} />
    </View>
  );
}
