export const MESSAGING_ERROR_MESSAGES = {
  not_connected: 'You can only message your connections.',
};
