export type LibraryRoutes = {
  Judgment: { judgmentId: string; paragraphId?: string };
  Downloads: undefined;
  Bookmarks: undefined;
};
