import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  Column,
  Logo,
  Notice,
  Screen,
  ScrollContent,
  Spacer,
  TabHeader,
  Text,
  Touchable,
} from '../../components/ui';
import { useAppContext } from '../../hooks/useAppContext';
import { useIsPhoneSignInEnabled } from '../../hooks/useAuth';
import type { ScreenProps } from '../../routes';
import { colors, heights, spacing } from '../../theme';
import { WelcomeIllustration } from './components/WelcomeIllustration';

const MIN_HEIGHT_FOR_ILLUSTRATION = 720;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const isPhoneSignInEnabled = useIsPhoneSignInEnabled();
  const { pendingLink, session } = useAppContext();
  const isSessionExpired = useStore(
    session.state,
    (state) => state.status === 'signedOut' && state.isExpired,
  );
  const hasPendingLink = useStore(pendingLink, ({ path }) => path !== null);
  const { height } = useWindowDimensions();
  return (
    <Screen coverSport="run" coverHeight={height * 0.62} header={<TabHeader title={<Logo />} />}>
      <ScrollContent>
        <Spacer />
        {height >= MIN_HEIGHT_FOR_ILLUSTRATION && !isSessionExpired && <WelcomeIllustration />}
        <Spacer />
        <Column role="heading" accessible>
          <Text variant="slogan" allowFontScaling={false}>
            FIND A RIVAL.
          </Text>
          <Text
            variant="slogan"
            allowFontScaling={false}
            color={colors.accent}
            style={{ marginTop: -spacing.md }}
          >
            OUTDO THEM.
          </Text>
        </Column>
        <Text color={colors.textSecondary} style={{ marginTop: -spacing.sm }}>
          Challenges, matches and rankings with people who play at your level.
        </Text>
        {isSessionExpired && (
          <Notice
            icon="lock-closed-outline"
            color={colors.accent}
            message="You were signed out. Anything waiting to sync uploads when you sign in again."
          />
        )}
        {hasPendingLink && (
          <Notice
            icon="mail-unread-outline"
            color={colors.accent}
            message="Your link opens as soon as you're in."
          />
        )}
        <Column gap={spacing.md}>
          <Button label="Create an account" onPress={() => navigation.navigate('SignUp')} />
          {isPhoneSignInEnabled && (
            <Button
              label="Continue with phone"
              variant="secondary"
              icon="call-outline"
              onPress={() => navigation.navigate('PhoneSignIn')}
            />
          )}
          <Touchable
            onPress={() => navigation.navigate('SignIn')}
            style={{ minHeight: heights.touchTarget, justifyContent: 'center' }}
          >
            <Text color={colors.textSecondary} align="center">
              Already a member? <Text variant="bodyStrong">Sign in</Text>
            </Text>
          </Touchable>
        </Column>
      </ScrollContent>
    </Screen>
  );
}
