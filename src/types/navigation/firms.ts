export type FirmRoutes = {
  Firm: { firmId: string };
  MyFirms: undefined;
  CreateFirm: undefined;
  EditFirm: { firmId: string };
  FirmMembers: { firmId: string; status?: 'active' | 'requested' | 'invited' };
  FirmFollowers: { firmId: string };
  InviteFirmMember: { firmId: string };
};
