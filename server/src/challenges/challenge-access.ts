import type { Executor, Transaction } from '../common/database';
import { ConflictError, ForbiddenError, NotFoundError } from '../common/errors';
import { findVisibleChallenge, type LockMode, type ViewedChallenge } from './challenges.repository';
import type { Challenge } from './entities/challenge.entity';

export async function getVisibleChallenge(
  executor: Executor,
  viewerId: string,
  challengeId: string,
  lockMode?: LockMode,
): Promise<ViewedChallenge> {
  const challenge = await findVisibleChallenge(executor, viewerId, challengeId, lockMode);
  if (!challenge) throw new NotFoundError('challenge', challengeId);
  return challenge;
}

export async function getJoinedChallenge(
  executor: Executor,
  userId: string,
  challengeId: string,
  lockMode?: LockMode,
): Promise<ViewedChallenge> {
  const challenge = await getVisibleChallenge(executor, userId, challengeId, lockMode);
  if (challenge.viewerStatus !== 'joined') {
    throw new ForbiddenError(
      'challenge_not_joined',
      `user ${userId} is not a participant of challenge ${challengeId}`,
    );
  }
  return challenge;
}

export async function lockOwnedChallenge(
  transaction: Transaction,
  userId: string,
  challengeId: string,
): Promise<Challenge> {
  const challenge = await getVisibleChallenge(transaction, userId, challengeId, 'UPDATE');
  if (challenge.ownerId !== userId) {
    throw new ForbiddenError(
      'challenge_not_owned',
      `user ${userId} is not the owner of challenge ${challengeId}`,
    );
  }
  return challenge;
}

export function assertChallengeNotEnded({ id, endsAt }: Challenge, now: Date): void {
  if (now >= endsAt)
    throw new ConflictError('challenge_ended', `challenge ${id} ended at ${endsAt.toISOString()}`);
}
