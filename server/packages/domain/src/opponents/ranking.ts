export const RANKING_METRICS = ['points', 'distance'] as const;
export type RankingMetric = (typeof RANKING_METRICS)[number];

export const RANKING_POINTS = { win: 3, draw: 1, loss: 0 } as const;
