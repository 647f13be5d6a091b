import { useState, type FC } from 'react';
import { ChipBar, ChipTabs } from '../../components/ChipBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { convertLabelsToOptions } from '../../utils/options';
import { ReportQueue } from './ReportQueue';
import { VerificationQueue } from './VerificationQueue';

const TAB_LABELS = { pending: 'Verification', reports: 'Reports', decided: 'Decided' };

export const ReviewQueueScreen: FC = () => {
  const [tabName, setTabName] = useState<keyof typeof TAB_LABELS>('pending');
  const tabs = (
    <ChipBar>
      <ChipTabs options={convertLabelsToOptions(TAB_LABELS)} value={tabName} onChange={setTabName} />
    </ChipBar>
  );
  return (
    <Screen>
      <ScreenHeader title="Review queue" />
      {tabName === 'reports' ? <ReportQueue header={tabs} /> : <VerificationQueue status={tabName} header={tabs} />}
    </Screen>
  );
};
