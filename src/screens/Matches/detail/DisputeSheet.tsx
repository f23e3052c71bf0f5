import { MATCH_LIMITS } from '@outdo/domain';
import { useState } from 'react';
import { Button, Chip, ChipGroup, FormError, Sheet, TextField } from '../../../components/ui';
import { useMatchMutation } from '../../../hooks/useMatches';
import type { Match } from '../../../models/match.model';

const COMMON_REASONS = ['The sides are swapped', 'A number is wrong', 'We didn’t finish'];

interface DisputeSheetProps {
  match: Match;
  isOpen: boolean;
  onClose: () => void;
  onDeny: () => void;
}

/** The typed reason survives closing and reopening the sheet. */
export function DisputeSheet({ match, isOpen, onClose, onDeny }: DisputeSheetProps) {
  const [reason, setReason] = useState('');
  const dispute = useMatchMutation((matches) => matches.disputeResult(match.id, reason), {
    hasInlineError: true,
    onSuccess: onClose,
  });
  return (
    <Sheet title="What’s wrong with it?" isOpen={isOpen} onClose={onClose}>
      <ChipGroup>
        {COMMON_REASONS.map((text) => (
          <Chip key={text} label={text} isSelected={reason === text} onPress={() => setReason(text)} />
        ))}
      </ChipGroup>
      <TextField
        label="Reason"
        placeholder="Say what the score should be"
        hint={`Nothing counts until it is corrected. After ${MATCH_LIMITS.disputeExpiryDays} days the match is cancelled.`}
        multiline
        maxLength={MATCH_LIMITS.disputeReasonLength}
        value={reason}
        onChangeText={setReason}
      />
      <FormError error={dispute.error} />
      <Button label="Dispute score" isLoading={dispute.isPending} onPress={() => dispute.mutate()} />
      {match.allowsAction('deny') && (
        <Button
          label="I didn’t play this"
          variant="destructive"
          onPress={() => {
            onClose();
            onDeny();
          }}
        />
      )}
    </Sheet>
  );
}
