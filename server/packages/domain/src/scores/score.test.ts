import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { MatchFormat } from '../sports';
import { parseDuration } from './duration';
import { calculateTeamResults, findScoreError, type PeriodTable, type ScoreRules } from './score';
import { getSetRule, getSetStatus, SET_FORMAT_CATALOGUE, SET_FORMATS, type SetFormat } from './set-formats';

/** Parses "6-4 6-3" into one row per team. */
function parsePeriods(text: string): PeriodTable {
  const periods = text.split(' ').map((period) => period.split('-').map(Number));
  return [0, 1].map((teamIndex) => periods.map((period) => period[teamIndex] ?? 0));
}

function buildSetRules(setFormat: SetFormat = 'standard', maxSetCount = 3): ScoreRules {
  return { format: 'sets', setFormat, maxSetCount };
}

function buildRules(format: MatchFormat): ScoreRules {
  return { format, setFormat: null, maxSetCount: null };
}

function findCompletedError(rules: ScoreRules, text: string) {
  return findScoreError(rules, { periods: parsePeriods(text), outcome: 'completed' });
}

describe.each<[SetFormat, number, string, string]>([
  ['standard', 0, '6-0 6-4 7-5 7-6', '6-5 6-6 7-4 8-6 5-3'],
  ['matchTiebreak', 0, '6-4 7-6', '10-8'],
  ['matchTiebreak', 2, '10-0 10-8 12-10', '10-9 11-8 13-10 6-4'],
  ['proSet', 0, '8-6 9-7 9-8', '8-7 10-8'],
  ['shortSets', 0, '4-2 4-3', '5-3 4-4'],
  ['pointsTo21', 0, '21-19 22-20 30-29', '21-20 23-20 31-29'],
  ['pointsTo15', 0, '15-13 16-14 21-20', '15-14 17-14 22-20'],
  ['pointsTo11', 0, '11-9 12-10', '11-10 12-9 10-8'],
  ['pointsTo25', 0, '25-23 26-24', '25-24 27-24 15-13'],
  ['pointsTo25', 2, '15-13', '25-20'],
])('%s at set index %i', (setFormat, setIndex, validSets, invalidSets) => {
  function getStatus(set: string) {
    const [firstScore = 0, secondScore = 0] = parsePeriods(set).flat();
    return getSetStatus(getSetRule(setFormat, 3, setIndex), firstScore, secondScore);
  }

  it.each(validSets.split(' '))('accepts %s as complete', (set) => {
    expect(getStatus(set)).toBe('complete');
  });

  it.each(invalidSets.split(' '))('refuses %s as complete', (set) => {
    expect(getStatus(set)).not.toBe('complete');
  });
});

describe('a match in sets', () => {
  it.each([
    [1, '6-4'],
    [3, '6-4 6-3'],
    [5, '6-4 3-6 6-3 6-2'],
  ])('accepts a best of %i that ends %s', (maxSetCount, text) => {
    expect(findCompletedError(buildSetRules('standard', maxSetCount), text)).toBeUndefined();
  });

  it('names the set and the rule of an impossible score', () => {
    expect(findCompletedError(buildSetRules('pointsTo21'), '21-19 31-29')?.message).toBe(
      'Set 2 can’t end 31–29. First to 21 points, 2 clear, with one deciding point at 29–29.',
    );
  });

  it('refuses a set after the match was decided', () => {
    expect(findCompletedError(buildSetRules(), '6-4 6-3 6-2')).toMatchObject({
      code: 'extraSet',
      periodIndex: 2,
    });
  });

  it('refuses one set each as completed', () => {
    expect(findCompletedError(buildSetRules(), '3-6 7-5')?.code).toBe('undecided');
  });

  it('accepts one set each as unfinished', () => {
    expect(
      findScoreError(buildSetRules(), { periods: parsePeriods('3-6 7-5'), outcome: 'unfinished' }),
    ).toBeUndefined();
  });

  it('refuses a decided match as unfinished', () => {
    expect(
      findScoreError(buildSetRules(), { periods: parsePeriods('6-4 6-3'), outcome: 'unfinished' })?.code,
    ).toBe('alreadyDecided');
  });

  it('gives the match to the team with more sets and fewer games', () => {
    expect(
      calculateTeamResults(buildSetRules(), { periods: parsePeriods('7-6 0-6 7-6'), outcome: 'completed' }),
    ).toEqual(['win', 'loss']);
  });

  it('gives the match to the named winner when the leader retires', () => {
    const submission = { periods: parsePeriods('6-2 3-1'), outcome: 'retired', winnerTeamIndex: 1 } as const;

    expect(findScoreError(buildSetRules(), submission)).toBeUndefined();
    expect(calculateTeamResults(buildSetRules(), submission)).toEqual(['loss', 'win']);
  });

  it('refuses an unfinished set before the last one of a retirement', () => {
    expect(
      findScoreError(buildSetRules(), {
        periods: parsePeriods('3-1 6-2'),
        outcome: 'retired',
        winnerTeamIndex: 1,
      })?.code,
    ).toBe('unfinishedSet');
  });

  it.each([undefined, 2])('refuses a walkover with winnerTeamIndex %s', (winnerTeamIndex) => {
    expect(
      findScoreError(buildSetRules(), { periods: [[], []], outcome: 'walkover', winnerTeamIndex })?.code,
    ).toBe('missingWinner');
  });

  it('reaches a valid result with one winner from any sequence of rallies', () => {
    const rallyWinners = fc.infiniteStream(fc.noBias(fc.boolean()));
    fc.assert(
      fc.property(fc.constantFrom(...SET_FORMATS), rallyWinners, (setFormat, stream) => {
        const maxSetCount = Math.max(...SET_FORMAT_CATALOGUE[setFormat].maxSetCounts);
        const rules = buildSetRules(setFormat, maxSetCount);
        const periods: [number[], number[]] = [[], []];
        do {
          const rule = getSetRule(setFormat, maxSetCount, periods[0].length);
          const scores: [number, number] = [0, 0];
          while (getSetStatus(rule, ...scores) === 'inProgress') scores[stream.next().value ? 0 : 1]++;
          periods[0].push(scores[0]);
          periods[1].push(scores[1]);
        } while (findScoreError(rules, { periods, outcome: 'completed' })?.code === 'undecided');

        expect(findScoreError(rules, { periods, outcome: 'completed' })).toBeUndefined();
        expect(calculateTeamResults(rules, { periods, outcome: 'completed' }).sort()).toEqual([
          'loss',
          'win',
        ]);
      }),
      { seed: 4 },
    );
  });
});

describe('the other formats', () => {
  it.each<[MatchFormat, PeriodTable, string[]]>([
    ['goals', [[2], [2]], ['draw', 'draw']],
    [
      'goals',
      [
        [0, 3],
        [1, 1],
      ],
      ['win', 'loss'],
    ],
    ['points', [[78], [81]], ['loss', 'win']],
    [
      'rounds',
      [
        [10, 9, 10],
        [9, 10, 9],
      ],
      ['win', 'loss'],
    ],
    ['time', [[1530], [1498], []], ['loss', 'win', 'loss']],
    ['time', [[1500], [1600], [1500]], ['draw', 'loss', 'draw']],
    ['distance', [[5500], [5400]], ['win', 'loss']],
  ])('scores %s %j as %j', (format, periods, expectedResults) => {
    const submission = { periods, outcome: 'completed' } as const;

    expect(findScoreError(buildRules(format), submission)).toBeUndefined();
    expect(calculateTeamResults(buildRules(format), submission)).toEqual(expectedResults);
  });

  it.each<[MatchFormat, PeriodTable, string]>([
    ['points', [[80], [80]], 'draw'],
    ['goals', [[-1], [2]], 'invalidValue'],
    ['goals', [[1.5], [2]], 'invalidValue'],
    ['time', [[0], [1500]], 'invalidValue'],
    ['rounds', [[10, 9], [9]], 'missingScore'],
    ['distance', [[], []], 'missingScore'],
  ])('refuses %s %j with %s', (format, periods, expectedCode) => {
    expect(findScoreError(buildRules(format), { periods, outcome: 'completed' })?.code).toBe(expectedCode);
  });
});

describe('parseDuration', () => {
  it.each([
    ['25:30', 1530],
    ['1:05:30', 3930],
    [' 90:00 ', 5400],
  ])('parses %j as %i s', (text, expectedS) => {
    expect(parseDuration(text)).toBe(expectedS);
  });

  it.each(['', '25', '25:60', '1:75:00', '0:00', '-5:00', '25.30'])('returns null for %j', (text) => {
    expect(parseDuration(text)).toBeNull();
  });
});
