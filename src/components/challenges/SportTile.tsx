import type { Sport } from '@outdo/domain';
import { View } from 'react-native';
import { radii, sportThemes, withOpacity } from '../../theme';
import { SportIcon } from '../ui';

const SIZE = 40;

export function SportTile({ sport }: { sport: Sport }) {
  return (
    <View
      style={{
        width: SIZE,
        height: SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
        backgroundColor: withOpacity(sportThemes[sport].color, 0.16),
      }}
    >
      <SportIcon sport={sport} size={22} />
    </View>
  );
}
