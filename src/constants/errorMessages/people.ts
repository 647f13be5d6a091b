export const PEOPLE_ERROR_MESSAGES = {
  already_connected: 'You’re already connected.',
  connection_request_received: 'They have already sent you a request. Accept it to connect.',
  connection_request_cooldown: 'After a request is declined, you can send another in 30 days.',
  connection_requests_restricted: 'This member limits who can send a connection request.',
  career_entry_limit_reached: 'This section is full at 30 entries. Delete one to add another.',
  credential_taken: 'Another account is already verified with this number.',
  verification_not_pending: 'This request has already been decided or withdrawn.',
};
