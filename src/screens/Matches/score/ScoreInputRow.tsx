import type { Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { TeamAvatar } from '../../../components/matches';
import { IconButton, Row, Text } from '../../../components/ui';
import { useGateways } from '../../../hooks/useAppContext';
import type { MatchMember } from '../../../models/match.model';
import { colors, fontFamilies, radii, spacing, withOpacity } from '../../../theme';

const STEP_BUTTON_SIZE = 48;

interface ScoreInputRowProps {
  teamName: string;
  members: MatchMember[];
  /** Names the value for screen readers. */
  label: string;
  value: number | null;
  digitCount: number;
  /** Highlights the value of the team that won the period. */
  highlightColor?: string;
  hasAvatar: boolean;
  autoFocus?: boolean;
  inputRef?: Ref<TextInput>;
  onType: (value: number | null) => void;
  onStep: (value: number) => void;
  /** Runs when all of `digitCount` digits are typed. */
  onFilled?: () => void;
}

/** A team's score in one period, which can be typed or stepped. */
export function ScoreInputRow({
  teamName,
  members,
  label,
  value,
  digitCount,
  highlightColor,
  hasAvatar,
  autoFocus,
  inputRef,
  onType,
  onStep,
  onFilled,
}: ScoreInputRowProps) {
  const { haptics } = useGateways();
  const stepValue = (difference: number) => {
    haptics.playSelection();
    onStep((value ?? 0) + difference);
  };
  const handleText = (text: string) => {
    const digits = text.replace(/\D/g, '');
    onType(digits === '' ? null : Number(digits));
    if (digits.length === digitCount) onFilled?.();
  };
  return (
    <Row gap={6}>
      <Row flex={1} gap={spacing.md}>
        {hasAvatar && <TeamAvatar members={members} />}
        <Text variant="bodyStrong" numberOfLines={2}>
          {teamName}
        </Text>
      </Row>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        size={STEP_BUTTON_SIZE}
        disabled={!value}
        onPress={() => stepValue(-1)}
      />
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={value === null ? '' : String(value)}
        placeholder="–"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        inputMode="numeric"
        keyboardAppearance="dark"
        maxLength={digitCount}
        maxFontSizeMultiplier={1.1}
        selectTextOnFocus
        autoFocus={autoFocus}
        onChangeText={handleText}
        style={[
          styles.input,
          highlightColor
            ? { color: highlightColor, backgroundColor: withOpacity(highlightColor, 0.16) }
            : null,
        ]}
      />
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        size={STEP_BUTTON_SIZE}
        disabled={value === 10 ** digitCount - 1}
        onPress={() => stepValue(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 64,
    height: 60,
    padding: 0,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
    fontFamily: fontFamilies.display,
    fontSize: 38,
    textAlign: 'center',
  },
});
