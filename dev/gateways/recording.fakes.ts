import type { FakeOptions } from './FakeOptions';
import { FakeHealthGateway } from './recording/FakeHealthGateway';
import { FakeLocationGateway } from './recording/FakeLocationGateway';
import { BrowserFiles, MemoryFiles } from './recording/file.fakes';
import { RouteReplay } from './recording/RouteReplay';

export function createRecordingFakes({ storage, isBrowser }: FakeOptions) {
  const files = isBrowser ? new BrowserFiles() : new MemoryFiles();
  const location = new FakeLocationGateway(files, storage);
  const routeReplay = new RouteReplay(location, storage);
  if (isBrowser) routeReplay.followTracking();
  return { files, location, routeReplay, health: new FakeHealthGateway() };
}
