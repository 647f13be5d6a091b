export type QuestionRoutes = {
  QuestionDetail: { questionId: string };
  AskQuestion: { quotedParagraphId?: string } | undefined;
  EditQuestion: { questionId: string };
  ChooseQuestion: { quotedParagraphId: string };
  WriteAnswer: { questionId: string; quotedParagraphId?: string };
  EditAnswer: { questionId: string; answerId: string };
  Leaderboard: undefined;
  Reputation: undefined;
};
