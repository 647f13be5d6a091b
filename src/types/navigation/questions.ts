export type QuestionRoutes = {
  QuestionDetail: { questionId: string };
  AskQuestion: { quotedParagraphId?: string } | undefined;
  Leaderboard: undefined;
  Reputation: undefined;
};
