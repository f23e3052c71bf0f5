import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card, CoverArt, useRefreshControl } from '../../../components/ui';
import { radii, spacing } from '../../../theme';
import { SuggestionActions, type SuggestionActionsProps } from './SuggestionActions';
import { COVER_HEIGHT, SuggestionCard } from './SuggestionCard';
import { SwipeableCard, type SwipeableCardHandle } from './SwipeableCard';

const NEXT_CARD_OFFSET = 8;

interface SuggestionCardStackProps extends SuggestionActionsProps {
  hasNextCard: boolean;
  onRefresh: () => Promise<unknown>;
}

/** The top suggestion, over the edge of the next one. The buttons play the same motion as a swipe. */
export function SuggestionCardStack({
  sport,
  suggestion,
  hasNextCard,
  onSkip,
  onInvite,
  onRefresh,
}: SuggestionCardStackProps) {
  const cardRef = useRef<SwipeableCardHandle>(null);
  return (
    <>
      <ScrollView
        refreshControl={useRefreshControl(onRefresh)}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {hasNextCard && (
          <Card style={styles.nextCard}>
            <CoverArt sport={sport} height={COVER_HEIGHT} />
          </Card>
        )}
        <SwipeableCard
          key={suggestion.user.id}
          ref={cardRef}
          onSwipe={(direction) => (direction === 'left' ? onSkip() : onInvite())}
        >
          <SuggestionCard sport={sport} suggestion={suggestion} />
        </SwipeableCard>
      </ScrollView>
      <View style={styles.actions}>
        <SuggestionActions
          sport={sport}
          suggestion={suggestion}
          onSkip={() => cardRef.current?.swipeOut('left')}
          onInvite={() => cardRef.current?.swipeOut('right')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: NEXT_CARD_OFFSET,
  },
  nextCard: {
    position: 'absolute',
    top: spacing.xl,
    bottom: 0,
    left: 2 * spacing.gutter,
    right: 2 * spacing.gutter,
    borderRadius: radii.largeCard,
  },
  actions: { paddingHorizontal: spacing.gutter, paddingTop: 10 },
});
