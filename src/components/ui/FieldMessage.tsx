import { colors } from '../../theme';
import { Text } from './Text';

/** The line under a form control: its error, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string | null; hint?: string | null }) {
  if (error) {
    return (
      <Text variant="secondary" color={colors.error} role="alert">
        {error}
      </Text>
    );
  }
  return hint ? <Text variant="secondary">{hint}</Text> : null;
}
