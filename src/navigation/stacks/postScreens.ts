import type { ScreenDefinitions } from './ScreenDefinitions';

export const postScreens: ScreenDefinitions = {};
