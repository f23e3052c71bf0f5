import { SegmentEffort } from './segment-effort.entity';
import { Segment } from './segment.entity';

export const segmentEntities = [Segment, SegmentEffort];
