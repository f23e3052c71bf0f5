import { AthletePicker } from '../../../components/athletes';
import { Button, Sheet } from '../../../components/ui';
import { useRecentOpponents } from '../../../hooks/useMatches';
import type { UserSummary } from '../../../models/user.model';

const RECENT_OPPONENT_COUNT = 5;

interface ParticipantPickerSheetProps {
  title: string;
  value: UserSummary[];
  excludedIds: string[];
  maxCount: number;
  onChange: (users: UserSummary[]) => void;
  /** Also runs once `maxCount` athletes are picked. */
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function ParticipantPickerSheet({
  title,
  onChange,
  onClose,
  ...pickerProps
}: ParticipantPickerSheetProps) {
  const recentOpponents = useRecentOpponents().data?.items.slice(0, RECENT_OPPONENT_COUNT) ?? [];
  const changeUsers = (users: UserSummary[]) => {
    onChange(users);
    if (users.length === pickerProps.maxCount) onClose();
  };
  return (
    <Sheet title={title} isOpen isTall onClose={onClose}>
      {pickerProps.value.length > 0 && <Button label="Done" isSmall onPress={onClose} />}
      <AthletePicker
        {...pickerProps}
        onChange={changeUsers}
        extraGroup={{ title: 'Recent opponents', users: recentOpponents.map(({ user }) => user) }}
      />
    </Sheet>
  );
}
