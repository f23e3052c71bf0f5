import { createContext, useContext } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** What the banner adds, such as "1 run waiting to sync". */
export const OfflineDetailContext = createContext<string | null>(null);

export function OfflineBanner() {
  const detail = useContext(OfflineDetailContext);
  if (useIsOnline()) return null;
  return (
    <Row
      role="status"
      gap={spacing.sm}
      justify="center"
      style={{ padding: spacing.sm, marginBottom: spacing.sm, backgroundColor: colors.warningSurface }}
    >
      <Icon name="cloud-offline-outline" size={16} color={colors.warning} />
      <Text variant="secondaryStrong" color={colors.warning}>
        {detail ? `You're offline · ${detail}` : "You're offline"}
      </Text>
    </Row>
  );
}
