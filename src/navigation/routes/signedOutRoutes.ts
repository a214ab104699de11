import { RegisterScreen } from '../../screens/auth/RegisterScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { PrivacyNoticeScreen } from '../../screens/profile/PrivacyNoticeScreen';
import { SignedOutSupportScreen } from '../../screens/support/SignedOutSupportScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type SignedOutRoutes = {
  SignIn: undefined;
  Register: { email?: string; referralCode?: string } | undefined;
  ResetPassword: { email: string };
  SignedOutSupport: { email: string };
  PrivacyNotice: undefined;
};

export const signedOutScreens: ScreenDefinitions<SignedOutRoutes> = {
  SignIn: { component: SignInScreen },
  Register: { component: RegisterScreen, path: 'invite/:referralCode' },
  ResetPassword: { component: ResetPasswordScreen },
  SignedOutSupport: { component: SignedOutSupportScreen },
  PrivacyNotice: { component: PrivacyNoticeScreen },
};
