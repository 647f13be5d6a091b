import type { Allowance } from '../../services/api';
import { formatBytes } from '../../utils/bytes';
import { formatCount, formatDate } from '../../utils/format';

export const LIMIT_KINDS = ['posts', 'applications', 'firms', 'storage'] as const;

export type LimitKind = (typeof LIMIT_KINDS)[number];

/** `describeLimit('posts', 5)` is "5 posts a day". */
export function describeLimit(kind: LimitKind, limit: number): string {
  switch (kind) {
    case 'posts':
      return `${formatCount(limit, 'post')} a day`;
    case 'applications':
      return `${formatCount(limit, 'job application')} a month`;
    case 'firms':
      return formatCount(limit, 'firm page');
    case 'storage':
      return `${formatBytes(limit)} of storage`;
  }
}

export function describeReset({ resetsAt }: Allowance): string | undefined {
  return resetsAt ? `Resets on ${formatDate(resetsAt, "d MMM 'at' h:mm aaa")}` : undefined;
}
