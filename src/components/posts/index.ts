export * from './PostCard';
export * from './PostsSkeleton';
export * from './ReportSheet';
