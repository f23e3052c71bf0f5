import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import {
  playingProfileChangesSchema,
  playingProfileSchema,
  sharedAvailabilitySchema,
} from './dto/playing-profile.dto';
import type { PlayingProfilesService } from './playing-profiles.service';

export function createPlayingProfileRoutes(playingProfiles: PlayingProfilesService): Route[] {
  return [
    defineRoute({
      operationId: 'getPlayingProfile',
      summary: 'Get the own weekly availability and "Open to play"',
      method: 'get',
      path: '/me/playing-profile',
      access: 'user',
      response: playingProfileSchema,
      handle: ({ userId }) => playingProfiles.getProfile(userId),
    }),
    defineRoute({
      operationId: 'updatePlayingProfile',
      summary: 'Change the own weekly availability or "Open to play"',
      method: 'patch',
      path: '/me/playing-profile',
      access: 'user',
      body: playingProfileChangesSchema,
      rateLimit: { name: 'playingProfile', requestCount: 300, windowS: 3600 },
      response: playingProfileSchema,
      handle: ({ userId, body }) => playingProfiles.updateProfile(userId, body),
    }),
    defineRoute({
      operationId: 'getSharedAvailability',
      summary: 'Get the times of the week at which the viewer and an athlete are both free',
      method: 'get',
      path: '/users/{id}/shared-availability',
      access: 'user',
      params: idParamsSchema,
      response: sharedAvailabilitySchema,
      handle: ({ userId, params }) => playingProfiles.getSharedAvailability(userId, params.id),
    }),
  ];
}
