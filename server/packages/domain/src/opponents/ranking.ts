export const RANKING_METRICS = ['points', 'distance'] as const;
export type RankingMetric = (typeof RANKING_METRICS)[number];
