export const colors = {
  background: '#0B0B12',
  surface: '#161622',
  surfaceRaised: '#20202F',
  surfaceSelected: '#34344C',
  border: '#2B2B3E',
  text: '#F4F4FB',
  textSecondary: '#A0A0B8',
  /** White on the accent has a contrast of only 2.8:1. */
  textOnAccent: '#0B0B12',
  accent: '#FF6B3D',
  success: '#3DDC97',
  warning: '#FFC24B',
  error: '#FF6B7A',
  opponent: '#9D8CFF',
  gold: '#FFC83D',
  silver: '#C5CBDB',
  bronze: '#DE9560',
  accentSurface: '#2E1A19',
  warningSurface: '#292215',
  glass: '#FFFFFF14',
  glassBorder: '#FFFFFF1F',
  scrim: '#000000A6',
  transparent: '#00000000',
} as const;

export const accentGradient = ['#FF8F45', '#FF5436'] as const;

/** Each pair keeps white initials above a contrast of 4.5:1. */
export const avatarGradients = [
  ['#2F6FD8', '#173A8C'],
  ['#C93B78', '#771D4C'],
  ['#4A8222', '#24511A'],
  ['#7250F0', '#4226AD'],
  ['#B25E14', '#77350F'],
  ['#10808A', '#0B4A5C'],
] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;
export const radii = { control: 14, card: 20, largeCard: 24, sheet: 28, full: 999 } as const;
export const heights = { button: 52, touchTarget: 44, chip: 36, row: 56 } as const;

/** Adds an alpha channel to a `#RRGGBB` colour. */
export function withOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export const accentGlow = `0px 6px 18px ${withOpacity(colors.accent, 0.28)}`;
