import type { TrackPoint } from '@outdo/domain';

// A point is five little-endian doubles: lat, lon, t, altM and accuracyM. NaN stands for null.
const POINT_BYTES = 40;
const HEART_RATE_BYTES = 4;

const createView = (buffer: Buffer) => new DataView(buffer.buffer, buffer.byteOffset, buffer.byteLength);
const toNullable = (value: number) => (Number.isNaN(value) ? null : value);

export function encodePoints(points: TrackPoint[]): Buffer {
  const buffer = Buffer.alloc(points.length * POINT_BYTES);
  const view = createView(buffer);
  points.forEach(({ lat, lon, t, altM, accuracyM }, index) => {
    const offset = index * POINT_BYTES;
    view.setFloat64(offset, lat, true);
    view.setFloat64(offset + 8, lon, true);
    view.setFloat64(offset + 16, t, true);
    view.setFloat64(offset + 24, altM ?? NaN, true);
    view.setFloat64(offset + 32, accuracyM ?? NaN, true);
  });
  return buffer;
}

/** Returns null when no point has a heart rate. */
export function encodeHeartRates(points: TrackPoint[]): Buffer | null {
  if (!points.some((point) => point.hr)) return null;
  const buffer = Buffer.alloc(points.length * HEART_RATE_BYTES);
  const view = createView(buffer);
  points.forEach(({ hr }, index) => view.setFloat32(index * HEART_RATE_BYTES, hr ?? NaN, true));
  return buffer;
}

export function decodePoints(points: Buffer, heartRates: Buffer | null): TrackPoint[] {
  const view = createView(points);
  const heartRateView = heartRates && createView(heartRates);
  return Array.from({ length: points.length / POINT_BYTES }, (_item, index) => {
    const offset = index * POINT_BYTES;
    return {
      lat: view.getFloat64(offset, true),
      lon: view.getFloat64(offset + 8, true),
      t: view.getFloat64(offset + 16, true),
      altM: toNullable(view.getFloat64(offset + 24, true)),
      accuracyM: toNullable(view.getFloat64(offset + 32, true)),
      hr: heartRateView && toNullable(heartRateView.getFloat32(index * HEART_RATE_BYTES, true)),
    };
  });
}
