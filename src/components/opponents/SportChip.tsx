import { type Sport, SPORT_CATALOGUE, SPORTS } from '@outdo/domain';
import { useState } from 'react';
import { useCurrentUser } from '../../hooks/useAccount';
import { Chip, ChipGroup, Field, Sheet } from '../ui';

/** Shows the chosen sport, and opens a sheet that lists the athlete's own sports first. */
export function SportChip({ value, onChange }: { value: Sport; onChange: (sport: Sport) => void }) {
  const [isOpen, setIsOpen] = useState(false);
  const ownSports = useCurrentUser().sports.map(({ sport }) => sport);
  const groups = [
    { label: 'Your sports', sports: ownSports },
    { label: 'Other sports', sports: SPORTS.filter((sport) => !ownSports.includes(sport)) },
  ].filter(({ sports }) => sports.length > 0);
  const { label } = SPORT_CATALOGUE[value];

  const selectSport = (sport: Sport) => {
    setIsOpen(false);
    onChange(sport);
  };

  return (
    <>
      <Chip
        hasMenu
        isSelected
        sport={value}
        label={label}
        accessibilityLabel={`Sport: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Sport" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {groups.map((group) => (
          <Field key={group.label} label={group.label}>
            <ChipGroup>
              {group.sports.map((sport) => (
                <Chip
                  key={sport}
                  sport={sport}
                  label={SPORT_CATALOGUE[sport].label}
                  isSelected={sport === value}
                  onPress={() => selectSport(sport)}
                />
              ))}
            </ChipGroup>
          </Field>
        ))}
      </Sheet>
    </>
  );
}
