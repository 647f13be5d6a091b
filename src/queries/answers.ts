import { useMutation } from '@tanstack/react-query';
import { api, type CreateAnswerBody, type MemberAnswer, type Question, type UpdateAnswerBody } from '../services/api';
import { deleteDraft } from '../stores/questionDraftStore';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import { queryClient } from './queryClient';
import { getQuestionKey, invalidateQuestion, invalidateQuestionViews } from './questions';
import type { Mutation } from './types';

export function useMemberAnswersQuery(memberId: string): PaginatedQuery<MemberAnswer> {
  return usePaginatedQuery({
    queryKey: ['answers', memberId],
    fetchPage: (cursor) => api.listMemberAnswers(memberId, { cursor }),
  });
}

export function useCreateAnswerMutation(questionId: string): Mutation<CreateAnswerBody> {
  return useMutation({
    mutationFn: (body) => api.createAnswer(questionId, body),
    onSuccess() {
      deleteDraft(questionId);
      return invalidateQuestion(questionId);
    },
  });
}

export function useUpdateAnswerMutation(questionId: string, answerId: string): Mutation<UpdateAnswerBody> {
  return useMutation({
    mutationFn: (body) => api.updateAnswer(answerId, body),
    onSuccess: () => invalidateQuestion(questionId),
  });
}

export function useDeleteAnswerMutation(questionId: string, answerId: string): Mutation {
  return useMutation({ mutationFn: () => api.deleteAnswer(answerId), onSuccess: () => invalidateQuestion(questionId) });
}

/** A null answer id withdraws the acceptance. */
export function useAcceptAnswerMutation(questionId: string): Mutation<string | null, Question> {
  return useMutation({
    mutationFn: (answerId) => api.acceptAnswer(questionId, { answerId }),
    onSuccess(question) {
      queryClient.setQueryData(getQuestionKey(questionId), question);
      invalidateQuestionViews();
    },
  });
}
