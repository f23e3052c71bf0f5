import type { MediaVariant } from '../common/media-urls';
import type { MediaRow } from './media.sql';

/** An upload after its conversion, with the temporary file of each variant. */
export interface ConvertedMedia extends Omit<MediaRow, 'id'> {
  files: { variant: MediaVariant; path: string }[];
}
