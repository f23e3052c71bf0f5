import { createDefaultDraft, parseTarget } from './challengeDraft';

it.each([
  ['bestTime', '0.5', 'Choose from 1 km to 1000 km.'],
  ['matchWins', '0', 'Choose from 1 to 1000 wins.'],
] as const)('states the range of a %s target in its own unit', (type, targetText, expectedError) => {
  const draft = { ...createDefaultDraft('run', '2027-01-15', 'Europe/Lisbon'), type, targetText };

  expect(parseTarget(draft).error).toBe(expectedError);
});
