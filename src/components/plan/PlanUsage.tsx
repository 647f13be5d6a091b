import type { FC } from 'react';
import { usePlanQuery } from '../../queries/plan';
import type { Allowance } from '../../services/api';
import { formatBytes } from '../../utils/bytes';
import { formatDate, formatNumber } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../Icon';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { QueryFallback } from '../QueryState';
import { CardsSkeleton } from '../Skeleton';
import { describeReset, LIMIT_KINDS, type LimitKind } from './limitText';
import { ManagePlanButton } from './ManagePlanButton';

const LABELS: Record<LimitKind, string> = {
  posts: 'Posts today',
  applications: 'Applications this month',
  firms: 'Firm pages',
  storage: 'Storage used',
};

const AllowanceMeter: FC<{ kind: LimitKind; allowance: Allowance }> = ({ kind, allowance }) => {
  const { used, limit, resetsAt } = allowance;
  const formatAmount = kind === 'storage' ? formatBytes : formatNumber;
  return (
    <Column gap="xs">
      <Row justify="space-between" isWrapping>
        <AppText variant="label">{LABELS[kind]}</AppText>
        <AppText variant="small" color="textSecondary">
          {formatAmount(used)} of {formatAmount(limit)}
        </AppText>
      </Row>
      <ProgressBar label={LABELS[kind]} fraction={used / limit} color={used >= limit ? 'accent' : 'primary'} />
      {resetsAt !== null && (
        <AppText variant="caption" color="textSecondary">
          {describeReset(allowance)}
        </AppText>
      )}
    </Column>
  );
};

/** The member's plan, the use of each limit and "Manage plan". */
export const PlanUsage: FC = () => {
  const planQuery = usePlanQuery();
  const status = planQuery.data;
  if (!status) {
    return <QueryFallback query={planQuery} skeleton={<CardsSkeleton count={1} />} />;
  }
  const isPro = status.plan === 'pro';
  return (
    <Card>
      <Column gap="lg">
        <Row gap="md">
          <IconTile icon={isPro ? 'sparkles' : 'ribbon-outline'} tone={isPro ? 'accent' : 'primary'} />
          <Column isFlexible>
            <AppText variant="cardTitle">{isPro ? 'Pro plan' : 'Free plan'}</AppText>
            {status.expiresAt !== null && (
              <AppText variant="caption" color="textSecondary">
                Until {formatDate(status.expiresAt)}
              </AppText>
            )}
          </Column>
        </Row>
        {LIMIT_KINDS.map((kind) => (
          <AllowanceMeter key={kind} kind={kind} allowance={status[kind]} />
        ))}
        <ManagePlanButton variant={isPro ? 'tonal' : 'accent'} />
      </Column>
    </Card>
  );
};
