import type { ScreenDefinitions } from '../screenDefinition';

export type MemberImportRoutes = {
  AdminImport: undefined;
  AdminExport: undefined;
};

export const memberImportScreens: ScreenDefinitions<MemberImportRoutes> = {};
