import { randomUUID } from 'node:crypto';
import {
  calculateDistance,
  interpolateCoordinate,
  interpolateNumber,
  offsetCoordinate,
  type TrackPoint,
} from '@outdo/domain';
import type { ActivityDto, ActivityUpload } from '../../src/activities/dto/activity.dto';
import type { Random } from '../random';
import type { DemoContext } from './demo-context';
import { DEMO_ROUTES, type DemoRouteName, type DemoWaypoint } from './demo-routes';

const FIX_SPACING_M = { run: 45, ride: 110 };
const DEFAULT_SPEEDS_MPS = { run: 3.2, ride: 7 };
/** The share of the speed that each 1% of gradient costs. */
const GRADIENT_COSTS = { run: 0.018, ride: 0.06 };

export interface DemoActivityOptions extends Partial<
  Pick<ActivityUpload, 'title' | 'notes' | 'visibility' | 'source'>
> {
  routeName: DemoRouteName;
  startedAt: Date;
  /** The speed on flat ground. */
  speedMps?: number;
}

/** Returns sparse fixes along a route, slower uphill, with a drifting pace and a little GPS noise. */
function buildRoutePoints(
  random: Random,
  { routeName, startedAt, speedMps }: DemoActivityOptions,
): TrackPoint[] {
  const { sport, waypoints } = DEMO_ROUTES[routeName];
  const toPoint = ([lat, lon, altM]: DemoWaypoint) => ({ lat, lon, altM });
  const phase = random.getFloat(0, 100);
  const points: TrackPoint[] = [];
  let t = startedAt.getTime();

  waypoints.slice(1).forEach((waypoint, index) => {
    const from = toPoint(waypoints[index] ?? waypoint);
    const to = toPoint(waypoint);
    const legM = calculateDistance(from, to);
    const fixCount = Math.ceil(legM / FIX_SPACING_M[sport]);
    const gradientFactor = 1 - (GRADIENT_COSTS[sport] * 100 * (to.altM - from.altM)) / legM;
    const legSpeedMps =
      (speedMps ?? DEFAULT_SPEEDS_MPS[sport]) * Math.min(1.3, Math.max(0.5, gradientFactor));
    for (let fixIndex = 0; fixIndex < fixCount; fixIndex++) {
      const wave = phase + points.length;
      const position = interpolateCoordinate(from, to, fixIndex / fixCount);
      const altM = interpolateNumber(from.altM, to.altM, fixIndex / fixCount) + 0.6 * Math.sin(wave / 3);
      points.push({
        ...offsetCoordinate(position, 2 * Math.sin(wave * 1.7), 2 * Math.cos(wave * 2.3)),
        altM,
        t,
      });
      const drift = 1 + 0.03 * Math.sin(wave / 11) + 0.02 * Math.sin(wave / 2.3);
      t += Math.round((1000 * legM) / fixCount / (legSpeedMps * drift));
    }
  });
  return points;
}

/** Uploads a public activity along a route in Lisbon, with the server clock at its end. */
export async function uploadDemoActivity(
  { modules, random, runAt }: Pick<DemoContext, 'modules' | 'random' | 'runAt'>,
  userId: string,
  options: DemoActivityOptions,
): Promise<ActivityDto> {
  const { sport, titles } = DEMO_ROUTES[options.routeName];
  const { title = random.pickItem(titles), visibility = 'public', source = 'phone', notes } = options;
  const points = buildRoutePoints(random, options);
  const upload = { id: randomUUID(), sport, title, notes, visibility, source, points, pauses: [] };
  const endedAt = new Date(points.at(-1)?.t ?? options.startedAt);
  return (await runAt(endedAt, () => modules.activities.service.uploadActivity(userId, upload))).activity;
}
