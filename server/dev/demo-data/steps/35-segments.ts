import { calculateDistance, processTrack, type TrackSample } from '@outdo/domain';
import { uploadDemoActivity } from '../demo-activities';
import type { DemoStep } from '../demo-context';
import { DEMO_STRETCHES, type DemoRouteName, type DemoWaypoint } from '../demo-routes';

/** Each waypoint has a fix, apart from its noise. */
const MAX_WAYPOINT_OFFSET_M = 20;

const SEGMENTS: { name: string; creator: string; routeName: DemoRouteName; stretch: DemoWaypoint[] }[] = [
  { name: 'Along the docks', creator: 'rui', routeName: 'riverLoop', stretch: DEMO_STRETCHES.riverside },
  { name: 'Avenida climb', creator: 'sara', routeName: 'parkLoop', stretch: DEMO_STRETCHES.avenue },
  { name: 'Top of the park', creator: 'tom', routeName: 'parkLoop', stretch: DEMO_STRETCHES.parkClimb },
  { name: 'Estrela garden lap', creator: 'maya', routeName: 'gardenLaps', stretch: DEMO_STRETCHES.gardenLap },
  { name: 'Alfama steps', creator: 'ines', routeName: 'oldTown', stretch: DEMO_STRETCHES.castleSteps },
  {
    name: 'Campo Grande straight',
    creator: 'li',
    routeName: 'cityLong',
    stretch: DEMO_STRETCHES.campoGrande,
  },
  {
    name: 'Monsanto from Alcântara',
    creator: 'noah',
    routeName: 'forestRide',
    stretch: DEMO_STRETCHES.forestClimb,
  },
  { name: 'Riverside time trial', creator: 'eva', routeName: 'riverRide', stretch: DEMO_STRETCHES.docks },
];

function findWaypointDistance(samples: TrackSample[], waypoint: DemoWaypoint | undefined): number {
  const [lat = 0, lon = 0] = waypoint ?? [];
  const sample = samples.find(
    (candidate) => calculateDistance(candidate, { lat, lon }) < MAX_WAYPOINT_OFFSET_M,
  );
  if (!sample) throw new Error(`no sample is near waypoint ${lat}, ${lon}`);
  return sample.distanceM;
}

export const seedStep: DemoStep = async (demo) => {
  const { modules, context } = demo;
  for (const [index, { name, creator, routeName, stretch }] of SEGMENTS.entries()) {
    const userId = demo.getAthlete(creator).id;
    const activity = await uploadDemoActivity(demo, userId, {
      routeName,
      startedAt: demo.getLocalDate(-86 - index, 8),
    });
    const { points } = await modules.activities.reads.getStoredTrack(context.database, activity.id);
    const { samples } = processTrack(points);
    await modules.segments.service.createSegment(userId, {
      activityId: activity.id,
      name,
      startDistanceM: findWaypointDistance(samples, stretch[0]),
      endDistanceM: findWaypointDistance(samples, stretch.at(-1)),
    });
  }
};
