import { View } from 'react-native';
import type { MatchMember } from '../../models/match.model';
import { colors } from '../../theme';
import { Avatar } from '../ui';

/** One member's avatar, or the first two of a team overlapping in the same square. */
export function TeamAvatar({ members, size = 40 }: { members: MatchMember[]; size?: number }) {
  const [first, second] = members;
  if (!second) return <Avatar user={first?.user ?? null} size={size} />;
  const memberSize = Math.round(size * 0.66);
  return (
    <View style={{ width: size, height: size }}>
      <Avatar user={first?.user ?? null} size={memberSize} />
      <View
        style={{
          position: 'absolute',
          right: -3,
          bottom: -3,
          borderRadius: size,
          borderWidth: 2,
          borderColor: colors.surface,
        }}
      >
        <Avatar user={second.user} size={memberSize} />
      </View>
    </View>
  );
}
