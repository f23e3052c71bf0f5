import { getNarrowerVisibility, VISIBILITIES, type Visibility } from '@outdo/domain';
import { useState } from 'react';
import { VISIBILITY_OPTIONS } from '../../../components/profile/VisibilityPicker';
import { Chip, Column, Notice, OptionRow, Sheet } from '../../../components/ui';
import { spacing } from '../../../theme';

const DESCRIPTIONS: Record<Visibility, string> = {
  public: "In your followers' feeds, and on your profile for any athlete.",
  followers: 'Only your followers can see it.',
  private: 'Only you can see it.',
};

interface AudiencePickerProps {
  value: Visibility;
  /** The attached activity's visibility, which the post cannot exceed. */
  widestValue: Visibility;
  onChange: (value: Visibility) => void;
}

export function AudiencePicker({ value, widestValue, onChange }: AudiencePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, icon } = VISIBILITY_OPTIONS[value];
  return (
    <>
      <Chip
        label={title}
        icon={icon}
        hasMenu
        accessibilityLabel={`Visibility: ${title}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Who can see this post?" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Column gap={spacing.sm} role="radiogroup" aria-label="Visibility">
          {VISIBILITIES.filter((option) => getNarrowerVisibility(option, widestValue) === option).map(
            (option) => (
              <OptionRow
                key={option}
                {...VISIBILITY_OPTIONS[option]}
                subtitle={DESCRIPTIONS[option]}
                isSelected={option === value}
                onPress={() => {
                  onChange(option);
                  setIsOpen(false);
                }}
              />
            ),
          )}
        </Column>
        {widestValue !== 'public' && <Notice message="A post can't reach more athletes than its activity." />}
      </Sheet>
    </>
  );
}
