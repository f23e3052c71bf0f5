import { VENUE_LIMITS } from '@outdo/domain';
import { useState } from 'react';
import { Button, Chip, ChipGroup, FormError, Sheet, Text, TextField } from '../../../components/ui';
import { colors } from '../../../theme';

const COMMON_REASONS = ['Bad weather', 'Maintenance', 'Private event'];

interface ReasonSheetProps {
  title: string;
  message: string;
  submitLabel: string;
  request: { isPending: boolean; error: Error | null };
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

/** Asks a manager for the reason that athletes receive. Open for as long as it is mounted. */
export function ReasonSheet({ title, message, submitLabel, request, onSubmit, onClose }: ReasonSheetProps) {
  const [text, setText] = useState('');
  const reason = text.trim();
  return (
    <Sheet title={title} isOpen onClose={onClose}>
      <Text color={colors.textSecondary}>{message}</Text>
      <TextField
        label="Reason"
        value={text}
        onChangeText={setText}
        maxLength={VENUE_LIMITS.reasonLength}
        placeholder="What happened?"
      />
      <ChipGroup>
        {COMMON_REASONS.map((label) => (
          <Chip key={label} label={label} isSelected={reason === label} onPress={() => setText(label)} />
        ))}
      </ChipGroup>
      <FormError error={request.error} />
      <Button
        label={reason ? submitLabel : 'Give a reason'}
        variant="destructive"
        isDisabled={!reason}
        isLoading={request.isPending}
        onPress={() => onSubmit(reason)}
      />
    </Sheet>
  );
}
