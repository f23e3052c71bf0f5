import type { AttachmentType } from '@outdo/domain';
import type { LocalMedia } from '../gateways/media.gateways';

export type PostRoutes = {
  PostDetail: { postId: string; isCommenting?: boolean };
  PostComposer:
    { activityId?: string; matchId?: string; challengeId?: string; media?: LocalMedia } | undefined;
  PostAttachmentPicker: { type: AttachmentType };
};
