import type { Sport } from '@outdo/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { colors, spacing } from '../../theme';
import { CoverArt } from './CoverArt';
import { OfflineBanner } from './OfflineBanner';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** The main actions, side by side, pinned above the home bar and the keyboard. Give each a `flex`. */
  footer?: ReactNode;
  /** Draws the sport's cover art behind the top of the screen. */
  coverSport?: Sport;
  coverHeight?: number;
  /** The tab bar already clears the home bar. */
  isTab?: boolean;
}

/** The frame of a screen: safe areas, keyboard avoidance, header, offline banner and footer. */
export function Screen({ header, footer, coverSport, coverHeight = 230, isTab, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}
    >
      {coverSport && (
        <CoverArt sport={coverSport} fadeColor={colors.background} height={insets.top + coverHeight} />
      )}
      {header}
      <OfflineBanner />
      <View style={{ flex: 1 }}>{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
      <View style={{ height: bottomInset }} />
    </KeyboardAvoidingView>
  );
}

interface ScrollContentProps extends PropsWithChildren {
  gap?: number;
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling body, inside the gutter. */
export function ScrollContent({ gap = spacing.lg, onRefresh, children }: ScrollContentProps) {
  return (
    <ScrollView
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      tabIndex={0}
      contentContainerStyle={{
        flexGrow: 1,
        gap,
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.xs,
        paddingBottom: spacing.xxl,
      }}
    >
      {children}
    </ScrollView>
  );
}

/** Content inside the gutter that does not scroll, such as filters above a list. */
export const Gutter = styled.View`
  padding: 0 ${spacing.gutter}px ${spacing.sm}px;
  gap: ${spacing.sm}px;
`;

const Footer = styled.View`
  padding: ${spacing.md}px ${spacing.gutter}px;
  flex-direction: row;
  align-items: center;
  gap: 10px;
  border-top-width: 1px;
  border-top-color: ${colors.border};
`;
