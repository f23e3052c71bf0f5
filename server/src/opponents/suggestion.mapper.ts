import {
  classifyEvenness,
  type Competitor,
  FULL_AVAILABILITY_MASK,
  isActivitySport,
  isProvisionalRating,
  listSuggestionReasons,
} from '@outdo/domain';
import { DAY_MS } from '../common/clock';
import type { MediaUrls } from '../common/media-urls';
import { toUserSummary } from '../users/user.mapper';
import type { CandidateRow, CompetitorRow } from './candidate-reads.repository';
import type { MatchRecord, OpponentSearch, Suggestion } from './dto/opponent.dto';
import type { SuggestionDetailsRow } from './suggestion-details.repository';

interface SuggestionSources {
  search: OpponentSearch;
  viewer: CompetitorRow & Competitor;
  candidate: CandidateRow & Competitor;
  details: SuggestionDetailsRow;
  record: MatchRecord;
}

export function toCompetitor<Row extends CompetitorRow>(row: Row, now: Date): Row & Competitor {
  const inactiveDayCount =
    row.lastActiveAt && Math.floor((now.getTime() - row.lastActiveAt.getTime()) / DAY_MS);
  return { ...row, inactiveDayCount };
}

export function toSuggestion(sources: SuggestionSources, mediaUrls: MediaUrls): Suggestion {
  const { search, viewer, candidate, details, record } = sources;
  const { sport } = search;
  const sharedAvailabilityMask =
    viewer.availabilityMask &
    candidate.availabilityMask &
    (search.availabilityMask ?? FULL_AVAILABILITY_MASK);
  return {
    user: toUserSummary(details, mediaUrls),
    reasons: listSuggestionReasons({
      sport,
      viewer,
      candidate,
      sharedAvailabilityMask,
      hasRatedMatch: viewer.matchCount + candidate.matchCount > 0,
      hasAvailabilityFilter: search.availabilityMask !== undefined,
      followedOpponentCount: new Set(details.recentResults.flatMap((row) => row.followedOpponentIds ?? []))
        .size,
      commonFolloweeCount: details.commonFolloweeCount,
      cityName: details.cityName,
      cityDistanceM: candidate.cityDistanceM,
    }),
    level: candidate.level,
    cityName: details.cityName,
    evenness: classifyEvenness(sport, viewer, candidate),
    rating: candidate.rating,
    isRatingProvisional: isProvisionalRating(candidate),
    training: candidate.training,
    recentResults: details.recentResults.map(({ result }) => result),
    record,
    lastActiveAt: isActivitySport(sport) ? candidate.lastActiveAt : details.lastPlayedAt,
    sharedAvailabilityMask,
  };
}
