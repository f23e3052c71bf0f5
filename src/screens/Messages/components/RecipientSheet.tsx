import { AthletePicker } from '../../../components/athletes';
import { Sheet } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';

interface RecipientSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (userId: string) => void;
}

export function RecipientSheet({ isOpen, onClose, onSelect }: RecipientSheetProps) {
  const { userId } = useAccount();
  return (
    <Sheet title="New message" isTall isOpen={isOpen} onClose={onClose}>
      <AthletePicker
        value={[]}
        maxCount={1}
        excludedIds={[userId]}
        onChange={([recipient]) => {
          onClose();
          if (recipient) onSelect(recipient.id);
        }}
      />
    </Sheet>
  );
}
