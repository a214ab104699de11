import type { ScreenDefinitions } from '../screenDefinition';

export type SupportRoutes = {
  Support: undefined;
  SupportRequestDetail: { requestId: string };
  AdminSupportInbox: undefined;
};

export const supportScreens: ScreenDefinitions<SupportRoutes> = {};
