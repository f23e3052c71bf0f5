import type { ScreenDefinitions } from './ScreenDefinitions';

export const activityScreens: ScreenDefinitions = {};
