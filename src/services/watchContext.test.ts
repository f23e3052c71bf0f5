import { plainToInstance } from 'class-transformer';
import { buildMatch, buildMatchTeam } from '../../test/builders/matches';
import { VIEWER_ID } from '../../test/builders/users';
import { buildBooking, buildTimeSpan } from '../../test/builders/venues';
import { Match } from '../models/match.model';
import { Booking } from '../models/venue.model';
import type { ApiSchemas } from './api.types';
import { listUpcomingItems } from './watchContext';

function listItems(matches: ApiSchemas['Match'][], bookings: ApiSchemas['Booking'][] = []) {
  return listUpcomingItems(plainToInstance(Match, matches), plainToInstance(Booking, bookings), VIEWER_ID);
}

const buildMatchIn = (hours: number) =>
  buildMatch({ id: `match ${hours}`, scheduledAt: buildTimeSpan(hours).startsAt });
const buildBookingIn = (hours: number) => buildBooking({ id: `booking ${hours}`, ...buildTimeSpan(hours) });

it('lists the next 5 of the matches and bookings, earliest first', () => {
  const items = listItems([2, 6, 10].map(buildMatchIn), [4, 8, 12].map(buildBookingIn));

  expect(items.map(({ id }) => id)).toEqual(['match 2', 'booking 4', 'match 6', 'booking 8', 'match 10']);
});

it('keeps a match for 4 hours after its start', () => {
  expect(listItems([-6, -2].map(buildMatchIn)).map(({ id }) => id)).toEqual(['match -2']);
});

it('leaves out an invitation that is not accepted', () => {
  const teams = [buildMatchTeam(['Rui Costa']), buildMatchTeam(['Maya Lopes'], { hasAccepted: false })];

  expect(listItems([buildMatch({ teams })])).toEqual([]);
});

it('keeps the order of the teams for a guest', () => {
  const [item] = listItems([
    buildMatch({ teams: [buildMatchTeam(['Rui Costa']), buildMatchTeam(['Maya Lopes'])] }),
  ]);

  expect(item?.scoring).toMatchObject({ teamNames: ['Rui Costa', 'You'], ownTeamIndex: 1 });
});

it.each<[string, Partial<ApiSchemas['Match']>]>([
  ['a race', { sport: 'run', format: 'time', setFormat: null, maxSetCount: null }],
  ['a match that takes no result', { viewerActions: [] }],
])('gives %s no scorer', (_name, overrides) => {
  expect(listItems([buildMatch(overrides)])[0]?.scoring).toBeNull();
});
