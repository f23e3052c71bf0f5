export * from './map';
export * from './sports';
export * from './tokens';
export * from './typography';
