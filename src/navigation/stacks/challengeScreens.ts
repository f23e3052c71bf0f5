import type { ScreenDefinitions } from './ScreenDefinitions';

export const challengeScreens: ScreenDefinitions = {};
