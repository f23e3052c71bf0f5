import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import { ActiveRecordingBar } from '../components/recording/ActiveRecordingBar';
import { AccentFill, Icon, type IconName, Text, Touchable } from '../components/ui';
import { accentGlow, colors, radii, spacing } from '../theme';

const RECORD_BUTTON_RADIUS = 18;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const renderTab = (name: string, icon: IconName, activeIcon: IconName) => {
    const isActive = state.routeNames[state.index] === name;
    const color = isActive ? colors.accent : colors.textSecondary;
    return (
      <Touchable
        role="tab"
        aria-selected={isActive}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <IconPill $isActive={isActive}>
          <Icon name={isActive ? activeIcon : icon} size={22} color={color} />
        </IconPill>
        <Text variant="tiny" color={color} maxFontSizeMultiplier={1.15}>
          {name}
        </Text>
      </Touchable>
    );
  };

  return (
    <View>
      <ActiveRecordingBar />
      <Bar role="tablist" style={{ paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.sm) }}>
        {renderTab('Feed', 'home-outline', 'home')}
        {renderTab('Discover', 'compass-outline', 'compass')}
        <Touchable
          role="tab"
          aria-selected={false}
          onPress={() => navigation.navigate('Record')}
          style={styles.tab}
        >
          <View style={styles.recordButton}>
            <AccentFill radius={RECORD_BUTTON_RADIUS} />
            <Icon name="radio-button-on" size={24} color={colors.textOnAccent} />
          </View>
          <Text variant="tiny" color={colors.textSecondary} maxFontSizeMultiplier={1.15}>
            Record
          </Text>
        </Touchable>
        {renderTab('Compete', 'trophy-outline', 'trophy')}
        {renderTab('Profile', 'person-outline', 'person')}
      </Bar>
    </View>
  );
}

const Bar = styled.View`
  margin: 0 -1px -1px;
  padding: ${spacing.sm}px ${spacing.xs}px 0;
  flex-direction: row;
  border: 1px solid ${colors.border};
  border-top-left-radius: ${radii.card}px;
  border-top-right-radius: ${radii.card}px;
  background-color: ${colors.surface};
`;

const IconPill = styled.View<{ $isActive: boolean }>`
  width: 54px;
  height: 32px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: 16px;
  background-color: ${({ $isActive }) => ($isActive ? colors.accentSurface : colors.transparent)};
`;

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 3 },
  recordButton: {
    width: 52,
    height: 50,
    marginTop: -18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RECORD_BUTTON_RADIUS,
    boxShadow: accentGlow,
  },
});
