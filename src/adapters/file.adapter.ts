import { File, Paths } from 'expo-file-system';
import type { FileGateway } from '../gateways/recording.gateways';

/** The calls of expo-file-system are synchronous; this turns an exception into a rejection. */
function accessFile<Result>(fileName: string, access: (file: File) => Result | Promise<Result>) {
  return new Promise<Result>((resolve) => resolve(access(new File(Paths.document, fileName))));
}

export const fileAdapter: FileGateway = {
  readText: (fileName) => accessFile(fileName, (file) => (file.exists ? file.text() : null)),
  writeText: (fileName, text) => accessFile(fileName, (file) => file.write(text)),
  appendText: (fileName, text) => accessFile(fileName, (file) => file.write(text, { append: true })),
  deleteFile: (fileName) =>
    accessFile(fileName, (file) => {
      if (file.exists) file.delete();
    }),
};
