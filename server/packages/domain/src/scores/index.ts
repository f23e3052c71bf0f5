export * from './duration';
export * from './match-rules';
export * from './score';
export * from './set-formats';
