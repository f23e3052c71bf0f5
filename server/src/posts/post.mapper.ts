import { getNarrowerVisibility } from '@outdo/domain';
import { toActivitySummary } from '../activities/activity.mapper';
import type { MediaUrls } from '../common/media-urls';
import { toMedia } from '../media/media.mapper';
import { toUserSummary } from '../users/user.mapper';
import type { AttachedPostRow } from './attachments.service';
import type { PostDto } from './dto/post.dto';

export function toPost(row: AttachedPostRow, mediaUrls: MediaUrls): PostDto {
  const isAttachmentMissing = row.attachmentType !== null && row[row.attachmentType] === null;
  const widestVisibility = isAttachmentMissing ? 'private' : (row.activity?.visibility ?? 'public');
  return {
    ...row,
    author: toUserSummary(row.author, mediaUrls),
    visibility: getNarrowerVisibility(row.visibility, widestVisibility),
    media: row.media.map((media) => toMedia(media, mediaUrls)),
    activity: row.activity && toActivitySummary(row.activity),
  };
}
