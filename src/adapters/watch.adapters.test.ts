import { Directory, File, Paths } from 'expo-file-system';
import { DeviceEventEmitter, Platform, TurboModuleRegistry } from 'react-native';
import type { WatchGateway, WatchGateways } from '../gateways/watch.gateways';

// Only the native module is replaced, so the library's own JavaScript runs.
const nativeModule = {
  getConstants: () => ({}),
  getIsPaired: jest.fn(),
  getIsWatchAppInstalled: jest.fn(),
  updateApplicationContext: jest.fn(),
  getQueuedFiles: () => Promise.resolve({}),
  dequeueFile: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const { getEnforcing } = TurboModuleRegistry;
const moduleLookup = jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name === 'WatchConnectivity' ? nativeModule : getEnforcing(name)));
const { watchAdapters } = jest.requireActual<{ watchAdapters: WatchGateways }>('./watch.adapters');

if (Platform.OS === 'android') {
  it('has no gateway, and never loads the native module', () => {
    expect(watchAdapters.watch).toBeNull();
    expect(moduleLookup).not.toHaveBeenCalledWith('WatchConnectivity');
  });
} else {
  const watch = watchAdapters.watch as WatchGateway;

  it.each([
    [false, false, 'notPaired'],
    [true, false, 'notInstalled'],
    [true, true, 'ready'],
  ])('maps paired %s and installed %s to %s', async (isPaired, isInstalled, expectedStatus) => {
    nativeModule.getIsPaired.mockResolvedValue(isPaired);
    nativeModule.getIsWatchAppInstalled.mockResolvedValue(isInstalled);

    expect(await watch.getStatus()).toBe(expectedStatus);
  });

  it('sends the context as one string', () => {
    watch.sendContext('{"account":null}');

    expect(nativeModule.updateApplicationContext).toHaveBeenCalledWith({ json: '{"account":null}' });
  });

  it('lists nothing before the first file arrives', async () => {
    expect(await watch.listFileNames()).toEqual([]);
  });

  describe('with a received file', () => {
    beforeEach(() => {
      new Directory(Paths.document, 'FilesReceived').create({ idempotent: true });
      new File(Paths.document, 'FilesReceived', 'result.1.json').write('{}');
    });

    it('lists it', async () => {
      expect(await watch.listFileNames()).toEqual(['result.1.json']);
    });

    it('reads it', async () => {
      expect(await watch.readFile('result.1.json')).toBe('{}');
    });

    it('deletes it', async () => {
      await watch.deleteFile('result.1.json');

      expect(await watch.listFileNames()).toEqual([]);
    });
  });

  it.each(['WatchFileReceived', 'WatchPairStatusChanged', 'WatchInstallStatusChanged'])(
    'reports %s until the listener unsubscribes',
    async (eventName) => {
      const listener = jest.fn();
      const unsubscribe = watch.onChange(listener);
      await jest.advanceTimersByTimeAsync(0);

      DeviceEventEmitter.emit(eventName, { id: '1' });
      unsubscribe();
      DeviceEventEmitter.emit(eventName, { id: '2' });

      expect(listener).toHaveBeenCalledTimes(1);
    },
  );
}
