import type { FC } from 'react';
import { usePlanQuery } from '../../queries/plan';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { describeLimit, LIMIT_KINDS } from './limitText';

export const ProBenefits: FC = () => {
  const { data: status } = usePlanQuery();
  const limits = status ? LIMIT_KINDS.map((kind) => describeLimit(kind, status[kind].proLimit)) : [];
  return (
    <Column gap="sm">
      {['The full judgments library', ...limits, 'The Pro badge'].map((benefit) => (
        <Row key={benefit} gap="sm">
          <Icon name="checkmark-circle" color="success" />
          <Column isFlexible>
            <AppText>{benefit}</AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
};
