import type { HealthAccess, HealthGateway, HeartRateSample } from '../../../src/gateways/recording.gateways';

const SAMPLE_INTERVAL_MS = 5000;

export class FakeHealthGateway implements HealthGateway {
  readonly storeName = 'Apple Health';
  access: HealthAccess = 'granted';
  readCount = 0;

  requestAccess = () => Promise.resolve(this.access);

  readHeartRate(startTimeMs: number, endTimeMs: number): Promise<HeartRateSample[]> {
    this.readCount += 1;
    if (this.access !== 'granted') return Promise.resolve([]);
    const length = Math.floor((endTimeMs - startTimeMs) / SAMPLE_INTERVAL_MS) + 1;
    return Promise.resolve(
      Array.from({ length }, (_, index) => ({
        t: startTimeMs + index * SAMPLE_INTERVAL_MS,
        beatsPerMinute: 148 + 12 * Math.sin(index / 20),
      })),
    );
  }
}
