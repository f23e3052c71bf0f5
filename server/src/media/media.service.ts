import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { MEDIA_TYPES, type MediaType } from '@outdo/domain';
import { addMilliseconds, DAY_MS } from '../common/clock';
import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import { NotFoundError, ValidationError } from '../common/errors';
import type { Job } from '../common/job-queue';
import { MEDIA_VARIANTS, type MediaVariant } from '../common/media-urls';
import type { ConvertedMedia } from './converted-media';
import type { Media, SignedMediaRequest } from './dto/media.dto';
import type { ByteRange, MediaStorage } from './media-storage';
import { assertWithinLimits } from './media.errors';
import { toMedia } from './media.mapper';
import {
  deleteMediaRows,
  deleteUnattachedMedia,
  findServedMedia,
  hasMedia,
  insertMedia,
  listUserMediaIds,
  markMediaAttached,
} from './media.repository';
import type { MediaRow } from './media.sql';
import { convertPhoto, detectPhotoFormat } from './photo-converter';
import { convertVideo } from './video-converter';

const UNATTACHED_MEDIA_LIFETIME_MS = DAY_MS;
const COPY_CHUNK_BYTES = 1024 * 1024;
const CONTENT_TYPES: Record<MediaType, string> = { photo: 'image/jpeg', video: 'video/mp4' };

export interface StoredFile {
  contentType: string;
  sizeBytes: number;
  createStream(range?: ByteRange): Readable;
}

export class MediaService {
  private readonly deleteFilesJob: Job<{ mediaIds: string[] }>;
  private readonly expireUploadJob: Job<{ mediaId: string }>;

  constructor(
    private readonly context: Context,
    private readonly storage: MediaStorage,
  ) {
    const { jobs } = context;
    this.deleteFilesJob = jobs.defineJob('delete-media-files', ({ mediaIds }) => this.deleteFiles(mediaIds));
    this.expireUploadJob = jobs.defineJob('expire-upload', ({ mediaId }) => this.expireUpload(mediaId));
  }

  /** @param writeUpload Writes the uploaded bytes to a temporary `path`. */
  async storeUpload(userId: string, writeUpload: (path: string) => Promise<void>): Promise<Media> {
    const workingDirectory = await mkdtemp(join(tmpdir(), 'outdo-upload-'));
    try {
      const uploadPath = join(workingDirectory, 'upload');
      await writeUpload(uploadPath);
      return await this.saveMedia(userId, await convertUpload(uploadPath, workingDirectory));
    } finally {
      await rm(workingDirectory, { recursive: true, force: true });
    }
  }

  storeBuffer(userId: string, content: Buffer): Promise<Media> {
    return this.storeUpload(userId, (path) => writeFile(path, content));
  }

  /** Claims the user's uploads for one record, and returns them. An upload can be attached once. */
  async attachMedia(
    transaction: Transaction,
    userId: string,
    mediaIds: string[],
    types: readonly MediaType[] = MEDIA_TYPES,
  ): Promise<MediaRow[]> {
    if (mediaIds.length === 0) return [];
    const rows = await markMediaAttached(transaction, userId, mediaIds, types);
    if (rows.length !== mediaIds.length) {
      const rule = `must be distinct, unattached uploads of the caller, of type ${types.join(' or ')}`;
      throw new ValidationError({ mediaIds: rule }, 'media_unavailable');
    }
    return rows;
  }

  /** Like `attachMedia`, for a request with a single `mediaId`. */
  async attachPhoto(transaction: Transaction, userId: string, mediaId: string): Promise<void> {
    const [row] = await markMediaAttached(transaction, userId, [mediaId], ['photo']);
    if (!row)
      throw new ValidationError(
        { mediaId: 'must be an unattached photo upload of the caller' },
        'media_unavailable',
      );
  }

  /** Deletes the rows now, and the files after the commit. */
  async deleteMedia(transaction: Transaction, mediaIds: string[]): Promise<void> {
    if (mediaIds.length === 0) return;
    await deleteMediaRows(transaction, mediaIds);
    await this.deleteFilesJob.enqueue(transaction, { mediaIds });
  }

  /** Deletes the files before the rows, so that a repeat after a failure finds what is left. */
  async deleteUserMedia(userId: string): Promise<void> {
    const mediaIds = await listUserMediaIds(this.context.database, userId);
    await this.deleteFiles(mediaIds);
    await deleteMediaRows(this.context.database, mediaIds);
  }

  async getSignedFile({ id, variant, expiresMs, signature }: SignedMediaRequest): Promise<StoredFile> {
    const { mediaUrls, database } = this.context;
    const key = getStorageKey(id, variant);
    const media =
      mediaUrls.isValidUrl(id, variant, expiresMs, signature) && (await findServedMedia(database, id));
    const sizeBytes = media && (await this.storage.findFileSize(key));
    if (!media || !sizeBytes) throw new NotFoundError('media', id);
    return {
      contentType: CONTENT_TYPES[media.type],
      sizeBytes,
      createStream: (range) => this.storage.readFile(key, range),
    };
  }

  /** The expiry job is stored before the files, so that a failure in between leaves none behind. */
  private async saveMedia(userId: string, { files, ...properties }: ConvertedMedia): Promise<Media> {
    const { database, clock, mediaUrls } = this.context;
    const media = {
      ...properties,
      id: randomUUID(),
      userId,
      isAttached: false,
      createdAt: clock.getCurrentDate(),
    };
    await database.runTransaction(async (transaction) => {
      await insertMedia(transaction, media);
      const expiresAt = addMilliseconds(media.createdAt, UNATTACHED_MEDIA_LIFETIME_MS);
      await this.expireUploadJob.enqueue(transaction, { mediaId: media.id }, expiresAt);
    });
    for (const { variant, path } of files) {
      await this.storage.saveFile(
        getStorageKey(media.id, variant),
        createReadStream(path, { highWaterMark: COPY_CHUNK_BYTES }),
      );
    }
    return toMedia(media, mediaUrls);
  }

  private async expireUpload(mediaId: string): Promise<void> {
    await deleteUnattachedMedia(this.context.database, mediaId);
    if (!(await hasMedia(this.context.database, mediaId))) await this.deleteFiles([mediaId]);
  }

  private async deleteFiles(mediaIds: string[]): Promise<void> {
    for (const mediaId of mediaIds) {
      await Promise.all(
        MEDIA_VARIANTS.map((variant) => this.storage.deleteFile(getStorageKey(mediaId, variant))),
      );
    }
  }
}

function getStorageKey(mediaId: string, variant: MediaVariant): string {
  return `${mediaId}-${variant}`;
}

/** The content decides the type; the file name and declared content type are ignored. */
async function convertUpload(path: string, outputDirectory: string): Promise<ConvertedMedia> {
  const photoFormat = await detectPhotoFormat(path);
  assertWithinLimits({ type: photoFormat ? 'photo' : 'video', sizeBytes: (await stat(path)).size });
  return photoFormat ? convertPhoto(path, photoFormat, outputDirectory) : convertVideo(path, outputDirectory);
}
