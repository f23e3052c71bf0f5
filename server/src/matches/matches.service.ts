import type { Context } from '../common/context';
import { NotFoundError } from '../common/errors';
import { TransactionHook } from '../common/transaction-hook';
import type { MatchDto } from './dto/match.dto';
import type { MatchParticipant } from './entities/match-participant.entity';
import type { Match } from './entities/match.entity';
import { findVisibleMatch } from './match-reads.repository';
import { toMatch } from './match.mapper';

export interface MatchEvent {
  match: Match;
  participants: MatchParticipant[];
}

export class MatchesService {
  /** Runs once per match, when `isCounted` becomes true, with the participants locked by `lockUsers`. */
  readonly onMatchCounted = new TransactionHook<MatchEvent>();
  /** Runs on every confirmation or cancellation, after `onMatchCounted` and under the same locks. */
  readonly onMatchSettled = new TransactionHook<MatchEvent>();

  constructor(private readonly context: Context) {}

  async getMatch(viewerId: string, matchId: string): Promise<MatchDto> {
    const row = await findVisibleMatch(this.context.database, viewerId, matchId);
    if (!row) throw new NotFoundError('match', matchId);
    return toMatch(row, viewerId, this.context);
  }
}
