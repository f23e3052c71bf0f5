import { basename, dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { LIMITS } from '@outdo/domain';
import type { Request, Response } from 'express';
import multer from 'multer';
import { hasErrorCode } from '../common/database';
import { ApiError, ValidationError } from '../common/errors';
import { createLimitError } from './media.errors';
import type { StoredFile } from './media.service';

export const FILE_FIELD = 'file';
const CACHE_LIFETIME_S = 6 * 3600;

/** Streams the request's multipart file to `path`. */
export async function receiveFile(request: Request, response: Response, path: string): Promise<void> {
  const parser = multer({
    storage: multer.diskStorage({
      destination: (_request, _file, callback) => callback(null, dirname(path)),
      filename: (_request, _file, callback) => callback(null, basename(path)),
    }),
    // The parser may reject a file of exactly `fileSize` bytes.
    limits: { fileSize: LIMITS.videoBytes + 1, files: 1, fields: 10, fieldSize: 1024 },
  });
  try {
    await promisify(parser.single(FILE_FIELD))(request, response);
  } catch (error) {
    if (hasErrorCode(error, 'LIMIT_FILE_SIZE')) throw createLimitError('video_too_large');
    if (!(error instanceof Error) || ('syscall' in error && !request.destroyed)) throw error;
    throw new ValidationError({
      [FILE_FIELD]: `must be the one file of a multipart body (${error.message})`,
    });
  }
  if (!request.file) throw new ValidationError({ [FILE_FIELD]: 'is required, as a multipart file' });
}

/** Sends the file, or its one requested byte range. Any other Range header gets the whole file. */
export async function sendFile(request: Request, response: Response, file: StoredFile): Promise<void> {
  const ranges = request.range(file.sizeBytes, { combine: true });
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${file.sizeBytes}`);
    throw new ApiError(416, 'range_not_satisfiable', `Range must start before byte ${file.sizeBytes}`);
  }
  const range =
    Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  response.set({
    'Content-Type': file.contentType,
    'Content-Length': String(range ? range.end - range.start + 1 : file.sizeBytes),
    'Accept-Ranges': 'bytes',
    'Cache-Control': `private, max-age=${CACHE_LIFETIME_S}, immutable`,
    // helmet's default would block the file in a page of another origin.
    'Cross-Origin-Resource-Policy': 'cross-origin',
  });
  if (request.method === 'HEAD') return void response.end();
  try {
    await pipeline(file.createStream(range), response);
  } catch (error) {
    // A video player closes the connection whenever it seeks.
    if (!hasErrorCode(error, 'ERR_STREAM_PREMATURE_CLOSE')) throw error;
  }
}
