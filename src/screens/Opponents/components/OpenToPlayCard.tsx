import { ListCard, ToggleRow } from '../../../components/ui';

export function OpenToPlayCard({ value, onChange }: { value: boolean; onChange: (value: boolean) => void }) {
  return (
    <ListCard>
      <ToggleRow
        title="Open to play"
        subtitle="Suggests you to athletes near you, and shows them your level, rating and free times."
        value={value}
        onChange={onChange}
      />
    </ListCard>
  );
}
