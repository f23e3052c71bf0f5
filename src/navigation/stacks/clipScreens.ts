import type { ScreenDefinitions } from './ScreenDefinitions';

export const clipScreens: ScreenDefinitions = {};
