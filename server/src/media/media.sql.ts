import { raw, type Sql } from 'sql-template-tag';
import type { MediaRecord } from './entities/media.entity';

export type MediaRow = Pick<MediaRecord, 'id' | 'type' | 'width' | 'height' | 'durationS'>;

/** One JSON column of type `MediaRow`, for the row of `media` under `mediaAlias`. */
export function selectMedia(mediaAlias: string): Sql {
  return raw(`json_build_object('id', ${mediaAlias}.id, 'type', ${mediaAlias}.type, 'width', ${mediaAlias}.width,
    'height', ${mediaAlias}.height, 'durationS', ${mediaAlias}.duration_s)`);
}
