import type { ScreenDefinitions } from './ScreenDefinitions';

export const profileScreens: ScreenDefinitions = {};
