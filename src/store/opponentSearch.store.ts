import type { DayOfWeek, DayPeriod, Level, Sport } from '@outdo/domain';
import { createStore } from 'zustand';

export interface OpponentFilters {
  level: Level | null;
  /** An empty list stands for every day, and likewise for `periods`. */
  weekdays: DayOfWeek[];
  periods: DayPeriod[];
  includesNearbyCities: boolean;
}

export const DEFAULT_FILTERS: OpponentFilters = {
  level: null,
  weekdays: [],
  periods: [],
  includesNearbyCities: false,
};

interface OpponentSearchState {
  /** Null until the athlete picks one. */
  sport: Sport | null;
  layout: 'cards' | 'list';
  filters: OpponentFilters;
  setSport: (sport: Sport) => void;
  toggleLayout: () => void;
  setFilters: (filters: OpponentFilters) => void;
}

export type OpponentSearchStore = ReturnType<typeof createOpponentSearchStore>;

export function createOpponentSearchStore() {
  return createStore<OpponentSearchState>((set) => ({
    sport: null,
    layout: 'cards',
    filters: DEFAULT_FILTERS,
    setSport: (sport) => set({ sport }),
    toggleLayout: () => set(({ layout }) => ({ layout: layout === 'cards' ? 'list' : 'cards' })),
    setFilters: (filters) => set({ filters }),
  }));
}
