import type { Sport } from '@outdo/domain';

export const sportThemes = {
  run: { color: '#FF6B3D', coverColor: '#4A1420', icon: 'run' },
  ride: { color: '#4D9BFF', coverColor: '#101F55', icon: 'bike' },
  tennis: { color: '#C9F04D', coverColor: '#123A2A', icon: 'tennis' },
  padel: { color: '#35D6D0', coverColor: '#0B3350', icon: 'racquetball' },
  football: { color: '#3DDC97', coverColor: '#0B3526', icon: 'soccer' },
  basketball: { color: '#FFB03D', coverColor: '#45220C', icon: 'basketball' },
  swimming: { color: '#5CD2FF', coverColor: '#08304A', icon: 'swim' },
  badminton: { color: '#C49BFF', coverColor: '#2A1650', icon: 'badminton' },
  tableTennis: { color: '#FF8AC2', coverColor: '#43153A', icon: 'table-tennis' },
  pickleball: { color: '#F5E663', coverColor: '#263B17', icon: 'tennis-ball' },
  volleyball: { color: '#8FA8FF', coverColor: '#1D1D58', icon: 'volleyball' },
  boxing: { color: '#FF6B7A', coverColor: '#470F1C', icon: 'boxing-glove' },
} as const satisfies Record<Sport, { color: string; coverColor: string; icon: string }>;
