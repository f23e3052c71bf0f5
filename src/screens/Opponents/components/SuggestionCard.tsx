import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  Column,
  CoverArt,
  Divider,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
  Touchable,
} from '../../../components/ui';
import { useOpenAthlete } from '../../../hooks/useOpenAthlete';
import { useScreenSize } from '../../../hooks/useScreenSize';
import { heights, radii, spacing, sportThemes } from '../../../theme';
import { describeSuggestion } from '../suggestionText';
import type { SuggestionProps } from './SuggestionActions';
import { EvennessPill, SuggestionReasons, SuggestionStats } from './SuggestionFacts';

export const COVER_HEIGHT = 240;
/** A longer name would wrap in the largest type. */
const MAX_SHORT_NAME_LENGTH = 18;

export function SuggestionCard(props: SuggestionProps) {
  const { sport, suggestion } = props;
  const { user } = suggestion;
  const openAthlete = useOpenAthlete();
  const isCompact = useScreenSize().isShort;
  const [shortNameVariant, longNameVariant] = isCompact
    ? (['cardTitle', 'cardTitleSmall'] as const)
    : (['hero', 'cardTitle'] as const);

  return (
    <Card
      testID="suggestion-card"
      padding={isCompact ? 14 : 20}
      gap={isCompact ? spacing.sm : 14}
      style={styles.card}
    >
      <CoverArt sport={sport} height={isCompact ? COVER_HEIGHT / 2 : COVER_HEIGHT} />
      <Touchable
        aria-label={`Open the profile of ${user.displayName}`}
        onPress={() => openAthlete(user.id)}
        style={isCompact ? styles.compactIdentity : styles.identity}
      >
        <Row justify="space-between" align="flex-start">
          <Avatar user={user} size={isCompact ? 52 : 88} ringColor={sportThemes[sport].color} />
          {!isCompact && <EvennessPill {...props} />}
        </Row>
        <Column style={{ flexShrink: 1 }}>
          <Text
            variant={user.displayName.length > MAX_SHORT_NAME_LENGTH ? longNameVariant : shortNameVariant}
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {user.displayName}
          </Text>
          <Text variant="secondary">{describeSuggestion(sport, suggestion)}</Text>
        </Column>
      </Touchable>
      <SuggestionStats {...props} isCompact={isCompact} />
      <Divider />
      <SuggestionReasons {...props} isCompact={isCompact} />
    </Card>
  );
}

export function SuggestionCardSkeleton() {
  const { isShort } = useScreenSize();
  const avatarSize = isShort ? 52 : 96;
  return (
    <Skeleton>
      <Card padding={20} gap={isShort ? spacing.sm : 20} style={styles.card}>
        <SkeletonBlock width={avatarSize} height={avatarSize} radius={radii.full} />
        <SkeletonBlock width="55%" height={34} radius={radii.control} />
        {!isShort && (
          <Row justify="space-between">
            {[0, 1, 2].map((index) => (
              <SkeletonBlock key={index} width="28%" height={46} radius={radii.control} />
            ))}
          </Row>
        )}
        {(['70%', '85%', '60%'] as const).map((width) => (
          <SkeletonBlock key={width} width={width} height={18} />
        ))}
      </Card>
      <SkeletonBlock height={heights.button} radius={radii.control} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.largeCard },
  identity: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  compactIdentity: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
