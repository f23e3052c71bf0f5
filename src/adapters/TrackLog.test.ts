import { MemoryFiles } from '../../dev/gateways/recording/file.fakes';
import { buildFixes } from '../../test/builders/recording';
import { TrackLog } from './TrackLog';

async function openTrackLog(files = new MemoryFiles()): Promise<TrackLog> {
  const trackLog = new TrackLog(files);
  await trackLog.openTrack('track-1');
  return trackLog;
}

it('appends to the open track from a new process', async () => {
  const files = new MemoryFiles();
  const trackLog = await openTrackLog(files);

  await new TrackLog(files).appendFixes(buildFixes(0, 2));

  expect(await trackLog.readTrack('track-1')).toEqual(buildFixes(0, 2));
});

it('loses only the truncated line after a kill during a write', async () => {
  const files = new MemoryFiles();
  const trackLog = await openTrackLog(files);
  await trackLog.appendFixes(buildFixes(0, 1));
  await files.appendText('track.v1.track-1.jsonl', '\n{"lat":38.7');

  await trackLog.appendFixes(buildFixes(3, 3));

  expect(await trackLog.readTrack('track-1')).toEqual([...buildFixes(0, 1), ...buildFixes(3, 3)]);
});

it('reports fixes to listeners when the write fails', async () => {
  const files = new MemoryFiles();
  const trackLog = await openTrackLog(files);
  const listener = jest.fn();
  trackLog.onFixes(listener);
  files.appendText = () => Promise.reject(new Error('disk full'));

  await expect(trackLog.appendFixes(buildFixes(0, 0))).rejects.toThrow('disk full');

  expect(listener).toHaveBeenCalledWith(buildFixes(0, 0));
});
