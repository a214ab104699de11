import type { ScreenDefinitions } from '../screenDefinition';

export type ProfileRoutes = {
  Invite: undefined;
};

export const profileScreens: ScreenDefinitions<ProfileRoutes> = {};
