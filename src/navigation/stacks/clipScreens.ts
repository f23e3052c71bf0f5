import { ClipCreatorScreen } from '../../screens/Clips/ClipCreatorScreen';
import { FORM_OPTIONS, type ScreenDefinitions } from './ScreenDefinitions';

export const clipScreens: ScreenDefinitions = {
  ClipCreator: { component: ClipCreatorScreen, options: FORM_OPTIONS },
};
