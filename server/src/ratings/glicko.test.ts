import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createInitialRating, rateGames, rateMatch } from './glicko';

const ratingArbitrary = fc.record({
  rating: fc.integer({ min: 600, max: 2600 }),
  deviation: fc.integer({ min: 40, max: 350 }),
  volatility: fc.constant(0.06),
});

it("reproduces the worked example of Glickman's paper", () => {
  const rated = rateGames({ rating: 1500, deviation: 200, volatility: 0.06 }, [
    { opponent: { rating: 1400, deviation: 30 }, result: 'win' },
    { opponent: { rating: 1550, deviation: 100 }, result: 'loss' },
    { opponent: { rating: 1700, deviation: 300 }, result: 'loss' },
  ]);

  expect(Math.abs(rated.rating - 1464.06)).toBeLessThanOrEqual(0.02);
  expect(rated.deviation).toBeCloseTo(151.52, 2);
});

it('raises the rating for a win and lowers it for a loss', () => {
  fc.assert(
    fc.property(ratingArbitrary, ratingArbitrary, (player, opponent) => {
      const teams = { ownTeam: [player], opposingTeam: [opponent] };
      expect(rateMatch(player, { ...teams, result: 'win' }).rating).toBeGreaterThan(player.rating);
      expect(rateMatch(player, { ...teams, result: 'loss' }).rating).toBeLessThan(player.rating);
    }),
    { seed: 1 },
  );
});

it('moves nobody after a draw between teams with equal averages', () => {
  const [beginner, intermediate, advanced] = [
    createInitialRating('beginner'),
    createInitialRating('intermediate'),
    createInitialRating('advanced'),
  ];

  const rated = rateMatch(beginner, {
    ownTeam: [beginner, advanced],
    opposingTeam: [intermediate, intermediate],
    result: 'draw',
  });

  expect(rated.rating).toBeCloseTo(beginner.rating);
});
