import { useState } from 'react';
import { Button, FormError, Sheet } from '../../../components/ui';
import { useMatchMutation } from '../../../hooks/useMatches';
import type { Match } from '../../../models/match.model';

import { DateField } from '../form/DateField';
import { useSuggestedDates } from '../../../hooks/useSuggestedDates';

/** Open for as long as it is mounted. */
export function ProposeTimeSheet({ match, onClose }: { match: Match; onClose: () => void }) {
  const suggestions = useSuggestedDates(match.organiserId ?? undefined);
  const dates = suggestions.dates.filter((date) => date.getTime() !== match.scheduledAt.getTime());
  const [pickedDate, setPickedDate] = useState<Date>();
  const date = pickedDate ?? dates[0] ?? match.scheduledAt;
  const isValid = date > suggestions.openedAt && date.getTime() !== match.scheduledAt.getTime();
  const propose = useMatchMutation((matches) => matches.proposeTime(match.id, date), {
    hasInlineError: true,
    onSuccess: onClose,
  });
  return (
    <Sheet title="Propose another time" isOpen onClose={onClose}>
      <DateField value={date} onChange={setPickedDate} suggestions={{ ...suggestions, dates }} />
      <FormError error={propose.error} />
      <Button
        label={isValid ? 'Propose this time' : 'Pick a different, future time'}
        isDisabled={!isValid}
        isLoading={propose.isPending}
        onPress={() => propose.mutate()}
      />
    </Sheet>
  );
}
