export { DAY_MS, HOUR_MS, MINUTE_MS } from '@outdo/domain';

export interface Clock {
  getCurrentDate(): Date;
}

export const systemClock: Clock = { getCurrentDate: () => new Date() };

export function addMilliseconds(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}
