import {
  INITIAL_DEVIATION,
  type Level,
  LEVEL_RATINGS,
  type MatchResult,
  type RatingEstimate,
} from '@outdo/domain';
import rate from 'glicko2-lite';

const INITIAL_VOLATILITY = 0.06;
const TAU = 0.5;
const GAME_SCORES: Record<MatchResult, number> = { win: 1, draw: 0.5, loss: 0 };

export interface GlickoRating extends RatingEstimate {
  volatility: number;
}

export function createInitialRating(level: Level): GlickoRating {
  return { rating: LEVEL_RATINGS[level], deviation: INITIAL_DEVIATION, volatility: INITIAL_VOLATILITY };
}

/** Returns the player's rating after one Glicko-2 rating period that holds `games`. */
export function rateGames(
  player: GlickoRating,
  games: { opponent: RatingEstimate; result: MatchResult }[],
): GlickoRating {
  const { rating, rd, vol } = rate(
    player.rating,
    player.deviation,
    player.volatility,
    games.map(({ opponent, result }) => [opponent.rating, opponent.deviation, GAME_SCORES[result]]),
    { tau: TAU },
  );
  return { rating, deviation: Math.min(rd, INITIAL_DEVIATION), volatility: vol };
}

/**
 * Returns the player's rating after one match. The expected result comes from the two teams' averages,
 * and the size of the step from the player's own deviation.
 *
 * @param match `ownTeam` includes the player.
 */
export function rateMatch(
  player: GlickoRating,
  match: { ownTeam: RatingEstimate[]; opposingTeam: RatingEstimate[]; result: MatchResult },
): GlickoRating {
  const ownAverage = calculateTeamAverage(match.ownTeam).rating;
  const opponent = calculateTeamAverage(match.opposingTeam);
  const rated = rateGames({ ...player, rating: ownAverage }, [{ opponent, result: match.result }]);
  return { ...rated, rating: player.rating + rated.rating - ownAverage };
}

function calculateTeamAverage(team: RatingEstimate[]): RatingEstimate {
  return {
    rating: team.reduce((sum, { rating }) => sum + rating, 0) / team.length,
    deviation: team.reduce((sum, { deviation }) => sum + deviation, 0) / team.length,
  };
}
