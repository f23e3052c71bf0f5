export * from './ComparisonBar';
export * from './MatchRatingRow';
export * from './resultColors';
export * from './ResultBadge';
export * from './SportChip';
