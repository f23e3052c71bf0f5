import { type OpeningPeriod, WEEKDAYS } from '@outdo/domain';
import sharp from 'sharp';
import type { SlotPattern } from '../../src/venues/dto/slot.dto';
import type { NewVenue, VenueChanges } from '../../src/venues/dto/venue.dto';

export interface DemoVenue extends NewVenue {
  changes: VenueChanges;
  /** Without it, the venue does not participate. */
  schedule?: { courtNames: string[] } & Pick<
    SlotPattern,
    'startTime' | 'durationMin' | 'dailySlotCount' | 'capacity'
  >;
  /** The surface colour of each drawn photo. */
  photoColors?: string[];
}

function buildHours(
  opensAt: string,
  closesAt: string,
  weekdays: readonly number[] = WEEKDAYS,
): OpeningPeriod[] {
  return weekdays.map((weekday) => ({ weekday, opensAt, closesAt }));
}

/** Every name and address is invented. */
export const DEMO_VENUES: DemoVenue[] = [
  {
    name: 'Riverside Padel',
    address: '14 Harbour Road',
    lat: 38.7058,
    lon: -9.1478,
    sports: ['padel'],
    changes: {
      description: 'Two glass courts by the water, covered and floodlit. Borrow a racket at the desk.',
      hours: [...buildHours('08:00', '23:00', [1, 2, 3, 4, 7]), ...buildHours('08:00', '01:00', [5, 6])],
    },
    schedule: {
      courtNames: ['Court 1', 'Court 2'],
      startTime: '16:30',
      durationMin: 90,
      dailySlotCount: 4,
      capacity: 1,
    },
  },
  {
    name: 'Jacaranda Tennis Club',
    address: '3 Jacaranda Walk',
    lat: 38.7302,
    lon: -9.1561,
    sports: ['tennis', 'pickleball'],
    changes: {
      description:
        'Clay and hard courts under the trees. Members come first, so the club confirms each booking.',
      hours: buildHours('07:30', '22:00'),
      isApprovalRequired: true,
    },
    schedule: {
      courtNames: ['Clay court', 'Hard court'],
      startTime: '17:00',
      durationMin: 60,
      dailySlotCount: 4,
      capacity: 1,
    },
    photoColors: ['#B8562F', '#2B62A8', '#3C8352'],
  },
  {
    name: 'Seven Hills Arena',
    address: '88 Tramway Avenue',
    lat: 38.7381,
    lon: -9.1247,
    sports: ['football', 'basketball', 'volleyball'],
    changes: {
      description: 'Evening pickup games. Book your own spot, and teams are picked on the night.',
      hours: buildHours('16:00', '03:00'),
    },
    schedule: {
      courtNames: ['Main hall'],
      startTime: '19:00',
      durationMin: 60,
      dailySlotCount: 4,
      capacity: 10,
    },
  },
  {
    name: 'Old Town Boxing Gym',
    address: '5 Lantern Steps',
    lat: 38.7149,
    lon: -9.1692,
    sports: ['boxing'],
    changes: {
      description: 'A ring, twelve bags and open sparring on Saturdays. Sign up at the door.',
      hours: [
        ...buildHours('07:00', '13:00', [1, 2, 3, 4, 5, 6]),
        ...buildHours('16:00', '21:30', [1, 2, 3, 4, 5]),
      ],
    },
  },
  {
    name: 'Lighthouse Pool',
    address: '21 Estuary Parade',
    lat: 38.7612,
    lon: -9.0981,
    sports: ['swimming'],
    changes: { description: 'A heated 50 m pool.', hours: buildHours('06:30', '21:00') },
    schedule: {
      courtNames: ['Fast lane', 'Easy lane'],
      startTime: '07:00',
      durationMin: 45,
      dailySlotCount: 4,
      capacity: 6,
    },
  },
  {
    name: 'Aqueduct Park Courts',
    address: 'North gate, Aqueduct Park',
    lat: 38.7335,
    lon: -9.1823,
    sports: ['basketball', 'tennis', 'tableTennis'],
    changes: {
      description: 'Free public courts. First come, first served.',
      hours: buildHours('00:00', '00:00'),
    },
  },
];

/** Draws a tennis court from above, as a JPEG. */
export function drawCourtPhoto(surfaceColor: string, rotationDegrees: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <rect width="1200" height="900" fill="#1D4032"/>
    <g transform="translate(600 450) rotate(${rotationDegrees})">
      <rect x="-640" y="-350" width="1280" height="700" fill="${surfaceColor}"/>
      <path d="M-500-230h1000v460h-1000zM-500-172h1000M-500 172h1000M-270-172v344M270-172v344M-270 0h540"
        fill="none" stroke="#F4F1E8" stroke-width="6"/>
      <path d="M0-265l46 20v530l-46-20z" opacity="0.3"/>
      <path d="M0-265v530" stroke="#FFFFFF" stroke-width="9"/>
      <circle cx="190" cy="-80" r="11" fill="#DFF54F"/>
    </g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
