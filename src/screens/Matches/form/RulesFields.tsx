import {
  describeSetRule,
  LEVEL_LABELS,
  LEVELS,
  type Level,
  type LevelRange,
  listLevelsInRange,
  listSetFormats,
  MATCH_MODES,
  SET_FORMAT_CATALOGUE,
  SPORT_CATALOGUE,
} from '@outdo/domain';
import { Chip, ChipGroup, ChipRow, Field, SegmentedControl, Text } from '../../../components/ui';
import { describeSetCount, FORMAT_LABELS, MODE_LABELS } from '../../../utils/matchText';
import {
  type ChangeMatchDraft,
  createSetSettings,
  type MatchDraft,
} from '../../../components/matches/matchDraft';

const MODE_OPTIONS = MATCH_MODES.map((value) => ({ value, label: MODE_LABELS[value] }));
const MODE_HINTS = {
  competitive: 'Counts for the city ranking, your rating and challenges.',
  friendly: 'Stays in your history, and changes no ranking or rating.',
};

interface DraftFieldProps {
  draft: MatchDraft;
  onChange: ChangeMatchDraft;
}

export function ModeField({ draft, onChange }: DraftFieldProps) {
  return (
    <Field label="Stakes">
      <SegmentedControl options={MODE_OPTIONS} value={draft.mode} onChange={(mode) => onChange({ mode })} />
      <Text variant="secondary">{MODE_HINTS[draft.mode]}</Text>
    </Field>
  );
}

/** Renders nothing for a sport that is scored in only one way. */
export function FormatField({ draft, onChange }: DraftFieldProps) {
  const { matchFormats } = SPORT_CATALOGUE[draft.sport];
  if (matchFormats.length > 1) {
    const options = matchFormats.map((value) => ({ value, label: FORMAT_LABELS[value] }));
    return (
      <Field label="Who wins">
        <SegmentedControl
          options={options}
          value={draft.format}
          onChange={(format) => onChange({ format })}
        />
      </Field>
    );
  }
  if (draft.setFormat === null) return null;

  const setFormats = listSetFormats(draft.sport);
  const { maxSetCounts, setRule, decidingSetRule } = SET_FORMAT_CATALOGUE[draft.setFormat];
  const setCountOptions = [...maxSetCounts]
    .sort((left, right) => left - right)
    .map((value) => ({ value, label: describeSetCount(value) }));
  const hasDecidingSet = decidingSetRule && draft.maxSetCount !== 1;
  return (
    <Field label="Scoring">
      {setFormats.length > 1 && (
        <ChipRow>
          {setFormats.map((setFormat) => (
            <Chip
              key={setFormat}
              label={SET_FORMAT_CATALOGUE[setFormat].label}
              isSelected={setFormat === draft.setFormat}
              onPress={() => onChange(createSetSettings(setFormat))}
            />
          ))}
        </ChipRow>
      )}
      {setCountOptions.length > 1 && (
        <SegmentedControl
          options={setCountOptions}
          value={draft.maxSetCount ?? maxSetCounts[0]}
          onChange={(maxSetCount) => onChange({ maxSetCount })}
        />
      )}
      <Text variant="secondary">
        {describeSetRule(setRule)}
        {hasDecidingSet
          ? ` The deciding set goes to ${decidingSetRule.targetScore} ${decidingSetRule.unit}s.`
          : ''}
      </Text>
    </Field>
  );
}

const ANY_LEVEL: LevelRange = { minLevel: null, maxLevel: null };

/** A range has no gaps, so selecting both outer levels, or none, means any level. */
function toggleLevel(selectedLevels: Level[], level: Level): LevelRange {
  const levels = LEVELS.filter((option) => selectedLevels.includes(option) !== (option === level));
  const range = { minLevel: levels[0] ?? null, maxLevel: levels.at(-1) ?? null };
  return listLevelsInRange(range).length === LEVELS.length ? ANY_LEVEL : range;
}

export function LevelField({ draft, onChange }: DraftFieldProps) {
  const selectedLevels = draft.minLevel ? listLevelsInRange(draft) : [];
  return (
    <Field label="Who can join">
      <ChipGroup>
        <Chip
          label="Any level"
          isSelected={selectedLevels.length === 0}
          onPress={() => onChange(ANY_LEVEL)}
        />
        {LEVELS.map((level) => (
          <Chip
            key={level}
            label={LEVEL_LABELS[level]}
            isSelected={selectedLevels.includes(level)}
            onPress={() => onChange(toggleLevel(selectedLevels, level))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
