import { VISIBILITIES, type Visibility } from '@outdo/domain';
import { spacing } from '../../theme';
import { Column, type IconName, OptionRow } from '../ui';

export const VISIBILITY_OPTIONS: Record<Visibility, { title: string; icon: IconName; subtitle: string }> = {
  public: {
    title: 'Public',
    icon: 'earth',
    subtitle: 'Any athlete can see it. Counts in every challenge and ranking.',
  },
  followers: {
    title: 'Followers',
    icon: 'people',
    subtitle: 'Only your followers can see it. Counts in invite-only challenges.',
  },
  private: {
    title: 'Private',
    icon: 'lock-closed',
    subtitle: 'Only you can see it. Counts for your own stats and badges.',
  },
};

export function VisibilityPicker({
  value,
  onChange,
}: {
  value: Visibility | null;
  onChange: (value: Visibility) => void;
}) {
  return (
    <Column gap={spacing.sm} role="radiogroup" aria-label="Visibility">
      {VISIBILITIES.map((visibility) => (
        <OptionRow
          key={visibility}
          {...VISIBILITY_OPTIONS[visibility]}
          isSelected={visibility === value}
          onPress={() => onChange(visibility)}
        />
      ))}
    </Column>
  );
}
