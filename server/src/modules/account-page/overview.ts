import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import type { Context } from '../../context.js';
import { getAccount } from '../account/service.js';
import { PLAN_LIMITS, type LimitKind } from '../plans/limits.js';
import { getPlanStatus } from '../plans/usage.js';

interface LimitRow {
  label: string;
  usage: string;
  usedFraction: number;
  resetTime: string | null;
  freeLimit: string;
  proLimit: string;
}

interface AccountOverview {
  name: string;
  email: string;
  isPro: boolean;
  expiryTime: string | null;
  limits: LimitRow[];
}

function formatStorage(byteCount: number): string {
  const [unit, unitBytes] = byteCount < 1e9 ? ['megabyte', 1e6] : ['gigabyte', 1e9];
  return (byteCount / unitBytes).toLocaleString('en-IN', { style: 'unit', unit, maximumFractionDigits: 1 });
}

const LIMIT_ROWS: { kind: LimitKind; label: string; formatAmount(amount: number): string }[] = [
  { kind: 'posts', label: 'Posts a day', formatAmount: String },
  { kind: 'applications', label: 'Job applications a month', formatAmount: String },
  { kind: 'firms', label: 'Firm pages', formatAmount: String },
  { kind: 'storage', label: 'Storage', formatAmount: formatStorage },
];

/** The data of views/account.eta, with times in the member's time zone. */
export async function getAccountOverview(context: Context, userId: string): Promise<AccountOverview> {
  const [account, status] = await Promise.all([getAccount(context, userId), getPlanStatus(context, userId)]);
  const formatTime = (time: Date | null): string | null =>
    time && format(time, "d MMMM yyyy 'at' h:mm aaa", { in: tz(account.timeZone) });
  return {
    name: account.name,
    email: account.email,
    isPro: status.plan === 'pro',
    expiryTime: formatTime(status.expiresAt),
    limits: LIMIT_ROWS.map(({ kind, label, formatAmount }) => ({
      label,
      usage: `${formatAmount(status[kind].used)} of ${formatAmount(status[kind].limit)}`,
      usedFraction: status[kind].used / status[kind].limit,
      resetTime: formatTime(status[kind].resetsAt),
      freeLimit: formatAmount(PLAN_LIMITS.free[kind]),
      proLimit: formatAmount(PLAN_LIMITS.pro[kind]),
    })),
  };
}
