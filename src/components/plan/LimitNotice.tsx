import { useEffect, type FC } from 'react';
import { invalidatePlan, usePlanQuery } from '../../queries/plan';
import { queryClient } from '../../queries/queryClient';
import type { Allowance } from '../../services/api';
import { openSheet } from '../../stores/sheetStore';
import { formatBytes } from '../../utils/bytes';
import { RequestError } from '../../utils/errors';
import { AppText } from '../AppText';
import { SheetLayout } from '../BottomSheet';
import { Card } from '../Card';
import { IconTile, type IconName } from '../Icon';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { describeLimit, describeReset, LIMIT_KINDS, type LimitKind } from './limitText';
import { ManagePlanButton } from './ManagePlanButton';

const HEADINGS: Record<LimitKind, { icon: IconName; title: string }> = {
  posts: { icon: 'create-outline', title: 'Daily post limit reached' },
  applications: { icon: 'briefcase-outline', title: 'Monthly application limit reached' },
  firms: { icon: 'business-outline', title: 'Firm page limit reached' },
  storage: { icon: 'cloud-outline', title: 'Not enough storage' },
};

function describeNextStep(kind: LimitKind, allowance: Allowance): string {
  switch (kind) {
    case 'posts':
      return `Reels and stories count too. ${describeReset(allowance)}.`;
    case 'applications':
      return `${describeReset(allowance)}.`;
    case 'firms':
      return 'Delete a page you created to make room for another.';
    case 'storage':
      return `You’ve used ${formatBytes(allowance.used)}. Delete some files to make room.`;
  }
}

const LimitDetails: FC<{ kind: LimitKind }> = ({ kind }) => {
  const { data: status } = usePlanQuery();
  const { icon, title } = HEADINGS[kind];
  return (
    <Column gap="md">
      <Row gap="md">
        <IconTile icon={icon} tone="accent" />
        <Column isFlexible>
          <AppText variant="cardTitle" role="heading">
            {title}
          </AppText>
        </Column>
      </Row>
      {status && (
        <>
          <ProgressBar label="Allowance used" fraction={status[kind].used / status[kind].limit} color="accent" />
          <AppText color="textSecondary">
            {status.plan === 'pro' ? 'Pro' : 'The Free plan'} includes {describeLimit(kind, status[kind].limit)}.{' '}
            {describeNextStep(kind, status[kind])}
          </AppText>
        </>
      )}
      {status?.plan === 'free' && (
        <Notice
          tone="accent"
          icon="sparkles"
          message={`Upgrade to Pro for ${describeLimit(kind, status[kind].proLimit)}.`}
        />
      )}
      <ManagePlanButton />
    </Column>
  );
};

export const LimitNotice: FC<{ kind: LimitKind }> = ({ kind }) => (
  <Card>
    <LimitDetails kind={kind} />
  </Card>
);

export function openLimitNotice(kind: LimitKind): void {
  void invalidatePlan();
  openSheet(
    <SheetLayout title="Your plan">
      <LimitDetails kind={kind} />
    </SheetLayout>,
  );
}

/** Opens the notice whenever a mutation fails with `plan_limit_reached`. */
export function useLimitNoticeSync(): void {
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        const error: unknown = event.type === 'updated' && event.action.type === 'error' && event.action.error;
        const isLimitError = error instanceof RequestError && error.code === 'plan_limit_reached';
        const kind = isLimitError && LIMIT_KINDS.find((limitKind) => limitKind === error.details?.kind);
        if (kind) {
          openLimitNotice(kind);
        }
      }),
    [],
  );
}
