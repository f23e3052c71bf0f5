import type { MediaUrls } from '../common/media-urls';
import type { Media } from './dto/media.dto';
import type { MediaRow } from './media.sql';

export function toMedia(row: MediaRow, mediaUrls: MediaUrls): Media {
  return {
    id: row.id,
    type: row.type,
    url: mediaUrls.createUrl(row.id, 'display'),
    thumbnailUrl: row.type === 'photo' ? mediaUrls.createUrl(row.id, 'thumbnail') : null,
    w: row.width,
    h: row.height,
    durationS: row.durationS,
  };
}
