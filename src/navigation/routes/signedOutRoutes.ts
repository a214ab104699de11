import { RegisterScreen } from '../../screens/auth/RegisterScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type SignedOutRoutes = {
  SignIn: undefined;
  Register: { email?: string; referralCode?: string } | undefined;
  ResetPassword: { email: string };
  SignedOutSupport: { email: string };
};

export const signedOutScreens: ScreenDefinitions<SignedOutRoutes> = {
  SignIn: { component: SignInScreen },
  Register: { component: RegisterScreen, path: 'invite/:referralCode' },
};
