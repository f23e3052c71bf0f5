import type { Sport } from '@outdo/domain';
import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import styled from 'styled-components/native';
import { ApiError, ConnectionError } from '../../services/ApiError';
import { getErrorMessage } from '../../services/errorMessages';
import { colors, spacing, withOpacity } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName, SportIcon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

/** Below this window height, the outer rings would push the action out of the viewport. */
const MIN_HEIGHT_FOR_RINGS = 640;

const ORBIT_POSITIONS = [
  { left: 0, top: 22 },
  { right: -12, top: 52 },
  { left: 34, bottom: 0 },
];

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  color?: string;
  /** Up to three sports that circle the icon. */
  sports?: Sport[];
  /** For use inside a section of a screen. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  color = colors.accent,
  sports = [],
  isCompact,
  children,
}: EmptyStateProps) {
  const { height } = useWindowDimensions();
  const hasRings = !isCompact && height >= MIN_HEIGHT_FOR_RINGS;
  // Inside a section, a short window has room only for the text and the action.
  const isTextOnly = isCompact && height < MIN_HEIGHT_FOR_RINGS;
  const createRing = (size: number, borderOpacity: number, fillOpacity: number) => ({
    width: size,
    height: size,
    borderRadius: size / 2,
    borderColor: withOpacity(color, borderOpacity),
    backgroundColor: withOpacity(color, fillOpacity),
  });
  const core = (
    <Ring style={createRing(hasRings ? 80 : 56, 0, 0.16)}>
      <Icon name={icon} size={hasRings ? 36 : 26} color={color} />
    </Ring>
  );
  return (
    <Column
      align="center"
      justify="center"
      gap={spacing.lg}
      style={{ flexGrow: 1, padding: isTextOnly ? spacing.sm : spacing.xl }}
    >
      {hasRings ? (
        <Ring style={createRing(168, 0.14, 0.02)}>
          <Ring style={createRing(124, 0.28, 0.04)}>{core}</Ring>
          {sports.map((sport, index) => (
            <View key={sport} style={[{ position: 'absolute' }, ORBIT_POSITIONS[index]]}>
              <SportIcon sport={sport} size={26} />
            </View>
          ))}
        </Ring>
      ) : (
        !isTextOnly && core
      )}
      <Column gap={spacing.xs}>
        <Text variant={isCompact ? 'cardTitleSmall' : 'cardTitle'} align="center" role="heading">
          {title}
        </Text>
        <Text color={colors.textSecondary} align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} isSmall={isCompact} style={{ paddingHorizontal: spacing.xxl }} />}
      {children}
    </Column>
  );
}

export function ErrorState({
  error,
  onRetry,
  isCompact,
}: {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}) {
  const action = { label: 'Retry', icon: 'refresh', onPress: onRetry } as const;
  if (error instanceof ApiError && error.status === 404) {
    return (
      <EmptyState
        icon="eye-off-outline"
        color={colors.textSecondary}
        title="Not available"
        message="It was removed, or it isn't shared with you."
        isCompact={isCompact}
      />
    );
  }
  if (error instanceof ConnectionError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        color={colors.warning}
        title="Can't connect"
        message="Check your connection and try again."
        action={action}
        isCompact={isCompact}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      color={colors.error}
      title="That didn't load"
      message={getErrorMessage(error)}
      action={action}
      isCompact={isCompact}
    />
  );
}

const Ring = styled.View`
  align-items: center;
  justify-content: center;
  border-width: 1px;
`;
