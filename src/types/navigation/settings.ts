export type SettingsRoutes = {
  AccountMenu: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  SuspendedMembers: undefined;
};
