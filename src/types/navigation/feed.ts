export type FeedRoutes = {
  Composer: { kind?: 'post' | 'reel' | 'story'; firmId?: string; quotedParagraphId?: string } | undefined;
  Camera: { kind: 'reel' | 'story' };
  PostDetail: { postId: string };
  EditPost: { postId: string };
  PostImages: { postId: string; imageIndex: number };
  Reels: { postId: string };
  Stories: { authorId: string };
};
