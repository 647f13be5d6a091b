import { useMutation } from '@tanstack/react-query';
import { api, type Question, type VoteState } from '../services/api';
import { playLightHaptic } from '../services/haptics';
import { queryClient } from './queryClient';
import { getQuestionKey, invalidateQuestionViews } from './questions';
import type { Mutation } from './types';

interface VoteChange {
  value: number;
  previousValue: number;
}

/** Updates the cached question in place. A refetch would sort the answers again under the reader's finger. */
function setCachedVote(questionId: string, targetId: string, value: number): void {
  const applyVote = <Target extends VoteState & { id: string }>(target: Target): Target =>
    target.id === targetId ? { ...target, viewerVote: value, score: target.score - target.viewerVote + value } : target;
  queryClient.setQueryData<Question>(
    getQuestionKey(questionId),
    (question) => question && { ...applyVote(question), answers: question.answers.map(applyVote) },
  );
}

/** `targetId` is `questionId` itself or the id of one of its answers. */
export function useVoteMutation(questionId: string, targetId: string): Mutation<VoteChange, VoteState> {
  return useMutation({
    // Sends quick successive taps in order.
    scope: { id: `vote:${targetId}` },
    mutationFn: ({ value }) =>
      targetId === questionId ? api.voteOnQuestion(targetId, { value }) : api.voteOnAnswer(targetId, { value }),
    async onMutate({ value }) {
      playLightHaptic();
      await queryClient.cancelQueries({ queryKey: getQuestionKey(questionId) });
      setCachedVote(questionId, targetId, value);
    },
    onError: (_error, { previousValue }) => setCachedVote(questionId, targetId, previousValue),
    onSuccess: invalidateQuestionViews,
  });
}
