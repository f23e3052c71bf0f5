export const PAGE_SIZE = 20;
export const VERIFICATION_CODE_LENGTH = 6;

/** Lengths are in Unicode code points. */
export const LIMITS = {
  displayNameLength: 50,
  titleLength: 80,
  longTextLength: 2000,
  commentLength: 500,
  messageLength: 2000,
  searchQueryLength: 100,
  emailLength: 254,
  minPasswordLength: 8,
  maxPasswordLength: 200,
  inviteeCount: 200,
  postMediaCount: 10,
  activityPointCount: 100_000,
  activityBodyBytes: 12 * 1024 * 1024,
  jsonBodyBytes: 100 * 1024,
  photoBytes: 20 * 1024 * 1024,
  photoPixelCount: 110_000_000,
  videoBytes: 200 * 1024 * 1024,
  videoDurationS: 60,
} as const;
