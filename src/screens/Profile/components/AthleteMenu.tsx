import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ReportSheet } from '../../../components/posts';
import { IconButton, MenuSheet } from '../../../components/ui';
import { useBlockAthlete, useRemoveFollower } from '../../../hooks/useFollows';
import type { AthleteProfile } from '../../../models/user.model';

export function AthleteMenu({ athlete }: { athlete: AthleteProfile }) {
  const navigation = useNavigation();
  const blockAthlete = useBlockAthlete();
  const removeFollower = useRemoveFollower();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReportOpen, setIsReportOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More options" onPress={() => setIsMenuOpen(true)} />
      <MenuSheet
        title={athlete.displayName}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          {
            label: 'Head to head',
            icon: 'swap-horizontal',
            onPress: () => navigation.navigate('HeadToHead', { userId: athlete.id }),
          },
          athlete.isFollowingViewer && {
            label: 'Remove follower',
            subtitle: `${athlete.firstName} follows you`,
            icon: 'person-remove-outline',
            onPress: () => void removeFollower(athlete),
          },
          { label: 'Report', icon: 'flag-outline', onPress: () => setIsReportOpen(true) },
          {
            label: 'Block',
            icon: 'ban-outline',
            isDestructive: true,
            onPress: () => void blockAthlete(athlete, () => navigation.goBack()),
          },
        ]}
      />
      <ReportSheet
        targetType="athlete"
        targetId={athlete.id}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
