import { View, type ViewProps, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { colors } from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: number;
  flex?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap, flex, align, justify, style, ...props }: LayoutProps) {
  return <View {...props} style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]} />;
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }) {
  return (
    <Column
      {...props}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

export const Spacer = styled.View`
  flex-grow: 1;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${colors.border};
`;
