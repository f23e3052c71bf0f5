import { LIMITS, type Sport } from '@outdo/domain';
import { Field, TextField } from '../../../components/ui';
import { VenuePicker } from '../../../components/venues/VenuePicker';
import type { LocationDraft } from '../../../components/matches/matchDraft';

interface LocationFieldsProps {
  sport: Sport;
  draft: LocationDraft;
  onChange: (changes: Partial<LocationDraft>) => void;
}

export function LocationFields({ sport, draft, onChange }: LocationFieldsProps) {
  return (
    <>
      <Field label="Where">
        <VenuePicker sport={sport} value={draft.venue} onChange={(venue) => onChange({ venue })} />
        <TextField
          label="Location"
          isLabelHidden
          placeholder={draft.venue ? 'Court or meeting point' : 'Or type a location'}
          value={draft.locationName}
          maxLength={LIMITS.titleLength}
          onChangeText={(locationName) => onChange({ locationName })}
        />
      </Field>
      <TextField
        label="Note"
        placeholder="Who brings the balls, what it costs…"
        multiline
        value={draft.note}
        maxLength={LIMITS.longTextLength}
        onChangeText={(note) => onChange({ note })}
      />
    </>
  );
}
