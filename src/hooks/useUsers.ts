import { Athlete, AthleteProfile, City } from '../models/user.model';
import { type AthleteSearch, createUsersService } from '../services/users.service';
import { useService } from './useAccount';
import { useApiMutation, useModelQuery } from './useApi';
import { useAppContext } from './useAppContext';
import { usePagedQuery } from './usePagedQuery';

export function useUpdateProfile({ hasInlineError = false } = {}) {
  const { session } = useAppContext();
  const users = useService(createUsersService);
  return useApiMutation({
    mutationFn: users.updateProfile,
    onSuccess: (profile) => session.saveProfile(profile),
    hasInlineError,
  });
}

export function useChangePassword() {
  return useApiMutation({ mutationFn: useService(createUsersService).changePassword, hasInlineError: true });
}

export function useResendConfirmationLink() {
  return useApiMutation({ mutationFn: useService(createUsersService).resendConfirmationLink });
}

export function useCitySearch(query: string) {
  const users = useService(createUsersService);
  return usePagedQuery(City, {
    queryKey: ['cities', query],
    fetchPage: () => users.searchCities(query),
    isSearch: true,
  });
}

export function useAthleteSearch(search: AthleteSearch, enabled = true) {
  const users = useService(createUsersService);
  return usePagedQuery(Athlete, {
    queryKey: ['athletes', 'search', search],
    fetchPage: (cursor) => users.searchAthletes(search, cursor),
    isSearch: Boolean(search.query),
    enabled,
  });
}

export function useAthleteProfile(userId: string) {
  const users = useService(createUsersService);
  return useModelQuery(AthleteProfile, {
    queryKey: ['athletes', 'profile', userId],
    queryFn: () => users.getAthleteProfile(userId),
  });
}
