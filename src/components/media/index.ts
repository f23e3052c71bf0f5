export * from './MediaGrid';
export * from './MediaThumbnail';
export * from './MediaViewer';
