export * from './MapToggleButton';
export * from './RouteDrawing';
export * from './RouteMap';
