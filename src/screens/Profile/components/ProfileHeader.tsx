import { formatInteger, isActivitySport, SPORT_CATALOGUE, type Sport } from '@outdo/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Avatar, Column, Pill, Row, Text, Touchable } from '../../../components/ui';
import { useRatings } from '../../../hooks/useRatings';
import { useUserStatistics } from '../../../hooks/useUserStatistics';
import type { AthleteProfile } from '../../../models/user.model';
import { colors, heights, spacing, sportThemes } from '../../../theme';
import { formatRecentPace } from '../statisticsFormat';

const MAX_LARGE_NAME_LENGTH = 22;

export function ProfileHeader({ athlete }: { athlete: AthleteProfile }) {
  const { id, displayName, cityName, followerCount, followingCount } = athlete;
  return (
    <Column gap={spacing.md}>
      <Row gap={14}>
        <Avatar user={athlete} size={80} ringColor={colors.accent} />
        <Column flex={1} gap={2}>
          <Text
            variant={displayName.length > MAX_LARGE_NAME_LENGTH ? 'cardTitleSmall' : 'title'}
            role="heading"
          >
            {displayName}
          </Text>
          <Row isWrapping style={{ columnGap: spacing.sm }}>
            {cityName ? <Text variant="secondary">{cityName}</Text> : null}
            <Row gap={spacing.sm} isWrapping style={{ flexShrink: 1 }}>
              <FollowCount
                userId={id}
                relation="followers"
                count={followerCount}
                noun={followerCount === 1 ? 'follower' : 'followers'}
              />
              <FollowCount userId={id} relation="following" count={followingCount} noun="following" />
            </Row>
          </Row>
        </Column>
      </Row>
      <SportPills athlete={athlete} />
    </Column>
  );
}

interface FollowCountProps {
  userId: string;
  relation: 'followers' | 'following';
  count: number;
  noun: string;
}

function FollowCount({ userId, relation, count, noun }: FollowCountProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${count} ${noun}`}
      onPress={() => navigation.dispatch(StackActions.push('Follows', { userId, relation }))}
      style={{ minHeight: heights.touchTarget, marginVertical: -11, justifyContent: 'center' }}
    >
      <Text variant="secondary">
        <Text variant="secondaryStrong">{formatInteger(count)}</Text>
        {` ${noun}`}
      </Text>
    </Touchable>
  );
}

/** Each sport with its recent pace, or with its rating once a match has moved it. */
function SportPills({ athlete }: { athlete: AthleteProfile }) {
  const statistics = useUserStatistics(athlete.id).data;
  const ratings = useRatings(athlete.id).data?.items;
  const getDetail = (sport: Sport) => {
    const paceSPerKm = statistics?.findSport(sport)?.recentPaceSPerKm;
    if (isActivitySport(sport)) return paceSPerKm ? formatRecentPace(sport, paceSPerKm) : undefined;
    const rating = ratings?.find((candidate) => candidate.sport === sport && candidate.matchCount > 0);
    return rating && Math.round(rating.rating);
  };
  return (
    <Row isWrapping gap={6}>
      {athlete.sports.map(({ sport }) => (
        <Pill
          key={sport}
          sport={sport}
          color={sportThemes[sport].color}
          label={[SPORT_CATALOGUE[sport].label, getDetail(sport)].filter(Boolean).join(' · ')}
        />
      ))}
    </Row>
  );
}
