import type { ScreenDefinitions } from './ScreenDefinitions';

export const venueScreens: ScreenDefinitions = {};
