import type { ScreenDefinitions } from './ScreenDefinitions';

export const accountScreens: ScreenDefinitions = {};
