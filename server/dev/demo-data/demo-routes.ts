import { type ActivitySport, RADIANS_PER_DEGREE } from '@outdo/domain';

const STREET_GRID_ANGLE_RAD = 14 * RADIANS_PER_DEGREE;
const LON_SCALE = Math.cos(38.72 * RADIANS_PER_DEGREE);

/** Latitude, longitude and altitude in metres. */
export type DemoWaypoint = [lat: number, lon: number, altM: number];

interface DemoRoute {
  sport: ActivitySport;
  titles: string[];
  waypoints: DemoWaypoint[];
}

function parseWaypoints(text: string): DemoWaypoint[] {
  return text
    .trim()
    .split(/\s+/)
    .map((entry) => entry.split(',').map(Number) as DemoWaypoint);
}

/** Joins the waypoints through a street grid, with one right-angled corner between each two. */
function parseStreets(text: string): DemoWaypoint[] {
  const [sin, cos] = [Math.sin(STREET_GRID_ANGLE_RAD), Math.cos(STREET_GRID_ANGLE_RAD)];
  return parseWaypoints(text).flatMap((to, index, waypoints): DemoWaypoint[] => {
    const from = waypoints[index - 1];
    if (!from) return [to];
    const alongStreet = (to[0] - from[0]) * sin + (to[1] - from[1]) * LON_SCALE * cos;
    return [
      [from[0] + alongStreet * sin, from[1] + (alongStreet * cos) / LON_SCALE, (from[2] + to[2]) / 2],
      to,
    ];
  });
}

/** Stretches that several routes share, and that become segments. The coordinates are approximate. */
export const DEMO_STRETCHES = {
  riverside: parseWaypoints(
    '38.7052,-9.1462,4 38.7046,-9.1520,3 38.7036,-9.1552,3 38.7031,-9.1610,3 38.7010,-9.1662,4',
  ),
  avenue: parseWaypoints(
    '38.7160,-9.1420,18 38.7194,-9.1450,32 38.7188,-9.1464,36 38.7238,-9.1508,54 38.7244,-9.1484,56 38.7258,-9.1484,60',
  ),
  parkClimb: parseWaypoints('38.7266,-9.1500,62 38.7286,-9.1512,78 38.7308,-9.1532,98 38.7300,-9.1562,108'),
  gardenLap: parseWaypoints(
    '38.7132,-9.1594,78 38.7140,-9.1574,76 38.7158,-9.1582,80 38.7164,-9.1606,86 38.7150,-9.1618,84 38.7136,-9.1610,80',
  ),
  campoGrande: parseWaypoints('38.7490,-9.1482,80 38.7530,-9.1502,80 38.7560,-9.1528,81 38.7596,-9.1552,82'),
  castleSteps: parseWaypoints(
    '38.7098,-9.1346,22 38.7100,-9.1318,40 38.7116,-9.1302,62 38.7132,-9.1304,74 38.7146,-9.1286,84',
  ),
  forestClimb: parseWaypoints(
    '38.7104,-9.1776,24 38.7150,-9.1802,62 38.7168,-9.1858,104 38.7214,-9.1846,138 38.7236,-9.1904,172 38.7284,-9.1888,205',
  ),
  docks: parseWaypoints(
    '38.7140,-9.1210,4 38.7222,-9.1128,4 38.7318,-9.1062,5 38.7420,-9.1012,4 38.7516,-9.0972,5',
  ),
};
const { riverside, avenue, parkClimb, gardenLap, campoGrande, castleSteps, forestClimb, docks } =
  DEMO_STRETCHES;

/** Each route ends near its start. */
export const DEMO_ROUTES = {
  riverLoop: {
    sport: 'run',
    titles: ['River loop', 'Down to the river', 'Docks and back up'],
    waypoints: [
      ...parseStreets('38.7168,-9.1500,72 38.7146,-9.1452,62 38.7108,-9.1434,44 38.7066,-9.1436,8'),
      ...riverside,
      ...parseStreets('38.7036,-9.1700,8 38.7064,-9.1690,30 38.7072,-9.1640,52 38.7104,-9.1646,70'),
      ...gardenLap.slice(0, 3),
      ...parseStreets('38.7198,-9.1548,70 38.7178,-9.1512,72'),
    ],
  },
  parkLoop: {
    sport: 'run',
    titles: ['Avenue and park', 'Park hills', 'Up the avenue'],
    waypoints: [
      ...parseStreets('38.7118,-9.1378,10 38.7142,-9.1392,12 38.7140,-9.1408,14'),
      ...avenue,
      ...parkClimb,
      ...parseStreets(`38.7256,-9.1566,88 38.7238,-9.1534,70 38.7202,-9.1544,70 38.7166,-9.1490,74
        38.7150,-9.1448,64 38.7108,-9.1428,42 38.7110,-9.1392,14`),
    ],
  },
  gardenLaps: {
    sport: 'run',
    titles: ['Garden laps', 'Easy laps', 'Recovery jog'],
    waypoints: [
      ...parseStreets('38.7098,-9.1514,24 38.7120,-9.1528,34 38.7112,-9.1562,56'),
      ...gardenLap,
      ...gardenLap,
      ...gardenLap,
      ...parseStreets('38.7100,-9.1602,62 38.7082,-9.1548,22 38.7092,-9.1522,22'),
    ],
  },
  oldTown: {
    sport: 'run',
    titles: ['Old town stairs', 'Viewpoints run', 'Castle hill'],
    waypoints: [
      ...parseStreets('38.7178,-9.1362,22 38.7146,-9.1370,14 38.7140,-9.1388,12 38.7092,-9.1372,6'),
      ...castleSteps,
      ...parseStreets(`38.7152,-9.1252,54 38.7190,-9.1262,66 38.7196,-9.1298,92 38.7236,-9.1292,98
        38.7262,-9.1312,90 38.7256,-9.1350,44 38.7192,-9.1356,26`),
    ],
  },
  cityLong: {
    sport: 'run',
    titles: ['Long run north', 'Across the city', 'Long and steady'],
    waypoints: [
      ...parseStreets('38.7130,-9.1370,12 38.7140,-9.1408,14'),
      ...avenue,
      ...parseStreets('38.7334,-9.1450,76 38.7410,-9.1466,78'),
      ...campoGrande,
      ...parseStreets(`38.7608,-9.1470,90 38.7548,-9.1446,88 38.7560,-9.1372,84 38.7478,-9.1346,76 38.7420,-9.1338,78
        38.7408,-9.1378,80 38.7368,-9.1372,74 38.7366,-9.1340,62 38.7240,-9.1352,36 38.7150,-9.1362,14`),
    ],
  },
  forestRide: {
    sport: 'ride',
    titles: ['Monsanto climbs', 'Forest loop', 'Hills before lunch'],
    waypoints: [
      ...parseWaypoints('38.7136,-9.1386,12 38.7076,-9.1364,4'),
      ...riverside,
      ...parseWaypoints('38.7040,-9.1742,6'),
      ...forestClimb,
      ...parseWaypoints(`38.7352,-9.1930,178 38.7398,-9.2010,126 38.7330,-9.2092,118 38.7232,-9.2066,142 38.7140,-9.2128,104
        38.7046,-9.2092,44 38.6962,-9.2110,6 38.6962,-9.1960,4 38.7002,-9.1782,4`),
      ...riverside.toReversed(),
      ...parseWaypoints('38.7084,-9.1382,6 38.7126,-9.1398,12'),
    ],
  },
  riverRide: {
    sport: 'ride',
    titles: ['Out along the river', 'Bridge and back', 'Flat and fast'],
    waypoints: [
      ...parseWaypoints('38.7136,-9.1386,12 38.7078,-9.1352,4 38.7098,-9.1276,4'),
      ...docks,
      ...parseWaypoints(`38.7650,-9.0940,4 38.7842,-9.0922,4 38.7870,-9.1010,12 38.7846,-9.1150,62 38.7742,-9.1226,86
        38.7632,-9.1296,84 38.7640,-9.1440,94 38.7606,-9.1560,82`),
      ...campoGrande.toReversed(),
      ...parseWaypoints('38.7334,-9.1450,76'),
      ...avenue.toReversed(),
    ],
  },
} satisfies Record<string, DemoRoute>;

export type DemoRouteName = keyof typeof DEMO_ROUTES;
