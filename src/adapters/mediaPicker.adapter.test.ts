import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import { mediaPickerAdapter } from './mediaPicker.adapter';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual<object>('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const launchPicker = jest.mocked(launchImageLibraryAsync);

function selectAssets(...assets: Partial<ImagePickerAsset>[]): void {
  const defaults = { uri: 'file:///picked', width: 100, height: 100 };
  launchPicker.mockResolvedValue({
    canceled: false,
    assets: assets.map((asset) => ({ ...defaults, ...asset })),
  });
}

it('asks for a format that the server can decode', async () => {
  selectAssets();

  await mediaPickerAdapter.pickMedia({ maxCount: 1 });

  expect(launchPicker).toHaveBeenLastCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible', mediaTypes: ['images'] }),
  );
});

it("converts a video's duration to seconds", async () => {
  selectAssets({ type: 'video', duration: 61_000, fileSize: 5000, mimeType: 'video/quicktime' });

  expect(await mediaPickerAdapter.pickMedia({ maxCount: 1, allowsVideos: true })).toEqual([
    { uri: 'file:///picked', type: 'video', mimeType: 'video/quicktime', sizeBytes: 5000, durationS: 61 },
  ]);
});

it('drops the files past maxCount', async () => {
  selectAssets({}, {}, {});

  expect(await mediaPickerAdapter.pickMedia({ maxCount: 2 })).toHaveLength(2);
});

it('returns no files after a cancellation', async () => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await mediaPickerAdapter.pickMedia({ maxCount: 1 })).toEqual([]);
});
