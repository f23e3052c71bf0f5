import { calculateChallengeValue, calculateDailyValues } from '@outdo/domain';
import type { Context } from '../common/context';
import { createPage, type InstantCursor, type Page, PAGE_QUERY_LIMIT } from '../common/pagination';
import { toUserSummary } from '../users/user.mapper';
import { getVisibleChallenge } from './challenge-access';
import type { ChallengeReadsService } from './challenge-reads.service';
import { listAffectedChallenges, type SourceScope } from './challenges.repository';
import { findRival, listContributions } from './contributions.repository';
import type { ChallengeImpact, ChallengeProgress, ChallengeSource } from './dto/progress.dto';
import type { Challenge } from './entities/challenge.entity';
import { evaluateSources, filterCountedSources } from './source-evaluation';
import { findSourceScope } from './sources.repository';

/** Explains the viewer's own value. For a viewer who has not joined, it shows what would count. */
export class ProgressService {
  constructor(
    private readonly context: Context,
    private readonly reads: ChallengeReadsService,
  ) {}

  async getProgress(viewerId: string, challengeId: string): Promise<ChallengeProgress> {
    const { database, clock } = this.context;
    const challenge = await getVisibleChallenge(database, viewerId, challengeId);
    const [sources, rival] = await Promise.all([
      evaluateSources(database, challenge, viewerId).then(filterCountedSources),
      this.getRival(viewerId, challenge),
    ]);
    return {
      value: calculateChallengeValue(
        challenge.type,
        sources.map(({ value }) => value),
      ),
      sourceCount: sources.length,
      dailyValues: calculateDailyValues(challenge, sources, clock.getCurrentDate()),
      rival,
    };
  }

  async listSources(
    viewerId: string,
    challengeId: string,
    cursor: InstantCursor,
  ): Promise<Page<ChallengeSource>> {
    const { database } = this.context;
    const challenge = await getVisibleChallenge(database, viewerId, challengeId);
    return createPage(
      await evaluateSources(database, challenge, viewerId, { cursor, limit: PAGE_QUERY_LIMIT }),
      (source) => [source.occurredAt, source.id],
      (source) => source,
    );
  }

  /** Lists what an own activity or match did in each joined challenge. It is empty for another athlete's. */
  async listImpacts(
    viewerId: string,
    kind: SourceScope['kind'],
    sourceId: string,
  ): Promise<Page<ChallengeImpact>> {
    const { database } = this.context;
    const scope = await findSourceScope(database, viewerId, kind, sourceId);
    const challenges = scope ? await listAffectedChallenges(database, viewerId, [scope]) : [];
    const [challengeDtos, sourceLists] = await Promise.all([
      this.reads.listChallengesById(
        viewerId,
        challenges.map(({ id }) => id),
      ),
      Promise.all(
        challenges.map((challenge) => evaluateSources(database, challenge, viewerId, { sourceId })),
      ),
    ]);
    const items = challenges.flatMap(({ id }, index) => {
      const challenge = challengeDtos.find((candidate) => candidate.id === id);
      const source = sourceLists[index]?.[0];
      return challenge && source ? [{ ...source, challenge }] : [];
    });
    return { items, nextCursor: null };
  }

  private async getRival(viewerId: string, challenge: Challenge): Promise<ChallengeProgress['rival']> {
    const { database, clock, mediaUrls } = this.context;
    const rival = await findRival(database, viewerId, challenge.id);
    if (!rival) return null;
    const { userId, user, value, sourceCount } = rival;
    if (!user) return { user, value, sourceCount, dailyValues: [] };
    const contributions = await listContributions(database, { challengeId: challenge.id, userId });
    const dailyValues = calculateDailyValues(challenge, contributions, clock.getCurrentDate());
    return { user: toUserSummary(user, mediaUrls), value, sourceCount, dailyValues };
  }
}
