import { AdminSupportInboxScreen } from '../../screens/support/AdminSupportInboxScreen';
import { AdminSupportRequestScreen } from '../../screens/support/AdminSupportRequestScreen';
import { SupportRequestDetailScreen } from '../../screens/support/SupportRequestDetailScreen';
import { SupportRequestsScreen } from '../../screens/support/SupportRequestsScreen';
import { SupportScreen } from '../../screens/support/SupportScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type SupportRoutes = {
  Support: undefined;
  SupportRequests: undefined;
  SupportRequestDetail: { requestId: string };
  AdminSupportInbox: undefined;
  AdminSupportRequest: { requestId: string };
};

export const supportScreens: ScreenDefinitions<SupportRoutes> = {
  Support: { component: SupportScreen },
  SupportRequests: { component: SupportRequestsScreen },
  SupportRequestDetail: { component: SupportRequestDetailScreen, path: 'support/:requestId' },
  AdminSupportInbox: { component: AdminSupportInboxScreen },
  AdminSupportRequest: { component: AdminSupportRequestScreen },
};
