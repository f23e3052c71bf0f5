import { screen } from '@testing-library/react-native';
import { buildSegment } from '../../../test/builders/activities';
import { buildPage } from '../../../test/builders/users';
import { createSignedInDevice, renderScreen } from '../../../test/renderApp';

it('charts only the latest 20 of 25 loaded times', async () => {
  const device = await createSignedInDevice();
  const segment = buildSegment();
  const efforts = Array.from({ length: 25 }, (_item, index) => ({
    id: `effort-${index}`,
    segmentId: segment.id,
    activityId: `activity-${index}`,
    activityTitle: 'Morning run',
    userId: 'user-maya',
    elapsedS: 480 + index,
    startedAt: new Date(Date.UTC(2026, 11, 31 - index)).toISOString(),
    visibility: 'public' as const,
    exclusionReason: null,
  }));
  device.server
    .handle('get', '/segments/{id}', () => segment)
    .handle('get', '/segments/{id}/efforts', () => buildPage(efforts));

  await renderScreen(device, 'SegmentEffortList', { segmentId: segment.id });

  expect(await screen.findByLabelText('Chart of your last 20 times')).toBeOnTheScreen();
});
