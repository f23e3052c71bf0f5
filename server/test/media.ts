import { readdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';
import supertest from 'supertest';
import type { Media } from '../src/media/dto/media.dto';
import type { ErrorBody, TestServer } from './test-server';

export function readFixture(fileName: string): Promise<Buffer> {
  return readFile(new URL(`./fixtures/${fileName}`, import.meta.url));
}

export function buildPhoto(width = 80, height = 60): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } })
    .jpeg()
    .toBuffer();
}

/** Always declares a JPEG, since the server must go by the content. */
export async function sendUpload<Body = ErrorBody>(
  server: TestServer,
  user: { id: string },
  content: Buffer,
) {
  const response = await supertest(server.url)
    .post('/media')
    .auth(await server.getAccessToken(user), { type: 'bearer' })
    .attach('file', content, { filename: 'upload.jpg', contentType: 'image/jpeg' });
  return { status: response.status, body: response.body as Body };
}

/** Uploads `content`, or a small photo. */
export async function uploadMedia(
  server: TestServer,
  user: { id: string },
  content?: Buffer,
): Promise<Media> {
  const { status, body } = await sendUpload<Media>(server, user, content ?? (await buildPhoto()));
  if (status !== 201) throw new Error(`post /media answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Requests a signed URL from the test server, whose port differs from that of PUBLIC_URL. */
export async function downloadMedia(
  server: TestServer,
  url: string | null,
  headers: Record<string, string> = {},
) {
  const { pathname, search } = new URL(String(url));
  const response = await fetch(server.url + pathname + search, { headers });
  return {
    status: response.status,
    headers: response.headers,
    content: Buffer.from(await response.arrayBuffer()),
  };
}

export async function listStoredFiles(server: TestServer, mediaId: string): Promise<string[]> {
  const paths = await readdir(server.dependencies.config.MEDIA_DIRECTORY, { recursive: true });
  return paths.filter((path) => path.includes(mediaId));
}
