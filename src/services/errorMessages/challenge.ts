import type { ErrorMessages } from './ErrorMessages';

export const challengeErrorMessages: ErrorMessages = {
  challenge_ended: "This challenge has ended, so it's too late for that.",
  challenge_started: 'This challenge has started, so its rules are fixed.',
  challenge_not_joined: 'Join the challenge first.',
  challenge_not_owned: 'Only the organiser can do that.',
  challenge_member_removed: 'The organiser removed you from this challenge. Only they can invite you back.',
  challenge_too_small: "You can't remove your only opponent. Cancel the challenge instead.",
};
