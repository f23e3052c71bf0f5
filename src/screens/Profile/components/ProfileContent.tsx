import { type ComponentType, type ReactNode, useState } from 'react';
import { Column, Gutter, Row, SegmentedControl, Skeleton, SkeletonBlock } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useBadges } from '../../../hooks/useBadges';
import { useRatings } from '../../../hooks/useRatings';
import { useUserStatistics } from '../../../hooks/useUserStatistics';
import type { AthleteProfile } from '../../../models/user.model';
import { radii, spacing } from '../../../theme';
import { ProfileHeader } from './ProfileHeader';
import type { ProfileTabProps } from './ProfileTabProps';
import { ProgressTab } from './ProgressTab';
import { ActivitiesTab, PostsTab, ResultsTab } from './RecordTabs';

const TABS = {
  Progress: ProgressTab,
  Activities: ActivitiesTab,
  Results: ResultsTab,
  Posts: PostsTab,
} satisfies Record<string, ComponentType<ProfileTabProps>>;
type TabName = keyof typeof TABS;
const TAB_OPTIONS = (Object.keys(TABS) as TabName[]).map((name) => ({ value: name, label: name }));

/** @param actions Shown between the header and the tabs. */
export function ProfileContent({ athlete, actions }: { athlete: AthleteProfile; actions: ReactNode }) {
  const { userId } = useAccount();
  const [tabName, setTabName] = useState<TabName>('Progress');
  const Tab = TABS[tabName];
  const header = (
    <Column gap={spacing.md} style={{ paddingBottom: spacing.md }}>
      <ProfileHeader athlete={athlete} />
      {actions}
      <SegmentedControl options={TAB_OPTIONS} value={tabName} onChange={setTabName} />
    </Column>
  );
  return <Tab athlete={athlete} isOwn={athlete.id === userId} header={header} />;
}

/** Starts the first tab's requests, so that they do not wait for the profile's. */
export function ProfileSkeleton({ userId }: { userId: string }) {
  useUserStatistics(userId);
  useRatings(userId);
  useBadges(userId);
  return (
    <Gutter>
      <Skeleton>
        <Row gap={14}>
          <SkeletonBlock width={88} height={88} radius={radii.full} />
          <Column flex={1} gap={spacing.md}>
            <SkeletonBlock width="70%" height={26} />
            <SkeletonBlock width="90%" height={12} />
          </Column>
        </Row>
        <SkeletonBlock width="75%" height={24} />
        <SkeletonBlock height={44} radius={radii.control} />
        <SkeletonBlock height={220} />
      </Skeleton>
    </Gutter>
  );
}
