import { Avatar, Card, Column, Icon, ListRow, Text } from '../../../components/ui';
import { colors, spacing } from '../../../theme';

const ILLUSTRATED_RIVAL = { id: 'rival', displayName: 'Rui Costa', avatarUrl: null };
const CARD_STYLE = { width: '88%', paddingHorizontal: spacing.lg, paddingVertical: spacing.xs } as const;

export function WelcomeIllustration() {
  return (
    <Column aria-hidden gap={spacing.xs}>
      <Card padding={0} style={[CARD_STYLE, { transform: [{ rotate: '-3deg' }] }]}>
        <ListRow
          leading={<Avatar user={ILLUSTRATED_RIVAL} />}
          title="Rui challenged you"
          subtitle="Fastest 5 km · 7 days"
          trailing={<Icon name="flash" color={colors.accent} />}
        />
      </Card>
      <Card padding={0} style={[CARD_STYLE, { alignSelf: 'flex-end', transform: [{ rotate: '2deg' }] }]}>
        <ListRow
          leading={<Icon name="trophy" size={30} color={colors.gold} />}
          title="You moved up to 3rd"
          subtitle="Tennis · Lisbon"
          trailing={
            <Text variant="caption" color={colors.success}>
              ▲ 4
            </Text>
          }
        />
      </Card>
    </Column>
  );
}
