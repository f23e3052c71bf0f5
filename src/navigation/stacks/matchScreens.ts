import type { ScreenDefinitions } from './ScreenDefinitions';

export const matchScreens: ScreenDefinitions = {};
