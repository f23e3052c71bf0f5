import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildActivitySummary } from '../../test/builders/activities';
import { buildPage } from '../../test/builders/users';
import { createSignedInDevice, pressControl, renderScreen } from '../../test/renderApp';
import { getQueryCacheKey } from '../services/queryClient';

const LIST_PATH = '/users/{id}/activities';
const STALE_DELAY_MS = 11_000;

/** Shows both pages of the activity list, after which the server has only an updated first page. */
async function renderTwoPages() {
  const device = await createSignedInDevice();
  device.server.handle('get', LIST_PATH, ({ query }) =>
    query.cursor
      ? buildPage([buildActivitySummary({ id: 'activity-2', title: 'Second page' })])
      : buildPage([buildActivitySummary({ id: 'activity-1', title: 'First page' })], 'cursor-2'),
  );
  await renderScreen(device, 'ActivityList');
  await screen.findByText('Second page');
  // A further page never answers, so the update shows only if the refetch ends after the first.
  device.server.handle('get', LIST_PATH, ({ query }) =>
    query.cursor
      ? new Promise(() => undefined)
      : buildPage([buildActivitySummary({ id: 'activity-1', title: 'Updated first page' })], 'cursor-2'),
  );
  return device;
}

it('restarts a reopened list at its first page', async () => {
  const { gateways } = await renderTwoPages();
  await pressControl('Back');
  await act(() => jest.advanceTimersByTimeAsync(STALE_DELAY_MS));

  act(() => gateways.links.openLink('/activities'));

  expect(await screen.findByText('Updated first page')).toBeOnTheScreen();
});

it('restarts a list at its first page on a pull to refresh', async () => {
  await renderTwoPages();

  for (const control of screen.UNSAFE_getAllByType(RefreshControl)) fireEvent(control, 'refresh');

  expect(await screen.findByText('Updated first page')).toBeOnTheScreen();
});

it('stores only the first page of a list on the device', async () => {
  const { gateways } = await renderTwoPages();

  await act(() => jest.advanceTimersByTimeAsync(STALE_DELAY_MS));

  const storedCache = await gateways.storage.getItem(getQueryCacheKey('user-maya'));
  expect(storedCache?.match(/\w+ page/g)).toEqual(['First page']);
});
