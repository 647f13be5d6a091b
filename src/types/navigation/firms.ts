export type FirmRoutes = {
  Firm: { firmId: string };
  MyFirms: undefined;
};
