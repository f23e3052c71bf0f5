import { activityEntities } from './activities/entities';
import { authEntities } from './auth/entities';
import { badgeEntities } from './badges/entities';
import { challengeEntities } from './challenges/entities';
import { cityEntities } from './cities/entities';
import { commonEntities } from './common/entities';
import { followEntities } from './follows/entities';
import { leaderboardEntities } from './leaderboards/entities';
import { matchEntities } from './matches/entities';
import { mediaEntities } from './media/entities';
import { messageEntities } from './messages/entities';
import { notificationEntities } from './notifications/entities';
import { opponentEntities } from './opponents/entities';
import { postEntities } from './posts/entities';
import { rankingEntities } from './rankings/entities';
import { ratingEntities } from './ratings/entities';
import { reportEntities } from './reports/entities';
import { segmentEntities } from './segments/entities';
import { statisticsEntities } from './statistics/entities';
import { userEntities } from './users/entities';
import { venueEntities } from './venues/entities';

export const entities = [
  ...activityEntities,
  ...authEntities,
  ...badgeEntities,
  ...challengeEntities,
  ...cityEntities,
  ...commonEntities,
  ...followEntities,
  ...leaderboardEntities,
  ...matchEntities,
  ...mediaEntities,
  ...messageEntities,
  ...notificationEntities,
  ...opponentEntities,
  ...postEntities,
  ...rankingEntities,
  ...ratingEntities,
  ...reportEntities,
  ...segmentEntities,
  ...statisticsEntities,
  ...userEntities,
  ...venueEntities,
];
