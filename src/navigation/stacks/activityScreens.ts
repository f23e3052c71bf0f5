import { ActivityDetailScreen } from '../../screens/Activities/ActivityDetailScreen';
import { ActivityFormScreen } from '../../screens/Activities/ActivityFormScreen';
import { ActivityListScreen } from '../../screens/Activities/ActivityListScreen';
import { SegmentDetailScreen } from '../../screens/Routes/SegmentDetailScreen';
import { SegmentEffortListScreen } from '../../screens/Routes/SegmentEffortListScreen';
import { SegmentFormScreen } from '../../screens/Routes/SegmentFormScreen';
import { SegmentSourceListScreen } from '../../screens/Routes/SegmentSourceListScreen';
import { FORM_OPTIONS, type ScreenDefinitions } from './ScreenDefinitions';

export const activityScreens: ScreenDefinitions = {
  ActivityDetail: { component: ActivityDetailScreen, path: 'activities/:activityId' },
  ActivityForm: { component: ActivityFormScreen, options: FORM_OPTIONS },
  ActivityList: { component: ActivityListScreen, path: 'activities' },
  SegmentDetail: { component: SegmentDetailScreen, path: 'segments/:segmentId' },
  SegmentForm: { component: SegmentFormScreen, options: FORM_OPTIONS },
  SegmentSourceList: { component: SegmentSourceListScreen },
  SegmentEffortList: { component: SegmentEffortListScreen },
};
