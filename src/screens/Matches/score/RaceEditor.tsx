import { useState } from 'react';
import { TeamAvatar } from '../../../components/matches';
import { Card, Chip, ChipGroup, Row, Text, TextField } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import type { Match, MatchTeam } from '../../../models/match.model';
import { fontFamilies, spacing } from '../../../theme';
import { describeTeam, getRaceDistanceUnit } from '../../../utils/matchText';
import { formatRaceValue, parseRaceText, replaceItem, type ScoreEditorProps } from './scoreDraft';

export function RaceEditor({ match, draft: { raceTexts }, onChange }: ScoreEditorProps) {
  return (
    <>
      {match.teams.map(
        (team, teamIndex) =>
          team.members.length > 0 && (
            <RaceField
              key={teamIndex}
              match={match}
              team={team}
              text={raceTexts[teamIndex] ?? ''}
              onChangeText={(text) => onChange({ raceTexts: replaceItem(raceTexts, teamIndex, text) })}
            />
          ),
      )}
      <Text variant="secondary">Leave it empty for anyone who didn’t finish.</Text>
    </>
  );
}

interface RaceFieldProps {
  match: Match;
  team: MatchTeam;
  text: string;
  onChangeText: (text: string) => void;
}

function RaceField({ match, team, text, onChangeText }: RaceFieldProps) {
  const teamName = describeTeam(team, useAccount().userId);
  const [isFocused, setIsFocused] = useState(false);
  const { error, candidatesM } = parseRaceText(match, text);
  const isTime = match.format === 'time';
  return (
    <Card gap={spacing.md} padding={14}>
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
        // Partly typed text is not an error yet.
        error={isFocused && !candidatesM ? undefined : error}
        trailing={
          isTime ? null : (
            <Text variant="numeral" style={{ paddingRight: spacing.lg, flexShrink: 0 }}>
              {getRaceDistanceUnit(match.sport)}
            </Text>
          )
        }
        style={{ fontFamily: fontFamilies.display, fontSize: 38, paddingVertical: spacing.sm }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChangeText={onChangeText}
      />
      {candidatesM && (
        <ChipGroup>
          {candidatesM.map((distanceM) => (
            <Chip
              key={distanceM}
              label={distanceM % 1000 === 0 ? `${distanceM / 1000} km` : `${distanceM} m`}
              onPress={() => onChangeText(formatRaceValue(match, distanceM))}
            />
          ))}
        </ChipGroup>
      )}
    </Card>
  );
}
