export * from './MatchRatingRow';
