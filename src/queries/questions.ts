import { keepPreviousData, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  api,
  type CreatedId,
  type CreateQuestionBody,
  type ListQuestionsParams,
  type Question,
  type QuestionSummary,
  type UpdateQuestionBody,
} from '../services/api';
import { deleteDraft, QUESTION_DRAFT_KEY } from '../stores/questionDraftStore';
import { invalidateDiscussions } from './judgments';
import { profilesQueryKey } from './members';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import { queryClient } from './queryClient';
import type { Mutation } from './types';

export const getQuestionKey = (questionId: string): string[] => ['questions', 'detail', questionId];

/** Lists, reputation, profiles and a judgment's Discussion all derive from questions and answers. */
export function invalidateQuestionViews(): void {
  invalidateDiscussions();
  for (const queryKey of [['questions', 'list'], ['answers'], ['reputation'], profilesQueryKey]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function invalidateQuestion(questionId: string): Promise<void> {
  invalidateQuestionViews();
  return queryClient.invalidateQueries({ queryKey: getQuestionKey(questionId) });
}

export function useQuestionsQuery(filters: ListQuestionsParams): PaginatedQuery<QuestionSummary> {
  return usePaginatedQuery({
    queryKey: ['questions', 'list', filters],
    fetchPage: (cursor) => api.listQuestions({ ...filters, cursor }),
  });
}

export function useSimilarQuestionsQuery(title: string): UseQueryResult<QuestionSummary[]> {
  const hasSeveralWords = title.includes(' ');
  return useQuery({
    queryKey: ['questions', 'similar', title],
    queryFn: () => api.listSimilarQuestions({ title }),
    enabled: hasSeveralWords,
    placeholderData: hasSeveralWords ? keepPreviousData : undefined,
  });
}

export function useQuestionQuery(questionId: string): UseQueryResult<Question> {
  return useQuery({
    queryKey: getQuestionKey(questionId),
    queryFn: () => api.getQuestion(questionId),
    refetchOnMount: 'always',
  });
}

export function useCreateQuestionMutation(): Mutation<CreateQuestionBody, CreatedId> {
  return useMutation({
    mutationFn: (body) => api.createQuestion(body),
    onSuccess() {
      deleteDraft(QUESTION_DRAFT_KEY);
      invalidateQuestionViews();
    },
  });
}

export function useUpdateQuestionMutation(questionId: string): Mutation<UpdateQuestionBody> {
  return useMutation({
    mutationFn: (body) => api.updateQuestion(questionId, body),
    onSuccess: () => invalidateQuestion(questionId),
  });
}

export function useDeleteQuestionMutation(questionId: string): Mutation {
  return useMutation({ mutationFn: () => api.deleteQuestion(questionId), onSuccess: invalidateQuestionViews });
}
