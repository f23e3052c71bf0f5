import { createPageSchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import {
  managedVenueSchema,
  nearbyVenueSchema,
  venueChangesSchema,
  venuePhotosSchema,
  venueSchema,
  venueSearchSchema,
} from './dto/venue.dto';
import type { VenuesService } from './venues.service';

export function createVenueRoutes(venues: VenuesService): Route[] {
  return [
    defineRoute({
      operationId: 'listNearbyVenues',
      summary: 'List the venues within 50 km, nearest first',
      method: 'get',
      path: '/venues',
      access: 'user',
      query: venueSearchSchema,
      response: createPageSchema(nearbyVenueSchema),
      handle: ({ userId, query }) => venues.listNearbyVenues(userId, query),
    }),
    defineRoute({
      operationId: 'getVenue',
      summary: 'Get a venue',
      method: 'get',
      path: '/venues/{id}',
      access: 'user',
      params: idParamsSchema,
      response: venueSchema,
      handle: ({ userId, params }) => venues.getVenue(userId, params.id),
    }),
    defineRoute({
      operationId: 'listManagedVenues',
      summary: 'List the venues that the user manages, in one page',
      method: 'get',
      path: '/me/venues',
      access: 'user',
      response: createPageSchema(managedVenueSchema),
      handle: async ({ userId }) => ({ items: await venues.listManagedVenues(userId), nextCursor: null }),
    }),
    defineRoute({
      operationId: 'updateVenue',
      summary: "Edit a venue's information and hours, as its manager",
      method: 'patch',
      path: '/venues/{id}',
      access: 'user',
      params: idParamsSchema,
      body: venueChangesSchema,
      response: venueSchema,
      handle: ({ userId, params, body }) => venues.updateVenue(userId, params.id, body),
    }),
    defineRoute({
      operationId: 'setVenuePhotos',
      summary: "Replace a venue's photos, as its manager",
      method: 'put',
      path: '/venues/{id}/photos',
      access: 'user',
      params: idParamsSchema,
      body: venuePhotosSchema,
      response: venueSchema,
      handle: ({ userId, params, body }) => venues.setPhotos(userId, params.id, body.mediaIds),
    }),
  ];
}
