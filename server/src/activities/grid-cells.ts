import {
  type Coordinate,
  getLongitudeDifference,
  interpolateCoordinate,
  offsetCoordinate,
  type TrackSample,
} from '@outdo/domain';

// A cell is 0.01° on each side, about 1 km.
const CELLS_PER_DEGREE = 100;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE + 1;
const PROBE_INTERVAL_M = 100;

function getCellId({ lat, lon }: Coordinate): number {
  const row = Math.floor((lat + 90) * CELLS_PER_DEGREE);
  return row * CELLS_PER_ROW + Math.floor((getLongitudeDifference(0, lon) + 180) * CELLS_PER_DEGREE);
}

export function listCrossedCells(samples: TrackSample[]): number[] {
  const cellIds = new Set<number>();
  samples.forEach((sample, index) => {
    const previous = samples[index - 1] ?? sample;
    const stepM = sample.distanceM - previous.distanceM;
    for (let probeM = PROBE_INTERVAL_M; probeM < stepM; probeM += PROBE_INTERVAL_M)
      cellIds.add(getCellId(interpolateCoordinate(previous, sample, probeM / stepM)));
    cellIds.add(getCellId(sample));
  });
  return [...cellIds];
}

/** Every route that passes within `radiusM` of `center` has one of these among its crossed cells. */
export function listCellsAround(center: Coordinate, radiusM: number): number[] {
  const marginM = radiusM + PROBE_INTERVAL_M / 2;
  const offsetsM = [-marginM, 0, marginM];
  const probes = offsetsM.flatMap((northM) =>
    offsetsM.map((eastM) => offsetCoordinate(center, northM, eastM)),
  );
  return [...new Set(probes.map(getCellId))];
}
