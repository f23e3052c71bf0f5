import type { ActivitySport } from '@outdo/domain';

export type ClipFormat = 'photo' | 'video';
export type ClipMetric = 'distance' | 'time' | 'speed' | 'climb' | 'elevation';

/** A position on the ground: x to the east, y to the north. The route fits in the unit circle. */
export interface GroundPoint {
  x: number;
  y: number;
}

/** Each fraction is the share of the activity's total that is reached at the point. */
export interface RoutePoint extends GroundPoint {
  distanceFraction: number;
  timeFraction: number;
  climbFraction: number;
  altM: number | null;
  /** True when the step to the point crosses a pause or a hidden zone, and is not drawn. */
  isAfterGap: boolean;
}

export interface ClipScene {
  title: string;
  subtitle: string;
  sport: ActivitySport;
  totals: { distanceM: number; movingS: number; avgSpeedMps: number; elevGainM: number | null };
  metrics: ClipMetric[];
  /** At least two points, which the marker passes at equal intervals. */
  points: RoutePoint[];
}

export interface GroundImagery {
  /**
   * One data URL for each of `GROUND_SQUARES`, north up. Each image is taller than its square by equal
   * margins above and below. The lower margin starts with the provider's logo.
   */
  imageUrls: string[];
  attribution: string;
}

/** `playing` loops the video, `paused` holds a frame of it, and `photo` shows the photo. */
export type PreviewMode = 'playing' | 'paused' | 'photo';

/** The app sends these to the page as JSON. */
export type RendererCommand =
  | { type: 'setScene'; scene: ClipScene }
  | { type: 'setImagery'; imagery: GroundImagery | null }
  | { type: 'setPreviewMode'; mode: PreviewMode }
  | { type: 'startExport'; exportId: number; format: ClipFormat }
  | { type: 'cancelExport' };

export type ExportFailure = 'noEncoder' | 'interrupted';

/** The page sends these to the app as JSON. After `crashed`, the page must be loaded again. */
export type RendererEvent =
  | { type: 'ready' }
  | { type: 'crashed' }
  | { type: 'progress'; exportId: number; fraction: number }
  | { type: 'chunk'; exportId: number; base64: string }
  | { type: 'exported'; exportId: number }
  | { type: 'failed'; exportId: number; reason: ExportFailure };
