import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import type { UserSummary } from '../../models/user.model';
import { avatarGradients, colors } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ANONYMOUS_GRADIENT = [colors.surfaceSelected, colors.surfaceRaised] as const;

interface AvatarProps {
  /** Null for a hidden or former athlete. */
  user: UserSummary | null;
  size?: number;
  ringColor?: string;
}

export function Avatar({ user, size = 40, ringColor }: AvatarProps) {
  const initials = user ? getInitials(user.displayName) : '';
  return (
    <View
      aria-hidden
      style={
        ringColor ? { padding: 2, borderWidth: 2, borderColor: ringColor, borderRadius: size } : undefined
      }
    >
      <LinearGradient
        colors={user ? pickGradient(user.id) : ANONYMOUS_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}
      >
        {initials ? (
          <Text
            variant="numeral"
            allowFontScaling={false}
            style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
          >
            {initials}
          </Text>
        ) : (
          <Icon name="person" size={size * 0.48} color={colors.textSecondary} />
        )}
        {user?.avatarUrl ? (
          <Image source={user.avatarUrl} recyclingKey={user.id} alt="" style={StyleSheet.absoluteFill} />
        ) : null}
      </LinearGradient>
    </View>
  );
}

export function AvatarStack({ users, size = 26 }: { users: UserSummary[]; size?: number }) {
  return (
    <Row>
      {users.map((user, index) => (
        <View
          key={user.id}
          style={{
            marginLeft: index === 0 ? 0 : -size / 5,
            borderRadius: size,
            borderWidth: 2,
            borderColor: colors.surface,
          }}
        >
          <Avatar user={user} size={size} />
        </View>
      ))}
    </Row>
  );
}

function getInitials(displayName: string): string {
  const firstLetters = displayName.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (
    firstLetters.length > 1 ? `${firstLetters[0]}${firstLetters.at(-1)}` : (firstLetters[0] ?? '')
  ).toUpperCase();
}

function pickGradient(userId: string) {
  const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarGradients[checksum % avatarGradients.length] ?? ANONYMOUS_GRADIENT;
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
