import { createPageSchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import {
  athleteProfileSchema,
  athleteSchema,
  athleteSearchSchema,
  ownProfileSchema,
  profileChangesSchema,
} from './dto/user.dto';
import type { UsersService } from './users.service';

export function createUserRoutes(users: UsersService): Route[] {
  return [
    defineRoute({
      operationId: 'getOwnProfile',
      summary: 'Read the own profile',
      method: 'get',
      path: '/me',
      access: 'user',
      response: ownProfileSchema,
      handle: ({ userId }) => users.getOwnProfile(userId),
    }),
    defineRoute({
      operationId: 'updateProfile',
      summary: 'Change the own profile',
      method: 'patch',
      path: '/me',
      access: 'user',
      body: profileChangesSchema,
      response: ownProfileSchema,
      handle: ({ userId, body }) => users.updateProfile(userId, body),
    }),
    defineRoute({
      operationId: 'searchAthletes',
      summary: 'Search athletes by name, sport and city',
      method: 'get',
      path: '/users',
      access: 'user',
      query: athleteSearchSchema,
      response: createPageSchema(athleteSchema),
      handle: ({ userId, query }) => users.searchAthletes(userId, query),
    }),
    defineRoute({
      operationId: 'getAthleteProfile',
      summary: "Read an athlete's profile",
      method: 'get',
      path: '/users/{id}',
      access: 'user',
      params: idParamsSchema,
      response: athleteProfileSchema,
      handle: ({ userId, params }) => users.getAthleteProfile(userId, params.id),
    }),
  ];
}
