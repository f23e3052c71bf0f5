import { useState } from 'react';
import { Chip, Column, OptionRow, Sheet } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useAccount';
import { spacing } from '../../../theme';

interface SeasonChipProps {
  value: number;
  currentSeason: number;
  onChange: (season: number) => void;
}

/** Offers every season since the athlete joined, and at least the previous one. */
export function SeasonChip({ value, currentSeason, onChange }: SeasonChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const firstSeason = Math.min(useCurrentUser().createdAt.getFullYear(), currentSeason - 1);
  const seasons = Array.from(
    { length: currentSeason - firstSeason + 1 },
    (_, index) => currentSeason - index,
  );

  const selectSeason = (season: number) => {
    setIsOpen(false);
    onChange(season);
  };

  return (
    <>
      <Chip
        hasMenu
        label={String(value)}
        accessibilityLabel={`Season: ${value}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Season" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Column gap={spacing.sm}>
          {seasons.map((season) => (
            <OptionRow
              key={season}
              title={String(season)}
              subtitle={season === currentSeason ? 'Runs until 31 December' : 'Finished'}
              isSelected={season === value}
              onPress={() => selectSeason(season)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
