import { AdminExportScreen } from '../../screens/memberImport/AdminExportScreen';
import { AdminImportScreen } from '../../screens/memberImport/AdminImportScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type MemberImportRoutes = {
  AdminImport: undefined;
  AdminExport: undefined;
};

export const memberImportScreens: ScreenDefinitions<MemberImportRoutes> = {
  AdminImport: { component: AdminImportScreen },
  AdminExport: { component: AdminExportScreen },
};
