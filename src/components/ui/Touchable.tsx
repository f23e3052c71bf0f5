import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  const scale = useReducedMotion() ? 1 : 0.97;
  return (
    <Pressable
      role={role}
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: 0.8, transform: [{ scale }] }]}
    />
  );
}
