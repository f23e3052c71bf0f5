export * from './media';
export * from './reports';
