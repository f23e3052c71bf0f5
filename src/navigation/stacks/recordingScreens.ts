import { PendingActivityScreen } from '../../screens/Record/PendingActivityScreen';
import { RecordingSavedScreen } from '../../screens/Record/RecordingSavedScreen';
import { RecordingSummaryScreen } from '../../screens/Record/RecordingSummaryScreen';
import { RecordScreen } from '../../screens/Record/RecordScreen';
import { FORM_OPTIONS, type ScreenDefinitions } from './ScreenDefinitions';

export const recordingScreens: ScreenDefinitions = {
  Record: { component: RecordScreen, path: 'record', options: FORM_OPTIONS },
  RecordingSummary: { component: RecordingSummaryScreen },
  RecordingSaved: { component: RecordingSavedScreen, options: FORM_OPTIONS },
  PendingActivity: { component: PendingActivityScreen },
};
