import type { ReactNode } from 'react';
import { ConnectionError } from '../../services/ApiError';
import { getErrorMessage } from '../../services/errorMessages';
import { colors, radii, spacing, withOpacity } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  icon?: IconName;
  color?: string;
  action?: ReactNode;
}

/** An explanation or warning inside a screen's content. */
export function Notice({
  message,
  icon = 'information-circle-outline',
  color = colors.textSecondary,
  action,
}: NoticeProps) {
  return (
    <Row
      gap={10}
      role={color === colors.error ? 'alert' : undefined}
      style={{ padding: spacing.md, borderRadius: radii.control, backgroundColor: withOpacity(color, 0.12) }}
    >
      <Icon name={icon} color={color} />
      <Text variant="secondary" color={colors.text} style={{ flex: 1 }}>
        {message}
      </Text>
      {action}
    </Row>
  );
}

/** Shows why a form's request failed, with Retry when the server could not be reached. */
export function FormError({ error, onRetry }: { error: Error | null; onRetry?: () => void }) {
  if (!error) return null;
  const canRetry = onRetry && error instanceof ConnectionError;
  return (
    <Notice
      message={getErrorMessage(error)}
      icon="alert-circle"
      color={colors.error}
      action={canRetry && <Button label="Retry" variant="secondary" isSmall onPress={() => onRetry()} />}
    />
  );
}
