export const SPORTS = [
  'run',
  'ride',
  'tennis',
  'padel',
  'football',
  'basketball',
  'swimming',
  'badminton',
  'tableTennis',
  'pickleball',
  'volleyball',
  'boxing',
] as const;
export type Sport = (typeof SPORTS)[number];

/** Sports that are recorded by GPS. */
export const ACTIVITY_SPORTS = ['run', 'ride'] as const;
export type ActivitySport = (typeof ACTIVITY_SPORTS)[number];

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const MATCH_FORMATS = ['sets', 'points', 'goals', 'rounds', 'distance', 'time'] as const;
export type MatchFormat = (typeof MATCH_FORMATS)[number];

export const LEVEL_LABELS: Record<Level, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export interface SportDefinition {
  label: string;
  /** Singular noun for a person who practises the sport. */
  athleteNoun: string;
  /** The first format is the default. */
  matchFormats: readonly [MatchFormat, ...MatchFormat[]];
  levelDescriptions: Record<Level, string>;
}

export const SPORT_CATALOGUE: Record<Sport, SportDefinition> = {
  run: {
    label: 'Run',
    athleteNoun: 'runner',
    matchFormats: ['time', 'distance'],
    levelDescriptions: {
      beginner: 'Building up to 5 km, with walking breaks',
      intermediate: 'Comfortable over 10 km, out most weeks',
      advanced: 'Training to a plan, 5 km under 22 minutes',
    },
  },
  ride: {
    label: 'Ride',
    athleteNoun: 'rider',
    matchFormats: ['time', 'distance'],
    levelDescriptions: {
      beginner: 'Easy rides of up to an hour',
      intermediate: '50 km with a few climbs is a good morning',
      advanced: '100 km rides, at home in a fast group',
    },
  },
  tennis: {
    label: 'Tennis',
    athleteNoun: 'player',
    matchFormats: ['sets'],
    levelDescriptions: {
      beginner: 'Learning to serve and keep a rally going',
      intermediate: 'Steady from the baseline, plays full sets',
      advanced: 'Spin, placement and league matches',
    },
  },
  padel: {
    label: 'Padel',
    athleteNoun: 'player',
    matchFormats: ['sets'],
    levelDescriptions: {
      beginner: 'Still getting used to the glass',
      intermediate: 'Plays off the walls and holds the net',
      advanced: 'Bandejas, víboras and tournaments',
    },
  },
  football: {
    label: 'Football',
    athleteNoun: 'player',
    matchFormats: ['goals'],
    levelDescriptions: {
      beginner: 'Here for a kickabout',
      intermediate: 'A regular at five-a-side',
      advanced: 'Plays or played for a club',
    },
  },
  basketball: {
    label: 'Basketball',
    athleteNoun: 'player',
    matchFormats: ['points'],
    levelDescriptions: {
      beginner: 'Working on dribbling and lay-ups',
      intermediate: 'Holds their own in pickup games',
      advanced: 'Runs plays and has league experience',
    },
  },
  swimming: {
    label: 'Swimming',
    athleteNoun: 'swimmer',
    matchFormats: ['time', 'distance'],
    levelDescriptions: {
      beginner: 'A few lengths at a time',
      intermediate: '1 km of front crawl without stopping',
      advanced: 'Squad sessions, 100 m under 1:20',
    },
  },
  badminton: {
    label: 'Badminton',
    athleteNoun: 'player',
    matchFormats: ['sets'],
    levelDescriptions: {
      beginner: 'Learning the serve and the lines',
      intermediate: 'Clears, drops and smashes on purpose',
      advanced: 'Fast footwork and club matches',
    },
  },
  tableTennis: {
    label: 'Table tennis',
    athleteNoun: 'player',
    matchFormats: ['sets'],
    levelDescriptions: {
      beginner: 'Keeps the ball on the table',
      intermediate: 'Serves with spin and attacks',
      advanced: 'Loops from both sides, plays in a league',
    },
  },
  pickleball: {
    label: 'Pickleball',
    athleteNoun: 'player',
    matchFormats: ['sets'],
    levelDescriptions: {
      beginner: 'Learning the kitchen and the scoring',
      intermediate: 'Dinks and drops with some control',
      advanced: 'Resets under pressure, plays tournaments',
    },
  },
  volleyball: {
    label: 'Volleyball',
    athleteNoun: 'player',
    matchFormats: ['sets'],
    levelDescriptions: {
      beginner: 'Learning to pass and serve',
      intermediate: 'Pass, set and hit, most rallies',
      advanced: 'Knows the rotations, plays for a team',
    },
  },
  boxing: {
    label: 'Boxing',
    athleteNoun: 'boxer',
    matchFormats: ['rounds'],
    levelDescriptions: {
      beginner: 'Pads, bag work and the basics',
      intermediate: 'Light sparring most weeks',
      advanced: 'Hard sparring or amateur bouts',
    },
  },
};

export function isActivitySport(sport: Sport): sport is ActivitySport {
  return ACTIVITY_SPORTS.some((activitySport) => activitySport === sport);
}
