export * from './descriptions';
export * from './invite-code';
export * from './rules';
export * from './typed-distance';
export * from './values';
export * from './window';
