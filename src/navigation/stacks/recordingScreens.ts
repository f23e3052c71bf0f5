import type { ScreenDefinitions } from './ScreenDefinitions';

export const recordingScreens: ScreenDefinitions = {};
