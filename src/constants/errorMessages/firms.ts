export const FIRM_ERROR_MESSAGES = {
  last_firm_admin: 'A firm needs an admin. Make another member an admin first, or delete the page.',
  too_many_invitations: 'This firm has 100 invitations waiting. Withdraw some before sending more.',
};
