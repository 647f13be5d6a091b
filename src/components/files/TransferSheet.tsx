import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import type { TransferControls } from '../../services/transfers';
import { closeSheet, closeSheetThen } from '../../stores/sheetStore';
import { describeError, isRetryableError } from '../../utils/errors';
import { SheetLayout } from '../BottomSheet';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { FileCard } from './FileCard';

const INLINE_ERROR_CODES = [
  'transfer_cancelled',
  'network_error',
  'timeout',
  'upload_offline',
  'file_too_large',
  'file_empty',
  'not_found',
];

interface TransferSheetProps<Result> {
  title: string;
  file: ComponentProps<typeof FileCard>['file'];
  runTransfer(controls: TransferControls): Promise<Result>;
  /** Runs after the sheet has closed. */
  onComplete(result: Result): void;
}

/** Runs one upload or download with its progress. Closing the sheet cancels it. */
export function TransferSheet<Result>({
  title,
  file,
  runTransfer,
  onComplete,
}: TransferSheetProps<Result>): ReactElement {
  const [progress, setProgress] = useState(0);
  const { mutate, error, variables } = useMutation({
    mutationFn: (signal: AbortSignal) => runTransfer({ signal, onProgress: setProgress }),
    onMutate: () => setProgress(0),
    onSuccess(result, signal) {
      if (!signal.aborted) {
        closeSheetThen(() => onComplete(result));
      }
    },
    meta: { handledErrorCodes: INLINE_ERROR_CODES },
  });

  useEffect(() => {
    const controller = new AbortController();
    mutate(controller.signal);
    return () => controller.abort();
  }, [mutate]);

  return (
    <SheetLayout
      title={title}
      footer={
        <>
          {error && isRetryableError(error) && (
            <Button label="Retry" icon="refresh" onPress={() => mutate(variables)} />
          )}
          <Button label="Cancel" variant="text" onPress={closeSheet} />
        </>
      }
    >
      <FileCard file={file} progress={error ? undefined : progress} />
      {error && <Notice tone="error" icon="alert-circle-outline" message={describeError(error)} />}
    </SheetLayout>
  );
}
