export const JOB_LEVEL_LABELS = {
  intern: 'Intern',
  associate: 'Associate',
  senior: 'Senior',
  counsel: 'Counsel',
  partner: 'Partner',
  other: 'Other',
} as const;

export const APPLICATION_STATUS_TAGS = {
  sent: { label: 'Sent', tone: 'neutral' },
  viewed: { label: 'Viewed', tone: 'primary' },
  shortlisted: { label: 'Shortlisted', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
} as const;

/** An application that its applicant sees as "Sent" is "New" to a reviewer. */
export const APPLICANT_STATUS_TAGS = { ...APPLICATION_STATUS_TAGS, sent: { label: 'New', tone: 'accent' } } as const;

/** A member may also type any other location. */
export const SUGGESTED_LOCATIONS = [
  'Delhi',
  'Mumbai',
  'Bengaluru',
  'Chennai',
  'Kolkata',
  'Hyderabad',
  'Ahmedabad',
  'Chandigarh',
  'Gurugram',
  'Guwahati',
  'Jaipur',
  'Kochi',
  'Lucknow',
  'Noida',
  'Patna',
  'Prayagraj',
  'Pune',
];
