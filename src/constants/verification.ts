export const VERIFICATION_STATUS_TAGS = {
  pending: { label: 'In review', tone: 'accent', icon: 'time' },
  approved: { label: 'Verified', tone: 'success', icon: 'shield-checkmark' },
  rejected: { label: 'Not approved', tone: 'error', icon: 'close-circle' },
  cancelled: { label: 'Details changed', tone: 'neutral', icon: 'create' },
  revoked: { label: 'Badge removed', tone: 'error', icon: 'shield' },
} as const;
