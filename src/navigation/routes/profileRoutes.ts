import { ChangePasswordScreen } from '../../screens/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import { InviteScreen } from '../../screens/profile/InviteScreen';
import { LicensesScreen } from '../../screens/profile/LicensesScreen';
import { PrivacyNoticeScreen } from '../../screens/profile/PrivacyNoticeScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type ProfileRoutes = {
  ChangePassword: undefined;
  DeleteAccount: undefined;
  EditProfile: undefined;
  Invite: undefined;
  Licenses: undefined;
  PrivacyNotice: undefined;
};

export const profileScreens: ScreenDefinitions<ProfileRoutes> = {
  ChangePassword: { component: ChangePasswordScreen },
  DeleteAccount: { component: DeleteAccountScreen },
  EditProfile: { component: EditProfileScreen, slidesUp: true },
  Invite: { component: InviteScreen, path: 'referrals' },
  Licenses: { component: LicensesScreen },
  PrivacyNotice: { component: PrivacyNoticeScreen },
};
