import { SPORT_CATALOGUE, type Sport } from '@outdo/domain';
import { BadgeArt, getBadgeColor } from '../../components/badges/BadgeArt';
import { BadgeGrid } from '../../components/badges/BadgeGrid';
import { BadgeSheet } from '../../components/badges/BadgeSheet';
import {
  Card,
  CardsSkeleton,
  Column,
  Divider,
  Header,
  Icon,
  Pill,
  ProgressBar,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Spacer,
  SportIcon,
  Stat,
  Text,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useBadges } from '../../hooks/useBadges';
import { useAthleteProfile } from '../../hooks/useUsers';
import { type Badge, listStartedBadges, listUnlockedBadges } from '../../models/badge.model';
import type { ScreenProps } from '../../routes';
import { colors, spacing } from '../../theme';

export function BadgeListScreen({ navigation, route }: ScreenProps<'BadgeList'>) {
  const { userId, badgeId } = route.params;
  const badges = useBadges(userId);
  const athlete = useAthleteProfile(userId).data;
  const isOwn = useAccount().userId === userId;
  const selectBadge = (badge?: Badge) => navigation.setParams({ badgeId: badge?.id });
  const athleteSports = athlete?.sports.map(({ sport }) => sport) ?? [];

  return (
    <Screen header={<Header title={isOwn || !athlete ? 'Badges' : `${athlete.firstName}'s badges`} />}>
      <ScrollContent gap={spacing.xl} onRefresh={badges.refetch}>
        <QueryView query={badges} skeleton={<CardsSkeleton heights={[170, 230, 130]} />}>
          {({ items }) => (
            <>
              <BadgeSummary badges={items} />
              {groupBadges(items, athleteSports).map((group) => (
                <BadgeSection key={group.title} {...group} onSelect={selectBadge} />
              ))}
              <GlobalAchievementsCard />
              <BadgeSheet badge={items.find(({ id }) => id === badgeId)} onClose={() => selectBadge()} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function BadgeSummary({ badges }: { badges: Badge[] }) {
  const unlockedCount = listUnlockedBadges(badges).length;
  const nextBadge = listStartedBadges(badges)[0];
  return (
    <Card gap={spacing.md}>
      <Stat variant="hero" value={unlockedCount} unit={`of ${badges.length} unlocked`} />
      <ProgressBar label="Badges unlocked" fraction={unlockedCount / badges.length} />
      {unlockedCount === 0 && (
        <Text variant="secondary">The first run, ride or confirmed match unlocks the first one.</Text>
      )}
      {nextBadge && (
        <>
          <Divider />
          <Row gap={spacing.md}>
            <BadgeArt badge={nextBadge} isUnlocked={false} size={56} />
            <Column flex={1}>
              <Text variant="label" color={getBadgeColor(nextBadge)}>
                Next up
              </Text>
              <Text variant="bodyStrong">{nextBadge.description}</Text>
              <Text variant="secondary">{nextBadge.progressText}</Text>
            </Column>
          </Row>
        </>
      )}
    </Card>
  );
}

interface BadgeGroup {
  title: string;
  sport?: Sport;
  badges: Badge[];
}

/** One group for each sport on the profile or with progress, then one for all other sports. */
function groupBadges(badges: Badge[], athleteSports: Sport[]): BadgeGroup[] {
  const startedSports = badges.filter(({ progress }) => progress > 0).map(({ sport }) => sport);
  const sports = [...new Set([...athleteSports, ...startedSports])];
  return [
    ...sports.map((sport) => ({
      title: SPORT_CATALOGUE[sport].label,
      sport,
      badges: badges.filter((badge) => badge.sport === sport),
    })),
    { title: 'More sports', badges: badges.filter(({ sport }) => !sports.includes(sport)) },
  ].filter((group) => group.badges.length > 0);
}

function BadgeSection({ title, sport, badges, onSelect }: BadgeGroup & { onSelect: (badge: Badge) => void }) {
  return (
    <Column gap={spacing.md}>
      <Row gap={spacing.sm}>
        {sport && <SportIcon sport={sport} />}
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Spacer />
        <Text variant="secondary">{`${listUnlockedBadges(badges).length} of ${badges.length}`}</Text>
      </Row>
      <BadgeGrid badges={badges} onSelect={onSelect} />
    </Column>
  );
}

function GlobalAchievementsCard() {
  return (
    <Card gap={spacing.sm} style={{ borderStyle: 'dashed' }}>
      <Row gap={spacing.sm} isWrapping>
        <Icon name="earth" color={colors.gold} />
        <Text variant="section" role="heading">
          Global achievements
        </Text>
        <Pill label="Coming later" color={colors.gold} />
      </Row>
      <Text variant="secondary">Honours for topping a ranking or winning a competition.</Text>
    </Card>
  );
}
