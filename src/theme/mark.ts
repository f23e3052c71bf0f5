import { colors } from './tokens';

/** The Outdo mark: three slanted bars that rise to the right. */
export const mark = {
  width: 30,
  height: 22,
  bars: [
    { path: 'M2 13h6l-2 9H0z', color: colors.textSecondary },
    { path: 'M12.4 7h6L15 22H9z', color: colors.text },
    { path: 'M23 0h6l-5 22h-6z', color: colors.accent },
  ],
};
