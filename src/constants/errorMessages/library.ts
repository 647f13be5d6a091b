export const LIBRARY_ERROR_MESSAGES = {
  judgment_locked: 'This judgment is in the Pro library.',
  judgment_changed: 'The text of this judgment was just updated.',
};
