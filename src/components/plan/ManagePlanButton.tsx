import type { FC } from 'react';
import { openManagePlan } from '../../queries/plan';
import { Button } from '../Button';

export const ManagePlanButton: FC<{ variant?: 'accent' | 'tonal' }> = ({ variant = 'accent' }) => (
  <Button label="Manage plan" icon="open-outline" variant={variant} onPress={openManagePlan} />
);
