import { z } from 'zod';
import { defineRoute, type Route } from '../common/route';
import { idSchema } from '../common/schemas';
import { ownProfileSchema } from '../users/dto/user.dto';
import type { AvatarsService } from './avatars.service';
import { mediaFileParamsSchema, mediaSchema, mediaSignatureSchema } from './dto/media.dto';
import { FILE_FIELD, receiveFile, sendFile } from './file-transfer';
import type { MediaService } from './media.service';

export function createMediaRoutes(media: MediaService, avatars: AvatarsService): Route[] {
  return [
    defineRoute({
      operationId: 'uploadMedia',
      summary: 'Upload a photo or video, which is deleted unless it is attached within 24 hours',
      method: 'post',
      path: '/media',
      access: 'user',
      fileField: FILE_FIELD,
      rateLimit: { name: 'media-uploads', requestCount: 300, windowS: 3600 },
      response: mediaSchema,
      successStatuses: [201],
      handle: ({ userId, request, response }) =>
        media.storeUpload(userId, (path) => receiveFile(request, response, path)),
    }),
    defineRoute({
      operationId: 'getMediaFile',
      summary: 'Download a file, or a byte range of it, through its signed URL',
      method: 'get',
      path: '/media/{id}/{variant}',
      access: 'public',
      params: mediaFileParamsSchema,
      query: mediaSignatureSchema,
      rawContentType: '*/*',
      successStatuses: [200, 206],
      handle: async ({ params, query, request, response }) =>
        sendFile(request, response, await media.getSignedFile({ ...params, ...query })),
    }),
    defineRoute({
      operationId: 'setAvatar',
      summary: 'Use an uploaded photo as the avatar',
      method: 'put',
      path: '/me/avatar',
      access: 'user',
      body: z.object({ mediaId: idSchema }),
      response: ownProfileSchema,
      handle: ({ userId, body }) => avatars.setAvatar(userId, body.mediaId),
    }),
    defineRoute({
      operationId: 'deleteAvatar',
      summary: 'Remove the avatar',
      method: 'delete',
      path: '/me/avatar',
      access: 'user',
      response: ownProfileSchema,
      handle: ({ userId }) => avatars.setAvatar(userId, null),
    }),
  ];
}
