export * from './AcceptInvitationButton';
export * from './Lineup';
export * from './MatchPills';
export * from './MatchRow';
export * from './PublicMatchCard';
export * from './Scoreboard';
export * from './TeamAvatar';
export * from './useJoinMatch';
