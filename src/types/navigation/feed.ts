export type FeedRoutes = {
  Composer: { firmId?: string; quotedParagraphId?: string } | undefined;
  PostDetail: { postId: string };
};
