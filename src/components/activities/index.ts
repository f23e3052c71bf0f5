export * from './ActivityAnalysis';
export * from './ActivityCharts';
export * from './ActivityMetrics';
export * from './ActivityRow';
export * from './BestEffortsCard';
export * from './SplitsCard';
