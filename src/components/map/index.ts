export * from './RouteDrawing';
export * from './RouteMap';
