import { isActivitySport, SPORTS } from '@outdo/domain';
import { useStore } from 'zustand';
import { createOpponentSearchStore, type OpponentSearchStore } from '../store/opponentSearch.store';
import { type Account, useAccount, useCurrentUser } from './useAccount';

const storesByAccount = new WeakMap<Account, OpponentSearchStore>();

function getAccountStore(account: Account): OpponentSearchStore {
  const store = storesByAccount.get(account) ?? createOpponentSearchStore();
  storesByAccount.set(account, store);
  return store;
}

/**
 * The choices of the Opponents section, which last until sign-out. Rankings opens on the same sport.
 * It defaults to the athlete's first sport that is played in matches.
 */
export function useOpponentSearch() {
  const state = useStore(getAccountStore(useAccount()));
  const ownSports = useCurrentUser().sports.map(({ sport }) => sport);
  const defaultSport = ownSports.find((sport) => !isActivitySport(sport)) ?? ownSports[0] ?? SPORTS[0];
  return { ...state, sport: state.sport ?? defaultSport };
}
