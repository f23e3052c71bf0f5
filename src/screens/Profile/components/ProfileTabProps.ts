import type { ReactElement } from 'react';
import type { AthleteProfile } from '../../../models/user.model';

export interface ProfileTabProps {
  athlete: AthleteProfile;
  isOwn: boolean;
  /** The profile's header and tab bar, which scroll with the tab's content. */
  header: ReactElement;
}
