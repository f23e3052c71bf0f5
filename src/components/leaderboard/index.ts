export * from './Leaderboard';
export * from './LeaderboardRow';
export * from './Podium';
