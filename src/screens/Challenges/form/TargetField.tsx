import { CHALLENGE_TARGET_RANGES, formatDistance } from '@outdo/domain';
import { TextInput } from 'react-native';
import { Chip, ChipGroup, Field, Row, Stepper, Text } from '../../../components/ui';
import { colors, heights, textStyles } from '../../../theme';
import { type ChallengeDraft, formatTargetText, parseTarget, toFieldValue } from './challengeDraft';

const PLACEHOLDER = 'No goal';
const CHARACTER_WIDTH = 19;

export function TargetField({
  draft,
  onChangeText,
}: {
  draft: ChallengeDraft;
  onChangeText: (text: string) => void;
}) {
  const { type, sport, targetText } = draft;
  const { targetValue, error, candidatesM } = parseTarget(draft);
  const isRequired = type === 'bestTime';
  const distanceStep = sport === 'ride' ? 50 : 10;
  const winUnit = targetValue === 1 ? 'win' : 'wins';
  const placeholder = isRequired ? '0' : PLACEHOLDER;

  return (
    <>
      <Field label={isRequired ? 'Distance' : 'Goal (optional)'} error={error}>
        <Stepper
          label={isRequired ? 'distance' : 'goal'}
          value={toFieldValue(type, targetValue ?? 0)}
          step={type === 'distanceTotal' ? distanceStep : 1}
          min={isRequired ? 1 : 0}
          max={toFieldValue(type, CHALLENGE_TARGET_RANGES[type].max)}
          onChange={(value) => onChangeText(value === 0 ? '' : String(Number(value.toFixed(2))))}
        >
          <Row align="baseline" gap={4} style={{ flexShrink: 1 }}>
            <TextInput
              aria-label={isRequired ? 'Race distance' : 'Goal'}
              value={targetText}
              onChangeText={onChangeText}
              placeholder={placeholder}
              placeholderTextColor={colors.textSecondary}
              selectionColor={colors.accent}
              inputMode={type === 'matchWins' ? 'numeric' : 'decimal'}
              keyboardAppearance="dark"
              selectTextOnFocus
              maxLength={10}
              maxFontSizeMultiplier={1.1}
              style={[
                textStyles.title,
                {
                  width: Math.max(heights.touchTarget, (targetText || placeholder).length * CHARACTER_WIDTH),
                  minWidth: 0,
                  flexShrink: 1,
                  minHeight: heights.touchTarget,
                  padding: 0,
                  color: colors.text,
                  textAlign: targetText ? 'right' : 'center',
                },
              ]}
            />
            {targetText ? <Text variant="unit">{type === 'matchWins' ? winUnit : 'km'}</Text> : null}
          </Row>
        </Stepper>
      </Field>
      {candidatesM && (
        <ChipGroup>
          {candidatesM.map((distanceM) => (
            <Chip
              key={distanceM}
              label={formatDistance(distanceM)}
              onPress={() => onChangeText(formatTargetText(type, distanceM))}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
