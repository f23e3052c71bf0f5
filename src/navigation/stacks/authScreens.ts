import { PasswordResetRequestScreen } from '../../screens/Auth/PasswordResetRequestScreen';
import { PasswordResetScreen } from '../../screens/Auth/PasswordResetScreen';
import { PhoneCodeScreen } from '../../screens/Auth/PhoneCodeScreen';
import { PhoneSignInScreen } from '../../screens/Auth/PhoneSignInScreen';
import { SignInScreen } from '../../screens/Auth/SignInScreen';
import { SignUpScreen } from '../../screens/Auth/SignUpScreen';
import { WelcomeScreen } from '../../screens/Auth/WelcomeScreen';
import type { ScreenDefinitions } from './ScreenDefinitions';

export const authScreens: ScreenDefinitions = {
  Welcome: { component: WelcomeScreen },
  SignUp: { component: SignUpScreen },
  SignIn: { component: SignInScreen },
  PhoneSignIn: { component: PhoneSignInScreen },
  PhoneCode: { component: PhoneCodeScreen },
  PasswordResetRequest: { component: PasswordResetRequestScreen },
  PasswordReset: { component: PasswordResetScreen },
};
