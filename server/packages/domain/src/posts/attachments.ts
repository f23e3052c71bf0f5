import { VISIBILITIES, type Visibility } from '../visibility';

export const ATTACHMENT_TYPES = ['activity', 'match', 'challenge'] as const;
export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

export function getNarrowerVisibility(left: Visibility, right: Visibility): Visibility {
  return VISIBILITIES.indexOf(left) > VISIBILITIES.indexOf(right) ? left : right;
}
