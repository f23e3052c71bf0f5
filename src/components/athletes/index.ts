export * from './AthleteActionsSheet';
export * from './AthletePicker';
export * from './AthleteRow';
export * from './FollowButton';
