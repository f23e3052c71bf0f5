import { LIMITS, type ReportReason, type ReportTargetType } from '@outdo/domain';
import { useState } from 'react';
import { useToast } from '../../hooks/useAppContext';
import { useCreateReport } from '../../hooks/useReports';
import { spacing } from '../../theme';
import { Button, Column, FormError, OptionRow, Sheet, Text, TextField } from '../ui';

const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or a scam',
  harassment: 'Harassment or hate',
  inappropriate: 'Nudity or violence',
  cheating: 'Cheating or a fake result',
  other: 'Something else',
};

const REASONS_BY_TARGET: Record<ReportTargetType, ReportReason[]> = {
  post: ['spam', 'harassment', 'inappropriate', 'cheating', 'other'],
  comment: ['spam', 'harassment', 'other'],
  activity: ['cheating', 'spam', 'harassment', 'other'],
  athlete: ['harassment', 'spam', 'cheating', 'inappropriate', 'other'],
};

interface ReportSheetProps {
  targetType: ReportTargetType;
  targetId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function ReportSheet({ isOpen, ...props }: ReportSheetProps) {
  return (
    <Sheet title={`Report ${props.targetType}`} isOpen={isOpen} onClose={props.onClose}>
      <ReportForm {...props} />
    </Sheet>
  );
}

function ReportForm({ targetType, targetId, onClose }: Omit<ReportSheetProps, 'isOpen'>) {
  const showToast = useToast();
  const createReport = useCreateReport();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState('');

  const sendReport = () => {
    if (!reason) return;
    const onSuccess = () => {
      onClose();
      showToast({ message: "Thanks. We'll review your report.", tone: 'success' });
    };
    createReport.mutate({ targetType, targetId, reason, note }, { onSuccess });
  };

  return (
    <>
      <Text variant="secondary">{"What's wrong? They won't know who reported it."}</Text>
      <Column gap={spacing.sm} role="radiogroup" aria-label="Reason">
        {REASONS_BY_TARGET[targetType].map((option) => (
          <OptionRow
            key={option}
            title={REASON_LABELS[option]}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Column>
      <TextField
        label="Details (optional)"
        value={note}
        onChangeText={setNote}
        maxLength={LIMITS.commentLength}
      />
      <FormError error={createReport.error} />
      <Button
        label={reason ? 'Send report' : 'Choose a reason'}
        isDisabled={!reason}
        isLoading={createReport.isPending}
        onPress={sendReport}
      />
    </>
  );
}
