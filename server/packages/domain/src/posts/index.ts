export * from './attachments';
export * from './media';
export * from './reports';
