export * from './availability';
export * from './ranking';
export * from './rating';
export * from './suggestion-order';
export * from './suggestion-reasons';
