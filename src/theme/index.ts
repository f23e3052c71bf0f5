export * from './sports';
export * from './tokens';
export * from './typography';
