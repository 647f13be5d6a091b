export const REPORT_REASON_LABELS = {
  solicitation: 'Advertising or soliciting work',
  confidentiality: 'Breach of client confidentiality',
  harassment: 'Harassment or abuse',
  impersonation: 'Impersonation or false credentials',
  spam: 'Spam or a scam',
  other: 'Something else',
} as const;

export const REPORT_TARGET_LABELS = {
  member: 'profile',
  post: 'post',
  comment: 'comment',
  question: 'question',
  answer: 'answer',
  message: 'message',
  firm: 'firm page',
  job: 'job',
} as const;
