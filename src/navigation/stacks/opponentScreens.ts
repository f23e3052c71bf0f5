import type { ScreenDefinitions } from './ScreenDefinitions';

export const opponentScreens: ScreenDefinitions = {};
