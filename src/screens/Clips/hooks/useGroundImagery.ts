import { useCallback, useState } from 'react';
import type { GroundImagery } from '../../../clipRenderer/protocol';
import type { MapType } from '../../../gateways/map.gateways';
import { useGateways } from '../../../hooks/useAppContext';

/** Keeps one route's imagery for each map type. `imagery` is null while it loads, and when there is none. */
export function useGroundImagery(mapType: MapType) {
  const hasSource = useGateways().GroundCapture !== null;
  const [captures, setCaptures] = useState<Partial<Record<MapType, GroundImagery | null>>>({});
  const setCapture = useCallback(
    (capture: GroundImagery | null | undefined) =>
      setCaptures((previous) => ({ ...previous, [mapType]: capture })),
    [mapType],
  );
  return {
    hasSource,
    imagery: captures[mapType] ?? null,
    isLoading: hasSource && captures[mapType] === undefined,
    hasFailed: captures[mapType] === null,
    finishCapture: setCapture,
    retryCapture: () => setCapture(undefined),
  };
}
