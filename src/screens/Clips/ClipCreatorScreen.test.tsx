import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildActivity } from '../../../test/builders/activities';
import { buildRoutePoints, ROUTE_START } from '../../../test/builders/clips';
import { createSignedInDevice, pressControl, renderScreen, type TestDevice } from '../../../test/renderApp';
import type { RendererCommand, RendererEvent } from '../../clipRenderer/protocol';

type Gateways = TestDevice['gateways'];

async function openCreator({
  stepCount = 40,
  prepareGateways = (_gateways: Gateways): unknown => undefined,
} = {}) {
  const device = await createSignedInDevice();
  prepareGateways(device.gateways);
  device.server
    .handle('get', '/activities/{id}', () => buildActivity({ hiddenZones: [ROUTE_START] }))
    .handle('get', '/activities/{id}/track', () => ({
      points: buildRoutePoints([{ bearingRad: 0, stepCount }]),
      pauses: [],
    }));
  await renderScreen(device, 'ClipCreator', { activityId: 'activity-1' });
  await screen.findByRole('button', { name: 'Route privacy' });
  return device.gateways;
}

function listCommands<Type extends RendererCommand['type']>({ clipDevice }: Gateways, type: Type) {
  return clipDevice.commands.filter(
    (command): command is Extract<RendererCommand, { type: Type }> => command.type === type,
  );
}

const getScene = (gateways: Gateways) => listCommands(gateways, 'setScene').at(-1)?.scene;

function emitEvents({ clipDevice }: Gateways, ...events: RendererEvent[]): Promise<void> {
  return act(() => Promise.resolve(events.forEach((event) => clipDevice.event$.next(event))));
}

function finishExport(gateways: Gateways, exportId = 1): Promise<void> {
  const chunks = ['AA', 'BB'].map((base64) => ({ type: 'chunk', exportId, base64 }) as const);
  return emitEvents(gateways, ...chunks, { type: 'exported', exportId });
}

describe('preview', () => {
  it('leaves out the hidden start by default', async () => {
    const gateways = await openCreator();

    expect(getScene(gateways)?.points[0]?.altM).toBeGreaterThan(5);
  });

  it('shows the start once the athlete chooses to', async () => {
    const gateways = await openCreator();

    await pressControl('Route privacy');
    await pressControl('Hide start and finish', 'switch');

    expect(getScene(gateways)?.points[0]?.altM).toBe(0);
  });

  it('offers the whole route when hiding its ends leaves nothing', async () => {
    await openCreator({ stepCount: 4 });

    await pressControl('Show the whole route');

    expect(screen.getByLabelText('3D video of River loop')).toBeOnTheScreen();
  });

  it('draws only the chosen metrics', async () => {
    const gateways = await openCreator();

    await pressControl('Pace', 'checkbox');
    await pressControl('Climb', 'checkbox');

    expect(getScene(gateways)?.metrics).toEqual(['distance', 'time', 'elevation', 'climb']);
  });

  it('loads satellite imagery when it is chosen', async () => {
    const gateways = await openCreator();

    await pressControl('Satellite', 'tab');

    expect(listCommands(gateways, 'setImagery').at(-1)?.imagery?.imageUrls).toContain('satellite');
  });

  it('loads the map on Retry after its tiles failed', async () => {
    const gateways = await openCreator({
      prepareGateways: ({ clipDevice }) => (clipDevice.hasTiles = false),
    });
    gateways.clipDevice.hasTiles = true;

    await pressControl('Retry');

    expect(listCommands(gateways, 'setImagery').at(-1)?.imagery).not.toBeNull();
  });

  it('offers no map types in a build without imagery', async () => {
    await openCreator({ prepareGateways: (gateways) => (gateways.GroundCapture = null) });

    expect(screen.queryByRole('tab', { name: 'Satellite' })).toBeNull();
  });

  it('sends the scene again when a crashed page is reloaded', async () => {
    const gateways = await openCreator();
    await emitEvents(gateways, { type: 'crashed' });

    await pressControl('Reload');

    expect(listCommands(gateways, 'setScene')).toHaveLength(2);
  });
});

describe('export', () => {
  it('shows its progress', async () => {
    const gateways = await openCreator();
    await pressControl('Save');

    await emitEvents(gateways, { type: 'progress', exportId: 1, fraction: 0.4 });

    expect(screen.getByText('40%')).toBeOnTheScreen();
  });

  it('saves the joined chunks to the gallery', async () => {
    const gateways = await openCreator();

    await pressControl('Save');
    await finishExport(gateways);

    expect(gateways.gallery.savedMedia).toMatchObject([{ uri: 'file:///AABB', mimeType: 'video/mp4' }]);
  });

  it('shares the exported file without a second export', async () => {
    const gateways = await openCreator();
    await pressControl('Save');
    await finishExport(gateways);

    await pressControl('Share');

    expect(gateways.share.items$.value).toEqual([
      { type: 'file', uri: 'file:///AABB', mimeType: 'video/mp4' },
    ]);
  });

  it('exports again after an option changed', async () => {
    const gateways = await openCreator();
    await pressControl('Save');
    await finishExport(gateways);

    await pressControl('Time', 'checkbox');
    await pressControl('Share');

    expect(listCommands(gateways, 'startExport')).toHaveLength(2);
  });

  it('ignores a file that arrives after Cancel', async () => {
    const gateways = await openCreator();
    await pressControl('Save');

    await pressControl('Cancel');
    await finishExport(gateways);

    expect(gateways.gallery.savedMedia).toEqual([]);
  });

  it('leads to Settings when the gallery permission is denied', async () => {
    const gateways = await openCreator({ prepareGateways: ({ gallery }) => (gallery.isAllowed = false) });
    await pressControl('Save');
    await finishExport(gateways);

    await pressControl('Open Settings');

    expect(gateways.links.openedUrls).toEqual(['app-settings:']);
  });

  it('offers a photo on a phone without an encoder', async () => {
    const gateways = await openCreator();
    await pressControl('Save');
    await emitEvents(gateways, { type: 'failed', exportId: 1, reason: 'noEncoder' });

    await pressControl('Make a photo');

    expect(listCommands(gateways, 'startExport').at(-1)?.format).toBe('photo');
  });

  it('finishes the same action on a new page after a crash', async () => {
    const gateways = await openCreator();
    await pressControl('Share');
    await emitEvents(gateways, { type: 'crashed' });

    await pressControl('Try again');
    await finishExport(gateways, listCommands(gateways, 'startExport').at(-1)?.exportId);

    expect(gateways.share.items$.value).toHaveLength(1);
  });

  it('is interrupted when the app moves to the background', async () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    await openCreator();
    await pressControl('Save');

    act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('background')));

    expect(screen.getByText('Your clip was interrupted')).toBeOnTheScreen();
  });

  it('explains a file that could not be written', async () => {
    const gateways = await openCreator();
    gateways.writeClipFile = () => Promise.reject(new Error('ENOSPC'));

    await pressControl('Save');
    await finishExport(gateways);

    expect(screen.getByText("Your clip couldn't be stored")).toBeOnTheScreen();
  });
});
