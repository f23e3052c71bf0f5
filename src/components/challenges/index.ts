export * from './ActivityChallengeResults';
export * from './ChallengeAttachment';
export * from './ChallengeRow';
export * from './LiveChallengeProgress';
export * from './MatchChallengeRows';
