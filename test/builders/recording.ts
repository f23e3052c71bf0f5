import { offsetCoordinate } from '@outdo/domain';
import type { LocationFix } from '../../src/gateways/recording.gateways';
import type { FinishedActivity } from '../../src/store/uploadQueue.store';
import { LISBON } from './users';

export const START_TIME_MS = Date.parse('2026-06-10T08:00:00Z');

/** One fix a second from `startS` to `endS` inclusive, heading north at 5:00 /km. */
export function buildFixes(
  startS: number,
  endS: number,
  overrides: Partial<LocationFix> = {},
): LocationFix[] {
  return Array.from({ length: endS - startS + 1 }, (_, index) => ({
    ...offsetCoordinate(LISBON, ((startS + index) * 1000) / 300, 0),
    t: START_TIME_MS + (startS + index) * 1000,
    altM: 50,
    accuracyM: 5,
    ...overrides,
  }));
}

export function buildFinishedActivity(overrides: Partial<FinishedActivity> = {}): FinishedActivity {
  return {
    id: 'activity-1',
    sport: 'run',
    title: 'Morning run',
    visibility: 'public',
    source: 'phone',
    points: buildFixes(0, 300),
    pauses: [],
    ...overrides,
  };
}
