import { useState, type FC } from 'react';
import { REPORT_REASON_LABELS, REPORT_TARGET_LABELS } from '../constants/reports';
import { useCreateReportMutation } from '../queries/reports';
import type { CreateReportBody, ReportReason } from '../services/api';
import { closeSheet, openSheet } from '../stores/sheetStore';
import { showToast } from '../stores/toastStore';
import { convertLabelsToOptions } from '../utils/options';
import { AppText } from './AppText';
import { SheetLayout } from './BottomSheet';
import { Button } from './Button';
import { OptionList } from './OptionSheet';
import { TextField } from './TextField';

const MAX_NOTE_LENGTH = 500;

type ReportTarget = Pick<CreateReportBody, 'targetType' | 'targetId'>;

function confirmReportSent(): void {
  closeSheet();
  showToast({ message: 'Report sent. We’ll tell you the outcome.' });
}

const ReportSheet: FC<ReportTarget> = ({ targetType, targetId }) => {
  const reportMutation = useCreateReportMutation();
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState('');

  function sendReport(): void {
    if (reason) {
      reportMutation.mutate({ targetType, targetId, reason, note }, { onSuccess: confirmReportSent });
    }
  }

  return (
    <SheetLayout
      title={`Report this ${REPORT_TARGET_LABELS[targetType]}`}
      footer={
        <Button
          label="Send report"
          onPress={sendReport}
          isDisabled={!reason || note.length > MAX_NOTE_LENGTH}
          isLoading={reportMutation.isPending}
        />
      }
    >
      <AppText variant="small" color="textSecondary">
        {targetType === 'message' && 'Staff will see this message, and no other. '}
        Only staff will know who reported it.
      </AppText>
      <OptionList options={convertLabelsToOptions(REPORT_REASON_LABELS)} value={reason} onChange={setReason} />
      <TextField
        label="Details"
        hint="Optional"
        value={note}
        onChangeText={setNote}
        characterLimit={MAX_NOTE_LENGTH}
        multiline
        style={{ minHeight: 72 }}
      />
    </SheetLayout>
  );
};

export function openReportSheet(target: ReportTarget): void {
  openSheet(<ReportSheet {...target} />);
}
