import { useRef } from 'react';
import { type TextInput, useWindowDimensions } from 'react-native';
import { Card, FieldMessage, IconButton, Row, Text } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import type { Match } from '../../../models/match.model';
import { colors, spacing, sportThemes } from '../../../theme';
import { describeTeam } from '../../../utils/matchText';
import type { PeriodDraft } from './scoreDraft';
import { ScoreInputRow } from './ScoreInputRow';

const MIN_WIDTH_FOR_AVATARS = 375;

interface PeriodCardProps {
  match: Match;
  title: string;
  period: PeriodDraft;
  digitCount: number;
  winnerTeamIndex: number | null;
  hint?: string;
  error?: string;
  autoFocus?: boolean;
  onChange: (period: PeriodDraft) => void;
  onRemove?: () => void;
}

/** Both teams' scores in one set, round or whole match. The viewer's team is on top. */
export function PeriodCard({
  match,
  title,
  period,
  digitCount,
  winnerTeamIndex,
  hint,
  error,
  autoFocus,
  onChange,
  onRemove,
}: PeriodCardProps) {
  const { userId } = useAccount();
  const hasAvatars = useWindowDimensions().width >= MIN_WIDTH_FOR_AVATARS;
  const lowerInputRef = useRef<TextInput>(null);
  const rows = match.teams.map((team, teamIndex) => ({ team, teamIndex }));
  if (match.viewerTeamIndex === 1) rows.reverse();

  return (
    <Card gap={spacing.sm} padding={14} borderColor={error ? colors.error : undefined}>
      <Row justify="space-between">
        <Text variant="label">{title}</Text>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            label={`Remove ${title}`}
            variant="plain"
            color={colors.textSecondary}
            onPress={onRemove}
            style={{ marginTop: -14, marginBottom: -8 }}
          />
        )}
      </Row>
      {rows.map(({ team, teamIndex }, rowIndex) => {
        const teamName = describeTeam(team, userId);
        const isUpperRow = rowIndex === 0;
        return (
          <ScoreInputRow
            key={teamIndex}
            teamName={teamName}
            members={team.members}
            label={`${title}, ${teamName}`}
            value={period[teamIndex] ?? null}
            digitCount={digitCount}
            highlightColor={teamIndex === winnerTeamIndex ? sportThemes[match.sport].color : undefined}
            hasAvatar={hasAvatars}
            autoFocus={autoFocus && isUpperRow}
            inputRef={isUpperRow ? undefined : lowerInputRef}
            onType={(value) =>
              onChange(period.map((current, index) => (index === teamIndex ? value : current)))
            }
            onStep={(value) =>
              onChange(period.map((current, index) => (index === teamIndex ? value : (current ?? 0))))
            }
            onFilled={isUpperRow ? () => lowerInputRef.current?.focus() : undefined}
          />
        );
      })}
      <FieldMessage error={error} hint={hint} />
    </Card>
  );
}
