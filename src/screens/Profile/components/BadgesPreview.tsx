import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BadgeGrid, useBadgeColumnCount } from '../../../components/badges/BadgeGrid';
import { BadgeSheet } from '../../../components/badges/BadgeSheet';
import { CardsSkeleton, QueryView, Section } from '../../../components/ui';
import { useBadges } from '../../../hooks/useBadges';
import { type Badge, listStartedBadges, listUnlockedBadges } from '../../../models/badge.model';
import type { AthleteProfile } from '../../../models/user.model';

/** Returns the newest unlocked badges, then the closest locked ones, at least one of which is included. */
function pickPreviewBadges(badges: Badge[], athlete: AthleteProfile, count: number): Badge[] {
  const unlockedBadges = listUnlockedBadges(badges);
  const introductoryBadges = badges.filter(
    (badge) => badge.rule.threshold === 1 && athlete.sports.some(({ sport }) => sport === badge.sport),
  );
  const lockedBadges = [...listStartedBadges(badges), ...introductoryBadges, ...badges].filter(
    (badge) => !badge.isUnlocked,
  );
  return [...new Set([...unlockedBadges.slice(0, count - 1), ...lockedBadges, ...unlockedBadges])].slice(
    0,
    count,
  );
}

export function BadgesPreview({ athlete }: { athlete: AthleteProfile }) {
  const navigation = useNavigation();
  const badges = useBadges(athlete.id);
  const columnCount = useBadgeColumnCount();
  const [selectedBadge, setSelectedBadge] = useState<Badge>();
  const openBadgeList = () => navigation.dispatch(StackActions.push('BadgeList', { userId: athlete.id }));
  return (
    <QueryView query={badges} skeleton={<CardsSkeleton heights={[130]} />} isCompact>
      {({ items }) => (
        <Section
          title="Badges"
          action={{ label: `${listUnlockedBadges(items).length} of ${items.length}`, onPress: openBadgeList }}
        >
          <BadgeGrid badges={pickPreviewBadges(items, athlete, columnCount)} onSelect={setSelectedBadge} />
          <BadgeSheet badge={selectedBadge} onClose={() => setSelectedBadge(undefined)} />
        </Section>
      )}
    </QueryView>
  );
}
