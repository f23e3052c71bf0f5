import { useState } from 'react';
import { AthletePicker } from '../../../components/athletes';
import { Button, Sheet } from '../../../components/ui';
import { useRecentOpponents } from '../../../hooks/useMatches';
import type { UserSummary } from '../../../models/user.model';

interface ParticipantPickerSheetProps {
  title: string;
  initialUsers?: UserSummary[];
  excludedIds: string[];
  maxCount: number;
  /** Runs with the selection once it is complete, or when the sheet is closed. */
  onDone: (users: UserSummary[]) => void;
}

/** Open for as long as it is mounted. */
export function ParticipantPickerSheet({
  title,
  initialUsers = [],
  excludedIds,
  maxCount,
  onDone,
}: ParticipantPickerSheetProps) {
  const [users, setUsers] = useState(initialUsers);
  const recentUsers =
    useRecentOpponents()
      .data?.items.slice(0, 5)
      .map(({ user }) => user) ?? [];
  const changeUsers = (nextUsers: UserSummary[]) =>
    nextUsers.length === maxCount ? onDone(nextUsers) : setUsers(nextUsers);
  return (
    <Sheet title={title} isOpen isTall onClose={() => onDone(users)}>
      {users.length > 0 && <Button label="Done" isSmall onPress={() => onDone(users)} />}
      <AthletePicker
        value={users}
        onChange={changeUsers}
        excludedIds={excludedIds}
        maxCount={maxCount}
        extraGroup={{ title: 'Recent opponents', users: recentUsers }}
      />
    </Sheet>
  );
}
