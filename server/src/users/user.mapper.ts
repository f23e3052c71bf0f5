import type { MediaUrls } from '../common/media-urls';
import type { Athlete, UserSummary } from './dto/user.dto';
import type { AthleteRow, UserSummaryRow } from './user.sql';

export function toUserSummary(row: UserSummaryRow, mediaUrls: MediaUrls): UserSummary {
  return {
    id: row.id,
    displayName: row.displayName,
    avatarUrl: row.avatarMediaId && mediaUrls.createUrl(row.avatarMediaId, 'thumbnail'),
  };
}

export function toAthlete(row: AthleteRow, mediaUrls: MediaUrls): Athlete {
  return {
    ...toUserSummary(row, mediaUrls),
    cityName: row.cityName,
    sports: row.sports,
    followState: row.followState,
  };
}
