import type { Coordinate } from '@outdo/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { firstValueFrom, from, timeout } from 'rxjs';
import { useCurrentUser } from './useAccount';
import { useGateways } from './useAppContext';
import { useLocationSetting } from './useLocationSetting';

const POSITION_TIMEOUT_MS = 5000;
const POSITION_LIFETIME_MS = 60_000;

/** Three decimals are about 100 m, which hides the exact position and keeps query keys stable. */
const roundDegrees = (degrees: number) => Number(degrees.toFixed(3));

interface NearbyCenter {
  /** Null until it is known. */
  center: Coordinate | null;
  source: 'device' | 'homeCity';
  /** "you" or the city's name, to follow "near". */
  label: string;
}

/** The device position if the location toggle is on and a fix arrives in time, else the home city. */
export function useNearbyCenter(): NearbyCenter {
  const { location } = useGateways();
  const { city } = useCurrentUser();
  const { setting, canReadPosition } = useLocationSetting();
  const { data: position, isLoading } = useQuery({
    queryKey: ['devicePosition'],
    queryFn: async () => {
      const { lat, lon } = await firstValueFrom(
        from(location.getPosition()).pipe(timeout(POSITION_TIMEOUT_MS)),
      );
      return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
    },
    enabled: canReadPosition,
    staleTime: POSITION_LIFETIME_MS,
    meta: { isPersisted: false },
  });
  const isPending = !setting || isLoading;

  return useMemo(() => {
    if (canReadPosition && position) return { center: position, source: 'device', label: 'you' };
    const center = city && !isPending ? { lat: city.lat, lon: city.lon } : null;
    return { center, source: 'homeCity', label: city?.name ?? 'you' };
  }, [canReadPosition, position, city, isPending]);
}
