import { LIMITS } from '@outdo/domain';
import { TextInput } from 'react-native';
import { formatDateRange, formatTimeZone } from '../../../components/challenges/challengeText';
import { Card, CoverArt, Icon, MAX_FONT_SCALE, Row, Text } from '../../../components/ui';
import { colors, heights, spacing, textStyles } from '../../../theme';
import type { ChallengeDraft } from './challengeDraft';

interface TitleCardProps {
  draft: ChallengeDraft;
  suggestedTitle: string;
  onChangeTitle: (title: string) => void;
}

/** The live preview of the challenge, whose title is edited in place. */
export function TitleCard({ draft, suggestedTitle, onChangeTitle }: TitleCardProps) {
  return (
    <Card style={{ paddingTop: spacing.xxl }}>
      <CoverArt sport={draft.sport} />
      <Row gap={spacing.sm}>
        <TextInput
          aria-label="Title"
          value={draft.title ?? suggestedTitle}
          onChangeText={onChangeTitle}
          placeholder={suggestedTitle}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          returnKeyType="done"
          selectTextOnFocus={draft.title === null}
          maxLength={LIMITS.titleLength}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            textStyles.cardTitle,
            { flex: 1, minWidth: 0, minHeight: heights.touchTarget, padding: 0, color: colors.text },
          ]}
        />
        <Icon name="pencil" size={18} color={colors.textSecondary} />
      </Row>
      <Text variant="secondary">{`${formatDateRange(draft)} · ${formatTimeZone(draft.timeZone)}`}</Text>
    </Card>
  );
}
