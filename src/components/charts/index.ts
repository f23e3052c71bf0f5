export * from './BarChart';
export * from './LineChart';
