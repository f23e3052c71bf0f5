import { describe, expect, it } from 'vitest';
import { parseInviteCode } from './invite-code';
import { formatTypedDistance, parseTypedDistance } from './typed-distance';

describe('parseTypedDistance', () => {
  it.each([
    ['5,5', 5500],
    ['5.5', 5500],
    [' 5.5 km', 5500],
    ['10K', 10_000],
    ['.5', 500],
    ['5.', 5000],
    ['0.750', 750],
    ['21.0975', 21_098],
    ['1 000', 1_000_000],
    ['1,500 m', 1500],
  ])('reads "%s" as %i m', (text, distanceM) => {
    expect(parseTypedDistance(text)).toEqual({ status: 'valid', distanceM });
  });

  it.each(['1,000', '1.000'])('returns both readings of "%s"', (text) => {
    expect(parseTypedDistance(text)).toEqual({ status: 'ambiguous', candidatesM: [1000, 1_000_000] });
  });

  it.each(['', '.', 'km', '-5', '5 miles', '1.2.3', '1e3'])('rejects "%s"', (text) => {
    expect(parseTypedDistance(text)).toEqual({ status: 'invalid' });
  });
});

describe('parseInviteCode', () => {
  it.each([
    'k7m29xq4',
    ' K7M2 9XQ4 ',
    'k7m2-9xq4',
    'K7M2–9XQ4',
    'https://outdo.example/c/K7M29XQ4?source=chat',
    'Join me on Outdo.\nhttps://outdo.example/c/K7M29XQ4\nOr enter the code.',
  ])('finds the code in %j', (text) => {
    expect(parseInviteCode(text)).toBe('K7M29XQ4');
  });

  it.each(['', 'K7M29XQ', 'K7M29XQ44', 'K7M29XQ0', 'https://outdo.example/'])('rejects "%s"', (text) => {
    expect(parseInviteCode(text)).toBeNull();
  });
});

describe('formatTypedDistance', () => {
  it.each([5000, 5125, 21_100, 1_000_000])('gives text that parses back to %i m', (distanceM) => {
    expect(parseTypedDistance(formatTypedDistance(distanceM))).toEqual({ status: 'valid', distanceM });
  });
});
