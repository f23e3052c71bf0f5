import type { Unsubscribe } from '../gateways/device.gateways';
import type { FileGateway, LocationFix } from '../gateways/recording.gateways';

/** Holds the id of the open track, for a location task that the system runs in a new process. */
const OPEN_TRACK_FILE_NAME = 'open-track.v1.txt';

const getTrackFileName = (trackId: string) => `track.v1.${trackId}.jsonl`;

/** Append-only files with one fix on each line. At most one track is open. */
export class TrackLog {
  private openTrackId: Promise<string | null> | undefined;
  private readonly listeners = new Set<(fixes: LocationFix[]) => void>();

  constructor(private readonly files: FileGateway) {}

  async openTrack(trackId: string): Promise<void> {
    this.openTrackId = Promise.resolve(trackId);
    await this.files.writeText(OPEN_TRACK_FILE_NAME, trackId);
  }

  async closeTrack(): Promise<void> {
    this.openTrackId = Promise.resolve(null);
    await this.files.deleteFile(OPEN_TRACK_FILE_NAME);
  }

  /** Resolves to false, and stores nothing, if no track is open. */
  async appendFixes(fixes: LocationFix[]): Promise<boolean> {
    const trackId = await (this.openTrackId ??= this.files.readText(OPEN_TRACK_FILE_NAME));
    if (!trackId) return false;
    // The line break comes first, so a line truncated by a kill cannot corrupt the next one.
    const lines = fixes.map((fix) => `\n${JSON.stringify(fix)}`).join('');
    const write = this.files.appendText(getTrackFileName(trackId), lines);
    // Listeners do not depend on the write, so a recording continues in memory when the disk is full.
    this.listeners.forEach((listener) => listener(fixes));
    await write;
    return true;
  }

  onFixes(listener: (fixes: LocationFix[]) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async readTrack(trackId: string): Promise<LocationFix[]> {
    const text = (await this.files.readText(getTrackFileName(trackId))) ?? '';
    return text
      .split('\n')
      .filter((line) => line.endsWith('}'))
      .map((line) => JSON.parse(line) as LocationFix);
  }

  deleteTrack(trackId: string): Promise<void> {
    return this.files.deleteFile(getTrackFileName(trackId));
  }
}
