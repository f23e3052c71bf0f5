import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { StoredValue } from '../store/StoredValue';
import { useAccount } from './useAccount';
import { useGateways } from './useAppContext';

const QUERY_KEY = ['locationSetting'];

/** The location toggle of this account on this phone. It is `unset` until location is first allowed. */
export type LocationToggle = 'on' | 'off' | 'unset';

/** The toggle and the system permission, which are read again when the app returns from Settings. */
export function useLocationSetting() {
  const { location, storage } = useGateways();
  const queryClient = useQueryClient();
  const storedToggle = new StoredValue<LocationToggle>(storage, `location-toggle.${useAccount().userId}`, 1);

  const {
    data: setting,
    error,
    isFetchedAfterMount,
  } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => ({
      toggle: (await storedToggle.read()) ?? 'unset',
      access: await location.getAccess(),
    }),
    staleTime: 0,
    meta: { isPersisted: false },
  });
  const refreshSetting = () => queryClient.invalidateQueries({ queryKey: QUERY_KEY });

  /** Asks for permission, and turns the toggle on if it is given. Resolves to the resulting access. */
  const turnOn = useMutation({
    mutationFn: async () => {
      const access = await location.requestAccess();
      if (access === 'granted' || access === 'approximate') await storedToggle.write('on');
      return access;
    },
    onSettled: refreshSetting,
  });
  const turnOff = useMutation({ mutationFn: () => storedToggle.write('off'), onSettled: refreshSetting });

  return {
    setting,
    error,
    /** False while `setting` is the cached result of an earlier screen. */
    isCurrent: isFetchedAfterMount,
    canReadPosition:
      setting?.toggle === 'on' && (setting.access === 'granted' || setting.access === 'approximate'),
    refreshSetting,
    turnOn,
    turnOff,
  };
}
