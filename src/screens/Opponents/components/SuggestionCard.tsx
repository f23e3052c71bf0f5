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
import { heights, radii, spacing, sportThemes } from '../../../theme';
import { describeSuggestion } from '../suggestionText';
import { useIsShortScreen } from '../useIsShortScreen';
import type { SuggestionProps } from './SuggestionActions';
import { EvennessPill, SuggestionReasons, SuggestionStats } from './SuggestionFacts';

export const COVER_HEIGHT = 240;
/** A longer name would wrap in the largest type. */
const MAX_SHORT_NAME_LENGTH = 18;

export function SuggestionCard(props: SuggestionProps) {
  const { sport, suggestion } = props;
  const { user } = suggestion;
  const openAthlete = useOpenAthlete();
  const isCompact = useIsShortScreen();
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
  return (
    <Skeleton>
      <SkeletonBlock height={useIsShortScreen() ? 230 : 410} radius={radii.deckCard} />
      <SkeletonBlock height={heights.button} radius={radii.control} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radii.deckCard },
  identity: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  compactIdentity: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
