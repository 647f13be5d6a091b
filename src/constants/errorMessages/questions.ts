export const QUESTION_ERROR_MESSAGES = {
  self_vote: "You can't vote on what you wrote.",
  answer_limit_reached: 'This question has 100 answers and takes no more.',
};
