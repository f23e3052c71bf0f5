import { IconButton } from '../ui';

interface MapToggleButtonProps {
  isMapShown: boolean;
  onChange: (isMapShown: boolean) => void;
}

/** Switches between a list and its map. The icon and the label name the view that a press opens. */
export function MapToggleButton({ isMapShown, onChange }: MapToggleButtonProps) {
  return (
    <IconButton
      icon={isMapShown ? 'list-outline' : 'map-outline'}
      label={isMapShown ? 'List' : 'Map'}
      onPress={() => onChange(!isMapShown)}
    />
  );
}
