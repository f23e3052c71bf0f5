import { calculateDistance, type Coordinate, PAGE_SIZE, VENUE_SEARCH_RADIUS_M } from '@outdo/domain';
import findTimeZone from '@photostructure/tz-lookup';
import type { Context } from '../common/context';
import type { Executor, Transaction } from '../common/database';
import { ForbiddenError, NotFoundError, ValidationError } from '../common/errors';
import { createPage, type Page } from '../common/pagination';
import { toMedia } from '../media/media.mapper';
import type { MediaService } from '../media/media.service';
import { findUserByEmail } from '../users/users.repository';
import type {
  ManagedVenue,
  NearbyVenue,
  NewVenue,
  VenueChanges,
  VenueDto,
  VenueSearch,
  VenueSummary,
} from './dto/venue.dto';
import type { Venue } from './entities/venue.entity';
import { replaceVenuePhotos } from './venue-photos.repository';
import {
  findHomeCoordinate,
  findVenue,
  findVenueDetail,
  insertManager,
  insertVenue,
  listFilteredVenues,
  listManagedVenues,
  listManagerIds,
  listNearestVenues,
  updateVenue,
  type VenueSummaryRow,
} from './venues.repository';

export class VenuesService {
  constructor(
    private readonly context: Context,
    private readonly media: MediaService,
  ) {}

  /** Returns the venue's id. Without `managerEmail`, the venue is listed but does not participate. */
  createVenue(venue: NewVenue, managerEmail?: string): Promise<string> {
    return this.context.database.runTransaction(async (transaction) => {
      const venueId = await insertVenue(transaction, {
        ...venue,
        timeZone: findTimeZone(venue.lat, venue.lon),
        participating: false,
        createdAt: this.context.clock.getCurrentDate(),
      });
      if (managerEmail) await linkManager(transaction, venueId, managerEmail);
      return venueId;
    });
  }

  addManager(venueId: string, managerEmail: string): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      if (!(await findVenue(transaction, venueId)))
        throw new ValidationError({ id: `${venueId} belongs to no venue` });
      await linkManager(transaction, venueId, managerEmail);
    });
  }

  async listNearbyVenues(viewerId: string, search: VenueSearch): Promise<Page<NearbyVenue>> {
    const { database, clock } = this.context;
    const center = await this.getSearchCenter(viewerId, search);
    const now = clock.getCurrentDate();
    const hasFilter = Boolean(search.sport || search.isOpenNow || search.isBookable);
    const rows = hasFilter
      ? await database.runTransaction((transaction) => listFilteredVenues(transaction, center, search, now))
      : await listNearestVenues(database, center, search, now);
    return createPage(
      rows
        .map((row) => ({ ...row, distanceM: Math.round(calculateDistance(center, row)) }))
        .filter(({ distanceM }) => distanceM <= VENUE_SEARCH_RADIUS_M),
      () => (search.cursor ?? 0) + PAGE_SIZE,
      (row) => this.toSummary(row),
    );
  }

  async getVenue(viewerId: string, venueId: string): Promise<VenueDto> {
    const { database, clock, mediaUrls } = this.context;
    const row = await findVenueDetail(database, viewerId, venueId, clock.getCurrentDate());
    if (!row) throw new NotFoundError('venue', venueId);
    return { ...this.toSummary(row), photos: row.photos.map((photo) => toMedia(photo, mediaUrls)) };
  }

  async listManagedVenues(userId: string): Promise<ManagedVenue[]> {
    const rows = await listManagedVenues(this.context.database, userId, this.context.clock.getCurrentDate());
    return rows.map((row) => this.toSummary(row));
  }

  async updateVenue(managerId: string, venueId: string, changes: VenueChanges): Promise<VenueDto> {
    await this.getManagedVenue(this.context.database, managerId, venueId);
    await updateVenue(this.context.database, venueId, changes);
    return this.getVenue(managerId, venueId);
  }

  async setPhotos(managerId: string, venueId: string, mediaIds: string[]): Promise<VenueDto> {
    await this.context.database.runTransaction(async (transaction) => {
      await this.getManagedVenue(transaction, managerId, venueId);
      const previousIds = await replaceVenuePhotos(transaction, venueId, mediaIds);
      const addedIds = mediaIds.filter((id) => !previousIds.includes(id));
      const removedIds = previousIds.filter((id) => !mediaIds.includes(id));
      await this.media.attachMedia(transaction, managerId, addedIds, ['photo']);
      await this.media.deleteMedia(transaction, removedIds);
    });
    return this.getVenue(managerId, venueId);
  }

  /** The access check of every console operation. */
  async getManagedVenue(executor: Executor, userId: string, venueId: string): Promise<Venue> {
    const venue = await findVenue(executor, venueId);
    if (!venue) throw new NotFoundError('venue', venueId);
    if (!(await listManagerIds(executor, venueId)).includes(userId)) {
      throw new ForbiddenError('not_venue_manager', `user ${userId} does not manage venue ${venueId}`);
    }
    return venue;
  }

  private async getSearchCenter(viewerId: string, { lat, lon }: VenueSearch): Promise<Coordinate> {
    if (lat !== undefined && lon !== undefined) return { lat, lon };
    const home = await findHomeCoordinate(this.context.database, viewerId);
    if (!home) throw new ValidationError({ lat: 'is required for a user without a home city' });
    return home;
  }

  private toSummary<Row extends VenueSummaryRow>(row: Row): Row & VenueSummary {
    return {
      ...row,
      thumbnailUrl: row.coverMediaId && this.context.mediaUrls.createUrl(row.coverMediaId, 'thumbnail'),
    };
  }
}

/** A venue starts to participate when it gets its first manager. */
async function linkManager(transaction: Transaction, venueId: string, managerEmail: string): Promise<void> {
  const manager = await findUserByEmail(transaction, managerEmail);
  if (!manager) throw new ValidationError({ manager: `${managerEmail} belongs to no account` });
  const isFirstManager = (await listManagerIds(transaction, venueId)).length === 0;
  await insertManager(transaction, { venueId, userId: manager.id });
  if (isFirstManager) await updateVenue(transaction, venueId, { participating: true });
}
