export * from './segment-matching';
export * from './segment-range';
