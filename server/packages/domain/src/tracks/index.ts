export * from './analysis';
export * from './best-efforts';
export * from './hidden-zones';
export * from './samples';
export * from './track';
export * from './track-calculator';
