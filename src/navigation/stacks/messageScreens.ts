import type { ScreenDefinitions } from './ScreenDefinitions';

export const messageScreens: ScreenDefinitions = {};
