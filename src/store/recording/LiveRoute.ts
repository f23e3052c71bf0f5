import type { Coordinate, TrackSample } from '@outdo/domain';

export const MAX_DRAWN_POINT_COUNT = 600;

/** Thins a growing list of samples into lines whose size does not grow with the recording. */
export class LiveRoute {
  /** The indexes of the samples that follow a pause or a long signal gap. */
  private readonly gapIndexes: number[] = [];
  private scannedCount = 0;

  getLines(samples: readonly TrackSample[]): Coordinate[][] {
    // The calculator can still remove the last sample as an outlier, so it is not scanned yet.
    for (; this.scannedCount < samples.length - 1; this.scannedCount++)
      if (samples[this.scannedCount]?.isAfterGap) this.gapIndexes.push(this.scannedCount);
    const drawnCount = samples.at(-1)?.isAfterGap ? samples.length - 1 : samples.length;
    // A power of two keeps the same samples from one fix to the next, so the line does not flicker.
    const stride = 2 ** Math.ceil(Math.log2(Math.max(1, drawnCount / MAX_DRAWN_POINT_COUNT)));

    return [0, ...this.gapIndexes]
      .map((startIndex, lineIndex) => {
        const endIndex = (this.gapIndexes[lineIndex] ?? drawnCount) - 1;
        const indexes: number[] = [];
        for (let index = startIndex; index < endIndex; index += stride) indexes.push(index);
        return [...indexes, endIndex].flatMap((index) => samples[index] ?? []);
      })
      .filter((line) => line.length > 1);
  }
}
