import type { LocalMedia, MediaPickerGateway, MediaPickerOptions } from '../../src/gateways/media.gateways';
import type { FakeOptions } from './FakeOptions';
import { FakeVideoPlayer } from './FakeVideoPlayer';

/** Returns `nextSelection` once. Without one, the browser opens its file chooser and Jest cancels. */
class FakeMediaPicker implements MediaPickerGateway {
  nextSelection: LocalMedia[] = [];

  constructor(private readonly isBrowser: boolean) {}

  async pickMedia(options: MediaPickerOptions): Promise<LocalMedia[]> {
    const opensChooser = this.isBrowser && this.nextSelection.length === 0;
    const selection = opensChooser ? await chooseFiles(options) : this.nextSelection.splice(0);
    return selection.slice(0, options.maxCount);
  }
}

function chooseFiles({ maxCount, allowsVideos }: MediaPickerOptions): Promise<LocalMedia[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = maxCount > 1;
  input.accept = allowsVideos ? 'image/*,video/*' : 'image/*';
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () => resolve(Array.from(input.files ?? [], toLocalMedia));
    input.click();
  });
}

function toLocalMedia(file: File): LocalMedia {
  return {
    uri: URL.createObjectURL(file),
    type: file.type.startsWith('video/') ? 'video' : 'photo',
    mimeType: file.type,
    sizeBytes: file.size,
  };
}

export function createMediaFakes({ isBrowser }: FakeOptions) {
  return {
    mediaPicker: new FakeMediaPicker(isBrowser),
    createUploadBody: async ({ uri }: LocalMedia) => {
      const body = new FormData();
      body.append('file', isBrowser ? await (await fetch(uri)).blob() : uri);
      return body;
    },
    VideoPlayer: FakeVideoPlayer,
  };
}
