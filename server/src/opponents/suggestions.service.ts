import { calculateStrength, calculateSuggestionSortKey, type Competitor, PAGE_SIZE } from '@outdo/domain';
import type { CitiesService } from '../cities/cities.service';
import type { Context } from '../common/context';
import { createPage } from '../common/pagination';
import {
  type CandidateRow,
  findViewer,
  listCityCandidates,
  listNearbyCandidates,
  type ViewerRow,
} from './candidate-reads.repository';
import type { OpponentSearch, Suggestion, SuggestionPage } from './dto/opponent.dto';
import { EMPTY_RECORD, listMatchRecords } from './match-records.repository';
import { listSuggestionDetails } from './suggestion-details.repository';
import { toCompetitor, toSuggestion } from './suggestion.mapper';

type Viewer = ViewerRow & Competitor;
type Candidate = CandidateRow & Competitor;
/** The order of suggestions, and their cursor. */
type OrderKey = [isOtherCity: boolean, sortKey: number, userId: string];

interface OrderedCandidate {
  candidate: Candidate;
  key: OrderKey;
}

export class SuggestionsService {
  constructor(
    private readonly context: Context,
    private readonly cities: CitiesService,
  ) {}

  async listSuggestions(viewerId: string, search: OpponentSearch): Promise<SuggestionPage> {
    const now = this.context.clock.getCurrentDate();
    const viewerRow = await findViewer(this.context.database, viewerId, search.sport, now);
    if (!viewerRow) return { items: [], nextCursor: null, skippedCount: 0 };

    const viewer = toCompetitor(viewerRow, now);
    const { items: candidates, nextCursor } = createPage(
      await this.listOrderedCandidates(viewer, search, now),
      ({ key }) => key,
      ({ candidate }) => candidate,
    );
    const items = await this.loadSuggestions(viewer, search, candidates);
    return { items, nextCursor, skippedCount: viewer.skippedCount };
  }

  /** Lists the candidates after the cursor. Other cities are read only once the own one cannot fill the page. */
  private async listOrderedCandidates(
    viewer: Viewer,
    search: OpponentSearch,
    now: Date,
  ): Promise<OrderedCandidate[]> {
    const { database } = this.context;
    const { sport, cursor } = search;
    const strength = Math.round(calculateStrength(sport, viewer));
    const scan = { ...search, viewerId: viewer.userId, cityId: viewer.cityId, strength, now };
    const orderRows = (rows: CandidateRow[]) =>
      rows
        .map((row): OrderedCandidate => {
          const candidate = toCompetitor(row, now);
          const sortKey = calculateSuggestionSortKey(sport, viewer, candidate);
          return { candidate, key: [row.cityDistanceM !== null, sortKey, row.userId] };
        })
        .filter(({ key }) => !cursor || compareKeys(key, cursor) > 0)
        .sort((left, right) => compareKeys(left.key, right.key));

    const cityCandidates = orderRows(await listCityCandidates(database, scan));
    if (search.area === 'city' || cityCandidates.length > PAGE_SIZE) return cityCandidates;
    const nearbyCities = await this.cities.listNearbyCities(viewer.cityId);
    return [...cityCandidates, ...orderRows(await listNearbyCandidates(database, scan, nearbyCities))];
  }

  private async loadSuggestions(
    viewer: Viewer,
    search: OpponentSearch,
    candidates: Candidate[],
  ): Promise<Suggestion[]> {
    const { database, mediaUrls } = this.context;
    const userIds = candidates.map(({ userId }) => userId);
    const [detailRows, recordRows] = await Promise.all([
      listSuggestionDetails(database, viewer.userId, search.sport, userIds),
      listMatchRecords(database, viewer.userId, userIds),
    ]);
    return candidates.flatMap((candidate) => {
      const details = detailRows.find(({ id }) => id === candidate.userId);
      const record =
        recordRows.find(
          ({ opponentId, sport }) => opponentId === candidate.userId && sport === search.sport,
        ) ?? EMPTY_RECORD;
      return details ? toSuggestion({ search, viewer, candidate, details, record }, mediaUrls) : [];
    });
  }
}

function compareKeys(left: OrderKey, right: OrderKey): number {
  const [leftIsOtherCity, leftSortKey, leftUserId] = left;
  const [rightIsOtherCity, rightSortKey, rightUserId] = right;
  return (
    Number(leftIsOtherCity) - Number(rightIsOtherCity) ||
    leftSortKey - rightSortKey ||
    Number(leftUserId > rightUserId) - Number(leftUserId < rightUserId)
  );
}
