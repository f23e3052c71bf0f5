import { Directory, File, Paths } from 'expo-file-system';
import {
  getIsPaired,
  getIsWatchAppInstalled,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';
import type { WatchGateway } from '../gateways/watch.gateways';

/** The library copies each received file here. Its own queue is in memory, so the directory is read instead. */
const RECEIVED_DIRECTORY_NAME = 'FilesReceived';

const openFile = (fileName: string) => new File(Paths.document, RECEIVED_DIRECTORY_NAME, fileName);

function listReceivedFileNames(): string[] {
  const directory = new Directory(Paths.document, RECEIVED_DIRECTORY_NAME);
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

export const appleWatchAdapter: WatchGateway = {
  async getStatus() {
    if (!(await getIsPaired())) return 'notPaired';
    return (await getIsWatchAppInstalled()) ? 'ready' : 'notInstalled';
  },
  // One string, because an application context is a property list and cannot hold null.
  sendContext: (json) => updateApplicationContext({ json }),
  listFileNames: () => new Promise((resolve) => resolve(listReceivedFileNames())),
  readFile: (fileName) => openFile(fileName).text(),
  deleteFile: (fileName) => new Promise((resolve) => resolve(openFile(fileName).delete())),
  onChange(listener) {
    const unsubscribes = [
      watchEvents.addListener('file-received', listener),
      watchEvents.addListener('paired', listener),
      watchEvents.addListener('installed', listener),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  },
};
