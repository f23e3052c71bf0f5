import { calculateDistance } from '../geo';
import { getElapsedSeconds, getSample } from './samples';
import type { TrackSample } from './track';

const MIN_STOP_DURATION_S = 5;
const MAX_STOP_SPEED_MPS = 0.5;
/** Two steps that last longer can be a real turn rather than scatter. */
const MAX_TWO_STEP_SPAN_S = 15;

/** Removes stops from the totals of a growing list of samples. It rewrites each sample at most once. */
export class AutoPause {
  /** The latest sample that is at least `MIN_STOP_DURATION_S` before the last one. */
  private spanStartIndex = 0;
  private gapEndIndex = 0;
  private stopEndIndex = 0;

  constructor(private readonly samples: TrackSample[]) {}

  isStopped(): boolean {
    return this.stopEndIndex > 0 && this.stopEndIndex === this.samples.length - 1;
  }

  /** Call it after each appended sample. */
  checkLastSample(): void {
    const lastIndex = this.samples.length - 1;
    const last = getSample(this.samples, lastIndex);
    if (last.isAfterGap) this.gapEndIndex = this.spanStartIndex = lastIndex;
    // The calculator removes an outlier that these indexes can still refer to.
    this.gapEndIndex = Math.min(this.gapEndIndex, lastIndex);
    this.spanStartIndex = Math.min(this.spanStartIndex, lastIndex);

    while (this.spanStartIndex < lastIndex && this.getSpanS(this.spanStartIndex + 1) >= MIN_STOP_DURATION_S)
      this.spanStartIndex++;
    // With one fix in the span, scatter alone can exceed the speed limit, so two steps are also tested.
    const twoStepIndex = lastIndex - 2;
    const hasTwoStepSpan =
      twoStepIndex >= this.gapEndIndex &&
      twoStepIndex < this.spanStartIndex &&
      this.getSpanS(twoStepIndex) <= MAX_TWO_STEP_SPAN_S;

    if (this.isStop(this.spanStartIndex)) this.removeStop(this.spanStartIndex);
    else if (hasTwoStepSpan && this.isStop(twoStepIndex)) this.removeStop(twoStepIndex);
  }

  private getSpanS(startIndex: number): number {
    return getElapsedSeconds(getSample(this.samples, startIndex), this.getLastSample());
  }

  private getLastSample(): TrackSample {
    return getSample(this.samples, this.samples.length - 1);
  }

  private isStop(startIndex: number): boolean {
    const spanS = this.getSpanS(startIndex);
    return (
      spanS >= MIN_STOP_DURATION_S &&
      calculateDistance(getSample(this.samples, startIndex), this.getLastSample()) <
        MAX_STOP_SPEED_MPS * spanS
    );
  }

  private removeStop(startIndex: number): void {
    const lastIndex = this.samples.length - 1;
    const anchorIndex = Math.min(Math.max(startIndex, this.stopEndIndex), lastIndex - 1);
    const { distanceM, movingS } = getSample(this.samples, anchorIndex);
    for (let index = anchorIndex + 1; index <= lastIndex; index++)
      Object.assign(getSample(this.samples, index), { distanceM, movingS });
    this.stopEndIndex = lastIndex;
  }
}
