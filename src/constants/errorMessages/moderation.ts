export const MODERATION_ERROR_MESSAGES = {
  self_report: "You can't report something of your own.",
  report_already_decided: 'A colleague has already decided this report.',
};
